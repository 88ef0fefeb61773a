import type { Day, DayRange, Instant } from './time';

/** Money in a currency's smallest unit, such as cents. */
export type Minor = number;

/** What a card holds: minor units on a value card, visits on the others. */
export type Units = number;

export const CARD_KINDS = ['count', 'value', 'period'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

export const CATEGORIES = [
  'nails',
  'lashes',
  'beauty',
  'gym',
  'swim',
  'footcare',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export interface Card {
  id: string;
  storeName: string;
  serviceName: string;
  category: Category;
  customCategory: string | null;
  kind: CardKind;
  currency: string;
  openedAt: Day;
  /** Before pauses move it. */
  expiresAt: Day | null;
  memberNumber: string | null;
  note: string | null;
  /** The pair's last visit when its suggestion was dismissed. */
  dismissedAfter: Day | null;
  archivedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface TopUp {
  id: string;
  cardId: string;
  day: Day;
  paidAmount: Minor;
  addedUnits: Units;
  bonusUnits: Units;
  /** A period card's term as bought, before pauses move it. */
  termStart: Day | null;
  termEnd: Day | null;
  isOpening: 0 | 1;
  note: string | null;
  createdAt: Instant;
}

export interface Visit {
  id: string;
  cardId: string;
  visitedAt: Instant;
  utcOffsetMin: number;
  /** The day where the visit took place. */
  day: Day;
  specialist: string | null;
  usedUnits: Units;
  rating: number | null;
  notes: string | null;
  bookingId: string | null;
  createdAt: Instant;
}

export interface Photo {
  id: string;
  visitId: string;
  /** Relative to the documents folder, which moves when iOS updates an app. */
  path: string;
  width: number;
  height: number;
  bytes: number;
  createdAt: Instant;
}

export const BOOKING_OUTCOMES = ['cancelled', 'missed'] as const;
export const BOOKING_SOURCES = ['user', 'suggestion'] as const;

export interface Booking {
  id: string;
  cardId: string;
  scheduledAt: Instant;
  specialist: string | null;
  reminderOffsetMin: number | null;
  notificationId: string | null;
  note: string | null;
  /** What the user said of it. The status also follows its visit and the time. */
  outcome: (typeof BOOKING_OUTCOMES)[number] | null;
  source: (typeof BOOKING_SOURCES)[number];
  createdAt: Instant;
}

export const ADJUSTMENT_REASONS = [
  'alreadyUsed',
  'matched',
  'noShow',
  'closed',
] as const;
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

/** Changes a balance without being a visit or spending. */
export interface Adjustment {
  id: string;
  cardId: string;
  reason: AdjustmentReason;
  day: Day;
  /** Added to the balance, so mostly negative. */
  units: Units;
  refundAmount: Minor;
  note: string | null;
  bookingId: string | null;
  createdAt: Instant;
}

export interface Pause extends DayRange {
  id: string;
  cardId: string;
  /** 0 once the user has set a newer expiry date, which is final as typed. */
  movesExpiry: 0 | 1;
  createdAt: Instant;
}

/** Every table of the user's data, by name. */
export interface Records {
  cards: Card;
  topUps: TopUp;
  bookings: Booking;
  visits: Visit;
  photos: Photo;
  adjustments: Adjustment;
  pauses: Pause;
}
