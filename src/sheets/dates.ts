import moment from 'moment';
import { MOMENT_LOCALES } from '../i18n/dates';
import type { Day } from '../types/time';
import { isDay } from '../utils/days';
import { latinDigits } from '../utils/numbers';
import { wordKey } from './vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A day; or the day in each order, where the spelling does not tell; or null if it is no date. */
export type Spelling = Day | Record<DateOrder, Day | null> | null;

const LOCALES = Object.values(MOMENT_LOCALES).map(name =>
  moment.utc(0).locale(name),
);

const namesOf = (unit: 'month' | 'day', index: number, patterns: string[]) =>
  LOCALES.flatMap(date =>
    patterns.map(pattern =>
      wordKey(date.clone().set(unit, index).format(pattern)),
    ),
  );

const MONTHS = new Map([['sept', 9]]);
for (let month = 1; month <= 12; month++) {
  namesOf('month', month - 1, ['MMM', 'MMMM']).forEach(name =>
    MONTHS.set(name, month),
  );
}

const FILLERS = new Set([
  ...'st nd rd th of the de del'.split(' '),
  ...[0, 1, 2, 3, 4, 5, 6].flatMap(day => namesOf('day', day, ['ddd', 'dddd'])),
]);

// A time in UTC other than midnight may belong to another day where it was written, so it stays and is refused.
const TIME =
  /[T ](?:00:00[:.0]*(?:Z| UTC)|\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]\.? ?m\.?|[+-]\d\d:?\d\d)?)$/i;

const LONGEST_DATE = 60;

const dayOf = (year: string, month: string, day: string) => {
  // The app's dates run from 1990.
  const century = year.length === 2 ? (year < '90' ? '20' : '19') : '';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : null;
};

export const readSpelling = (cell: string): Spelling => {
  if (isDay(cell)) return cell;
  if (cell.length > LONGEST_DATE) return null;
  const text = latinDigits(cell)
    .replace(TIME, '')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/[^\d\s,./'’年月日–-]+/g) ?? []).map(wordKey);
  if (words.some(word => !MONTHS.has(word) && !FILLERS.has(word))) return null;

  // The last, since "mar." is also a Tuesday in Spanish.
  const month = words
    .map(word => MONTHS.get(word))
    .filter(Boolean)
    .at(-1);
  if (numbers.length !== (month ? 2 : 3)) return null;
  const [a = '', b = '', c = ''] = numbers;
  if (month) {
    return a.length === 4 ? dayOf(a, `${month}`, b) : dayOf(b, `${month}`, a);
  }
  if (a.length === 4 || text.includes('年')) return dayOf(a, b, c);
  const days = {
    dayFirst: dayOf(c, b, a),
    monthFirst: dayOf(c, a, b),
    yearFirst: dayOf(a, b, c),
  };
  return Object.values(days).some(Boolean) ? days : null;
};
