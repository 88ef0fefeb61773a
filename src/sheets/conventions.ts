import { CURRENCIES } from '../config/currencies';
import type { Day } from '../types/time';
import { parseScaled, type DecimalMark } from '../utils/numbers';
import { DATE_ORDERS, type DateOrder } from './dates';
import type { Draft } from './draft';

/** A cell that only the user can explain, and what each answer would make of it. */
export interface Question<Answer> {
  line: number;
  text: string;
  answers: { answer: Answer; reading: string }[];
}

export interface DateConvention {
  /** Those that the sheet may be written in. */
  orders: readonly DateOrder[];
  /** Two lines whose dates cannot be in the same order. */
  clash?: { first: number; second: number };
  question?: Question<DateOrder>;
}

export const readingsOf = (
  days: Record<DateOrder, Day | null>,
  orders: readonly DateOrder[],
) => [...new Set(orders.flatMap(order => days[order] ?? []))];

export const dateConvention = (drafts: Draft[], today: Day): DateConvention => {
  const open = drafts.flatMap(({ line, cells, dates }) =>
    dates.flatMap(({ field, spelling: days }) =>
      days && typeof days === 'object'
        ? { line, text: cells[field], days }
        : [],
    ),
  );
  // 14/11/26 could be in 2014, but years go first only if that keeps them as close to now.
  const yearsOff = (day: Day | null) =>
    day ? Math.abs(parseInt(day, 10) - parseInt(today, 10)) : Infinity;
  let [ifFirst, ifLast] = [0, 1];
  for (const { days } of open) {
    ifFirst = Math.max(ifFirst, yearsOff(days.yearFirst));
    ifLast = Math.max(ifLast, yearsOff(days.dayFirst ?? days.monthFirst));
  }
  const likely = DATE_ORDERS.filter(
    order => order !== 'yearFirst' || ifFirst <= ifLast,
  );

  let orders = likely;
  let settledAt = 0;
  for (const { line, days } of open) {
    const left = orders.filter(order => days[order]);
    if (left.length === 0)
      return { orders: likely, clash: { first: settledAt, second: line } };
    if (left.length < orders.length) settledAt = line;
    orders = left;
  }

  const count = ({ days }: (typeof open)[number]) =>
    readingsOf(days, orders).length;
  const unclear = open.filter(each => count(each) > 1);
  const example =
    unclear.find(each => count(each) === orders.length) ?? unclear[0];
  if (!example) return { orders };
  const { line, text, days } = example;
  const answers = orders.map(answer => ({
    answer,
    reading: days[answer] ?? '',
  }));
  return { orders, question: { line, text, answers } };
};

const MARKS = ['.', ','] as const;

/** Spreadsheet programs use semicolons where the comma is the decimal mark. */
const MARK_BY_DELIMITER: Record<string, DecimalMark> = { ',': '.', ';': ',' };

/** The decimal mark that an amount proves, or 'either' for one like 1,250. */
const markIn = (amount: string) => {
  const marks = amount.match(/[.,]/g);
  if (!marks) return null;
  const value = parseScaled(amount, 3, '.');
  if (typeof value !== 'number') return null;
  if (/\d{3}$/.test(amount) && value !== parseScaled(amount, 3, ','))
    return 'either';
  const isGrouping = marks.at(-1) === marks.at(-2);
  return (marks.at(-1) === '.') === isGrouping ? ',' : '.';
};

/** The sheet's other amounts speak first, then its delimiter together with the phone. */
export const numberConvention = (
  drafts: Draft[],
  sheet: { delimiter: string; phoneMark: DecimalMark; currency: string },
): { mark: DecimalMark; question?: Question<DecimalMark> } => {
  const proven = new Set<DecimalMark>();
  const unclear: { draft: Draft; text: string }[] = [];
  for (const draft of drafts) {
    for (const text of draft.amounts) {
      const mark = markIn(text);
      if (mark === 'either') unclear.push({ draft, text });
      else if (mark) proven.add(mark);
    }
  }
  const { phoneMark } = sheet;
  const [mark = MARK_BY_DELIMITER[sheet.delimiter] ?? phoneMark] = proven;
  if (proven.size === 1 || (proven.size === 0 && mark === phoneMark))
    return { mark };

  // With no third decimal in the currency, thousands are the only reading that works.
  const example = unclear.find(({ draft: { mentions }, text }) => {
    const code = mentions[0]?.sign.toUpperCase() ?? sheet.currency;
    return (
      proven.size > 1 ||
      text.includes(mark) ||
      CURRENCIES.get(code)?.digits === 3
    );
  });
  if (!example) return { mark };
  const { draft, text } = example;
  const answers = MARKS.map(answer => ({
    answer,
    reading: text.split(answer)[0]?.replace(/\D/, '') ?? '',
  }));
  return { mark, question: { line: draft.line, text, answers } };
};
