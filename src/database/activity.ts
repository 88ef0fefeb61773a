import type { Sql } from '../types/sql';
import type { DayRange } from '../types/time';
import type { Activity } from '../types/views';

// Starting from the cards makes each a range in an index, however long the history.
const inPeriod = (table: string) =>
  `FROM cards CROSS JOIN ${table} ON cardId = cards.id AND day BETWEEN ? AND ?`;

export const readActivity = async (
  sql: Sql,
  { firstDay, lastDay }: DayRange,
): Promise<Activity> => ({
  payments: await sql.all(
    `SELECT cardId, substr(day, 1, 7) AS month, sum(paidAmount) AS paid
      ${inPeriod('topUps')} WHERE paidAmount > 0 GROUP BY cards.id, month`,
    [firstDay, lastDay],
  ),
  visits: await sql.all(
    `SELECT cardId, count(*) AS count ${inPeriod('visits')} GROUP BY cards.id`,
    [firstDay, lastDay],
  ),
});
