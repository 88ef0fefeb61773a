import { t } from '../i18n';
import type { Format } from '../i18n/format';
import type { Day } from '../types/time';
import type { CardTotals } from '../types/views';
import { groupBy } from '../utils/lists';
import type { DecimalMark } from '../utils/numbers';
import { dateConvention, numberConvention, type Question } from './conventions';
import { leavesCurrencyOpen } from './currency';
import type { DateOrder } from './dates';
import { draftOf } from './draft';
import { existingAmong } from './existing';
import { labelOf, REQUIRED_FIELDS, type Field } from './fields';
import { readRow, type BadRow, type SheetCard } from './row';
import { inSlices, type Breathe } from './slices';
import type { Column, Table } from './table';

/** What the user has said about a sheet. */
export interface Choices {
  /** By the column's index. Null leaves it out. */
  fields?: Record<number, Field | null>;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  currency?: string;
}

export interface Setting {
  format: Format;
  today: Day;
  /** The default for new cards. */
  currency: string;
  cards: CardTotals[];
  breathe: Breathe;
}

/** It has no rows while a column problem or a question is open. */
export interface Preview {
  columnProblems: string[];
  questions: {
    dateOrder?: Question<DateOrder>;
    decimalMark?: Question<DecimalMark>;
  };
  /** Whether any row takes the default currency. */
  needsCurrency: boolean;
  /** Two equal rows may be two equal cards, so both are kept and the later names the earlier. */
  cards: (SheetCard & { sameAs?: number })[];
  existing: SheetCard[];
  badRows: BadRow[];
}

export const fieldOf = (column: Column, { fields }: Choices) => {
  const chosen = fields?.[column.index];
  return chosen === undefined ? column.field : chosen;
};

const problemsOf = (columns: Column[]) => {
  const byField = groupBy(columns, ({ field }) => field);
  const missing = REQUIRED_FIELDS.filter(field => !byField.has(field));
  const doubled = [...byField].flatMap(([field, its]) =>
    field && its.length > 1 ? field : [],
  );
  return [
    ...missing.map(field =>
      t('sheets.file.missingColumn', { field: labelOf(field) }),
    ),
    ...doubled.map(field =>
      t('sheets.file.doubledColumn', { field: labelOf(field) }),
    ),
  ];
};

export const previewOf = async (
  table: Table,
  choices: Choices,
  setting: Setting,
): Promise<Preview> => {
  const { format, today, breathe } = setting;
  const columns = table.columns
    .map(column => ({ ...column, field: fieldOf(column, choices) }))
    .filter(({ field }) => field);
  const preview: Preview = {
    columnProblems: problemsOf(columns),
    questions: {},
    needsCurrency: false,
    cards: [],
    existing: [],
    badRows: [],
  };
  if (preview.columnProblems.length > 0) return preview;

  const all = await inSlices(table.rows, breathe, row => draftOf(row, columns));
  const drafts = all.filter(draft => draft !== null);
  const sound = drafts.filter(({ isRagged }) => !isRagged);
  const { dateOrder, decimalMark, currency = setting.currency } = choices;
  const dates = dateConvention(sound, today);
  const numbers = numberConvention(sound, {
    delimiter: table.delimiter,
    phoneMark: format.decimalMark,
    currency,
  });
  preview.questions = {
    dateOrder: dates.question,
    decimalMark: numbers.question,
  };
  preview.needsCurrency = sound.some(({ mentions }) =>
    leavesCurrencyOpen(mentions),
  );
  const orders = dates.question ? dateOrder && [dateOrder] : dates.orders;
  const mark = numbers.question ? decimalMark : numbers.mark;
  if (!orders || !mark) return preview;

  const reading = {
    format: { ...format, decimalMark: mark },
    dates: { ...dates, orders },
    currency,
    today,
  };
  const cards: Preview['cards'] = [];
  const firstLines = new Map<string, number>();
  await inSlices(drafts, breathe, draft => {
    const row = readRow(draft, reading);
    const key = Object.values(draft.cells).join('\0');
    const sameAs = firstLines.get(key);
    if (!sameAs) firstLines.set(key, row.line);
    if ('reasons' in row) preview.badRows.push(row);
    else cards.push({ ...row, sameAs });
  });
  const existing = existingAmong(cards, setting.cards);
  preview.cards = cards.filter(card => !existing.has(card));
  preview.existing = cards.filter(card => existing.has(card));
  return preview;
};
