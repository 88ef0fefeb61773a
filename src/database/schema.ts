const OF_CARD = 'cardId TEXT NOT NULL REFERENCES cards ON DELETE CASCADE';

const FIRST_SCHEMA = `
CREATE TABLE cards (
  id TEXT PRIMARY KEY,
  storeName TEXT NOT NULL CHECK (storeName <> ''),
  serviceName TEXT NOT NULL CHECK (serviceName <> ''),
  category TEXT NOT NULL CHECK (category IN
    ('nails', 'lashes', 'beauty', 'gym', 'swim', 'footcare', 'other')),
  customCategory TEXT CHECK (customCategory IS NULL OR category = 'other'),
  kind TEXT NOT NULL CHECK (kind IN ('count', 'value', 'period')),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  openedAt TEXT NOT NULL,
  expiresAt TEXT CHECK (expiresAt >= openedAt),
  memberNumber TEXT,
  note TEXT,
  dismissedAfter TEXT,
  archivedAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE topUps (
  id TEXT PRIMARY KEY,
  ${OF_CARD},
  day TEXT NOT NULL,
  paidAmount INTEGER NOT NULL CHECK (paidAmount >= 0),
  addedUnits INTEGER NOT NULL CHECK (addedUnits >= 0),
  bonusUnits INTEGER NOT NULL CHECK (bonusUnits >= 0),
  termStart TEXT,
  termEnd TEXT CHECK (termEnd > termStart),
  isOpening INTEGER NOT NULL CHECK (isOpening IN (0, 1)),
  note TEXT,
  createdAt INTEGER NOT NULL,
  CHECK ((termStart IS NULL) = (termEnd IS NULL))
) STRICT;
CREATE INDEX topUpsByCard ON topUps (cardId, day, paidAmount, addedUnits, bonusUnits);
CREATE UNIQUE INDEX oneOpening ON topUps (cardId) WHERE isOpening;

CREATE TABLE bookings (
  id TEXT PRIMARY KEY,
  ${OF_CARD},
  scheduledAt INTEGER NOT NULL,
  specialist TEXT,
  reminderOffsetMin INTEGER CHECK (reminderOffsetMin > 0),
  notificationId TEXT,
  note TEXT,
  outcome TEXT CHECK (outcome IN ('cancelled', 'missed')),
  source TEXT NOT NULL CHECK (source IN ('user', 'suggestion')),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX bookingsByCard ON bookings (cardId, scheduledAt);
CREATE INDEX bookingsByTime ON bookings (scheduledAt, id);

CREATE TABLE visits (
  id TEXT PRIMARY KEY,
  ${OF_CARD},
  visitedAt INTEGER NOT NULL,
  utcOffsetMin INTEGER NOT NULL CHECK (abs(utcOffsetMin) <= 18 * 60),
  day TEXT NOT NULL,
  specialist TEXT,
  usedUnits INTEGER NOT NULL CHECK (usedUnits >= 0),
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  notes TEXT,
  bookingId TEXT REFERENCES bookings ON DELETE SET NULL,
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX visitsByCard ON visits (cardId, day, visitedAt, usedUnits);
CREATE UNIQUE INDEX oneVisitPerBooking ON visits (bookingId) WHERE bookingId IS NOT NULL;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  visitId TEXT NOT NULL REFERENCES visits ON DELETE CASCADE,
  path TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  bytes INTEGER NOT NULL CHECK (bytes >= 0),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX photosByVisit ON photos (visitId);

CREATE TABLE adjustments (
  id TEXT PRIMARY KEY,
  ${OF_CARD},
  reason TEXT NOT NULL CHECK (reason IN ('alreadyUsed', 'matched', 'noShow', 'closed')),
  day TEXT NOT NULL,
  units INTEGER NOT NULL,
  refundAmount INTEGER NOT NULL CHECK (refundAmount >= 0),
  note TEXT,
  bookingId TEXT UNIQUE REFERENCES bookings ON DELETE SET NULL,
  createdAt INTEGER NOT NULL,
  CHECK (refundAmount = 0 OR reason = 'closed')
) STRICT;
CREATE INDEX adjustmentsByCard ON adjustments (cardId, reason);
CREATE UNIQUE INDEX oncePerCard ON adjustments (cardId, reason)
  WHERE reason IN ('alreadyUsed', 'closed');

CREATE TABLE pauses (
  id TEXT PRIMARY KEY,
  ${OF_CARD},
  firstDay TEXT NOT NULL,
  lastDay TEXT NOT NULL CHECK (lastDay >= firstDay),
  movesExpiry INTEGER NOT NULL CHECK (movesExpiry IN (0, 1)),
  createdAt INTEGER NOT NULL
) STRICT;
CREATE INDEX pausesByCard ON pauses (cardId, firstDay);

CREATE TABLE pendingSettings (json TEXT NOT NULL) STRICT;

CREATE TABLE stored (
  rowCount INTEGER NOT NULL,
  rowBytes INTEGER NOT NULL,
  photoCount INTEGER NOT NULL,
  photoBytes INTEGER NOT NULL
) STRICT;
INSERT INTO stored VALUES (0, 0, 0, 0);
`;

/** Script N takes the database from version N to N + 1. A released one never changes. */
export const MIGRATIONS = [FIRST_SCHEMA];

export const SCHEMA_VERSION = MIGRATIONS.length;
