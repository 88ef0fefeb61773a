import type { Adjustment, Card, TopUp } from '../types/records';
import type { Sql } from '../types/sql';
import type { Day } from '../types/time';
import { insertRows, LISTED, updateRow } from './tables';

export const insertCards = async (
  sql: Sql,
  cards: { card: Card; topUps: TopUp[]; adjustments: Adjustment[] }[],
) => {
  await insertRows(
    sql,
    'cards',
    cards.map(({ card }) => card),
  );
  await insertRows(
    sql,
    'topUps',
    cards.flatMap(({ topUps }) => topUps),
  );
  await insertRows(
    sql,
    'adjustments',
    cards.flatMap(({ adjustments }) => adjustments),
  );
};

/** The date is final as typed: the pauses so far no longer move it. */
export const setExpiry = async (
  sql: Sql,
  cardId: string,
  expiresAt: Day | null,
) => {
  await updateRow(sql, 'cards', cardId, { expiresAt });
  await sql.run('UPDATE pauses SET movesExpiry = 0 WHERE cardId = ?', [cardId]);
};

export const replaceAlreadyUsed = async (
  sql: Sql,
  cardId: string,
  rows: Adjustment[],
) => {
  await sql.run(
    `DELETE FROM adjustments WHERE cardId = ? AND reason = 'alreadyUsed'`,
    [cardId],
  );
  await insertRows(sql, 'adjustments', rows);
};

/** The day of a card's earliest entry, not counting those on the card form. */
export const readFirstEntryDay = async (sql: Sql, cardId: string) => {
  const [first] = await sql.all<{ day: Day | null }>(
    `SELECT min(day) AS day FROM (
      SELECT min(day) AS day FROM visits WHERE cardId = ?
      UNION ALL SELECT day FROM topUps WHERE cardId = ? AND NOT isOpening
      UNION ALL SELECT day FROM adjustments WHERE cardId = ? AND reason <> 'alreadyUsed'
      UNION ALL SELECT firstDay FROM pauses WHERE cardId = ?)`,
    [cardId, cardId, cardId, cardId],
  );
  return first?.day ?? null;
};

const LATEST_PER_CARD = 200;

/** Who the cards' latest visits and bookings were with, the most recent first. */
export const readSpecialists = async (sql: Sql, cardIds: string[]) => {
  const from = (table: string, time: string, order: string) =>
    `SELECT specialist, ${time} AS at FROM listed JOIN ${table} ON ${table}.rowid IN
      (SELECT rowid FROM ${table} WHERE cardId = listed.value
        ORDER BY ${order} DESC LIMIT ${LATEST_PER_CARD})`;
  const rows = await sql.all<{ specialist: string }>(
    `WITH listed AS ${LISTED} SELECT specialist
      FROM (${from('visits', 'visitedAt', 'day')}
        UNION ALL ${from('bookings', 'createdAt', 'scheduledAt')})
      WHERE specialist IS NOT NULL GROUP BY specialist ORDER BY max(at) DESC`,
    [JSON.stringify(cardIds)],
  );
  return rows.map(({ specialist }) => specialist);
};
