import type { Sql } from '../types/sql';
import type { Entry, PageRange, TimelineEntry } from '../types/views';
import { groupBy } from '../utils/lists';
import { readPhotos } from './photos';

const BLANK = {
  kind: 'NULL',
  id: 'id',
  cardId: 'cardId',
  day: 'day',
  at: 'createdAt',
  units: '0',
  bonusUnits: '0',
  amount: '0',
  note: 'NULL',
  firstDay: 'NULL',
  lastDay: 'NULL',
  utcOffsetMin: 'NULL',
  specialist: 'NULL',
  rating: 'NULL',
} satisfies Record<keyof Entry, string>;

// A day is over everywhere 36 hours after it starts in UTC.
const BACKDATED = `createdAt / 1000 > unixepoch(day, '+36 hours')`;

// A day opens with the purchase, top-ups entered afterwards, and what was already used.
const SOURCES = Object.entries({
  visits: {
    kind: `'visit'`,
    at: 'visitedAt',
    units: '-usedUnits',
    note: 'notes',
    utcOffsetMin: 'utcOffsetMin',
    specialist: 'specialist',
    rating: 'rating',
  },
  topUps: {
    kind: `iif(isOpening, 'opening', 'topUp')`,
    at: `CASE WHEN isOpening THEN 0 WHEN ${BACKDATED} THEN 1 ELSE createdAt END`,
    units: 'addedUnits + bonusUnits',
    bonusUnits: 'bonusUnits',
    amount: 'paidAmount',
    note: 'note',
    firstDay: 'termStart',
    lastDay: 'termEnd',
  },
  adjustments: {
    kind: 'reason',
    at: `iif(reason = 'alreadyUsed', 2, createdAt)`,
    units: 'units',
    amount: 'refundAmount',
    note: 'note',
  },
  pauses: {
    kind: `'pause'`,
    day: 'firstDay',
    firstDay: 'firstDay',
    lastDay: 'lastDay',
  },
}).map(([table, own]) => {
  const columns = Object.entries({ ...BLANK, ...own });
  return `SELECT ${columns.map(([name, value]) => `${value} AS ${name}`)} FROM ${table}`;
});

const OF_ONE_CARD = SOURCES.map(source => `${source} WHERE cardId = ?`).join(
  ' UNION ALL ',
);
const forEachSource = (cardId: string) => SOURCES.map(() => cardId);

/** A page of a card's history, the newest first. */
export const readTimeline = async (
  sql: Sql,
  cardId: string,
  { offset, limit }: PageRange,
): Promise<TimelineEntry[]> => {
  const entries = await sql.all<Entry>(
    `${OF_ONE_CARD} ORDER BY day DESC, at DESC, id DESC LIMIT ? OFFSET ?`,
    [...forEachSource(cardId), limit, offset],
  );
  const photos = await readPhotos(
    sql,
    entries.map(({ id }) => id),
  );
  const byVisit = groupBy(photos, photo => photo.visitId);
  return entries.map(entry => ({
    ...entry,
    photos: byVisit.get(entry.id) ?? [],
  }));
};

/** A card's whole history, the oldest first. */
export const readHistory = (sql: Sql, cardId: string) =>
  sql.all<Entry>(`${OF_ONE_CARD} ORDER BY day, at, id`, forEachSource(cardId));

/** Every card's history, the oldest first. */
export const readAllHistory = (sql: Sql) =>
  sql.all<Entry>(`${SOURCES.join(' UNION ALL ')} ORDER BY day, at, id`);
