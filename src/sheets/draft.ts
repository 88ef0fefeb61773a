import { splitSigns } from '../utils/money';
import { cleanNote } from '../utils/text';
import type { Mention } from './currency';
import { readSpelling, type Spelling } from './dates';
import {
  DATE_FIELDS,
  FIELDS,
  NUMBER_FIELDS,
  TEXT_FIELDS,
  type Cells,
} from './fields';
import type { Column, Table } from './table';
import { meansNothing, meansTotal } from './vocabulary';

/** A row taken apart, before the sheet as a whole has said how to read it. */
export interface Draft {
  line: number;
  isRagged: boolean;
  cells: Cells;
  dates: { field: (typeof DATE_FIELDS)[number]; spelling: Spelling }[];
  /** Its numbers, without currency signs. */
  amounts: string[];
  mentions: Mention[];
}

const EMPTY = Object.fromEntries(FIELDS.map(field => [field, ''])) as Cells;

/** A dash alone, or with a sign as the accounting format writes zero. */
const DASH = /^[$€£¥₹]?\s*[-–—]+\s*[$€£¥₹]?$/;

const isBlank = (text: string) =>
  !/\d/.test(text) && (DASH.test(text) || meansNothing(text));

/** Null for a row of totals, and for one with nothing in any column that is read. */
export const draftOf = (
  row: Table['rows'][number],
  columns: Column[],
): Draft | null => {
  const cells = { ...EMPTY };
  const amounts: string[] = [];
  const mentions: Mention[] = [];
  let isEmpty = true;
  for (const { index, field, sign } of columns) {
    const text = row.cells[index] && cleanNote(row.cells[index]);
    if (!field || !text || (!TEXT_FIELDS.includes(field) && isBlank(text)))
      continue;
    cells[field] = text;
    isEmpty = false;
    if (field === 'currency') mentions.unshift({ field, sign: text });
    if (!NUMBER_FIELDS.some(each => each === field)) continue;
    const { amount, signs } = splitSigns(text.replace(/^[-−]/, ''));
    amounts.push(amount.trim());
    if (sign && signs.length === 0) signs.push(sign);
    mentions.push(...signs.map(each => ({ field, sign: each })));
  }

  const { storeName, serviceName } = cells;
  const name = storeName + serviceName;
  const isTotal = name
    ? !(storeName && serviceName) && meansTotal(name)
    : row.cells.some(meansTotal);
  if (isEmpty || isTotal) return null;
  const dates = DATE_FIELDS.filter(field => cells[field]).map(field => ({
    field,
    spelling: readSpelling(cells[field]),
  }));
  return {
    line: row.line,
    isRagged: row.isRagged,
    cells,
    dates,
    amounts,
    mentions,
  };
};
