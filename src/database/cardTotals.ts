import { HABIT, MISSED_AFTER_MS, PACE_DAYS } from '../config/thresholds';
import type { Sql } from '../types/sql';
import type { Now } from '../types/time';
import type { CardTotals } from '../types/views';
import { addDays } from '../utils/days';
import { matchKey } from '../utils/text';
import { UNANSWERED } from './bookings';
import { COLUMNS, LISTED, type Table } from './tables';

const its = (table: Table) => `FROM ${table} WHERE cardId = cards.id`;
const sum = (column: string, from: string) =>
  `(SELECT coalesce(sum(${column}), 0) ${from})`;

/** Takes columns as `name` or `name: expression`. */
const object = (...columns: string[]) =>
  `json_object(${columns.map(column => {
    const [name, expression = name] = column.split(': ');
    return `'${name}', ${expression}`;
  })})`;
const one = (value: string, from: string) =>
  `json((SELECT ${value} ${from} LIMIT 1))`;
const list = (value: string, order: string, from: string) =>
  `json((SELECT json_group_array(${value} ORDER BY ${order}) ${from}))`;

const NEWEST = 'day DESC, visitedAt DESC';
const latest = (columns: string, order: string) =>
  `FROM (SELECT ${columns} ${its('visits')} ORDER BY ${order} LIMIT ${HABIT.lastVisits})`;

const ALREADY_USED = `${its('adjustments')} AND reason = 'alreadyUsed'`;
const SCHEDULED = `${its('bookings')} AND scheduledAt > missedUpTo AND ${UNANSWERED}`;

type Totals = Omit<CardTotals, (typeof COLUMNS.cards)[number] | 'pair'>;

// Each is a lookup in an index by card, so the same query serves one card or all.
const TOTALS: Record<keyof Totals, string> = {
  paid: sum('paidAmount', its('topUps')),
  added: sum('addedUnits', its('topUps')),
  bonus: sum('bonusUnits', its('topUps')),
  used: sum('usedUnits', its('visits')),
  adjusted: sum('units', its('adjustments')),
  visitCount: `(SELECT count(*) ${its('visits')})`,
  hasHistory: `EXISTS (SELECT 1 ${its('visits')}
    UNION ALL SELECT 1 ${its('pauses')}
    UNION ALL SELECT 1 ${its('topUps')} AND NOT isOpening
    UNION ALL SELECT 1 ${its('adjustments')} AND reason <> 'alreadyUsed')`,
  opening: one(
    object(
      'id',
      'paidAmount',
      'addedUnits',
      'bonusUnits',
      'termStart',
      'termEnd',
    ),
    `${its('topUps')} AND isOpening`,
  ),
  alreadyUsed: one(object('day', 'units: -units'), ALREADY_USED),
  closure: one(
    object('id', 'day', 'units', 'refundAmount'),
    `${its('adjustments')} AND reason = 'closed'`,
  ),
  terms: list(
    object(
      'topUpId: id',
      'firstDay: termStart',
      'lastDay: termEnd',
      'price: paidAmount',
    ),
    'termStart',
    `${its('topUps')} AND cards.kind = 'period'`,
  ),
  pauses: list(
    object('id', 'firstDay', 'lastDay', 'movesExpiry'),
    'firstDay',
    its('pauses'),
  ),
  lastVisit: one(
    object('visitedAt', 'utcOffsetMin', 'specialist'),
    `${its('visits')} ORDER BY ${NEWEST}`,
  ),
  recentDays: list('day', 'day DESC', latest('DISTINCT day', 'day DESC')),
  recentCharges: list(
    'usedUnits',
    NEWEST,
    latest('day, visitedAt, usedUnits', NEWEST),
  ),
  recentUse: sum(
    'usedUnits',
    `${its('visits')} AND day >= max(paceFrom, coalesce((SELECT day ${ALREADY_USED}), ''))`,
  ),
  nextBooking: one(
    object('id', 'scheduledAt'),
    `${SCHEDULED} ORDER BY scheduledAt`,
  ),
  bookedUntil: `(SELECT scheduledAt ${SCHEDULED} ORDER BY scheduledAt DESC LIMIT 1)`,
};

const SELECT_TOTALS = `SELECT ${object(
  ...COLUMNS.cards,
  ...Object.entries(TOTALS).map(total => total.join(': ')),
)} AS json FROM (SELECT ? AS paceFrom, ? AS missedUpTo), cards`;

export const pairOf = (card: Pick<CardTotals, 'storeName' | 'serviceName'>) =>
  `${matchKey(card.storeName)}\n${matchKey(card.serviceName)}`;

/** The given cards, or all of them, in one query. */
export const readCardTotals = async (sql: Sql, now: Now, ids?: string[]) => {
  const times = [
    addDays(now.today, 1 - PACE_DAYS.most),
    now.at - MISSED_AFTER_MS,
  ];
  const rows = await sql.all<{ json: string }>(
    ids ? `${SELECT_TOTALS} WHERE id IN ${LISTED}` : SELECT_TOTALS,
    ids ? [...times, JSON.stringify(ids)] : times,
  );
  return rows.map(({ json }) => {
    const card: CardTotals = JSON.parse(json);
    card.pair = pairOf(card);
    return card;
  });
};
