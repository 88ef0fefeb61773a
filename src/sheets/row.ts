import { t } from '../i18n';
import type { Format } from '../i18n/format';
import type { CardInput } from '../rules/forms/card';
import type { CardForm } from '../types/forms';
import type { CardKind } from '../types/records';
import type { Day } from '../types/time';
import { Refusal } from '../utils/refusal';
import { cleanName } from '../utils/text';
import { readingsOf, type DateConvention } from './conventions';
import { currencyFor } from './currency';
import type { Draft } from './draft';
import { FIELDS, labelOf, NUMBER_FIELDS, type Cells } from './fields';
import { unguard } from './guard';
import { datesFor, kindOf, strayFields } from './kind';
import { readTotals } from './totals';
import { categoryNamed, meansNo, meansYes } from './vocabulary';

export interface SheetCard extends CardInput {
  line: number;
  archived: boolean;
  /** Whether the sheet gave its opening date. */
  dated: boolean;
}

export interface BadRow {
  line: number;
  name: string;
  reasons: string[];
}

/** How one sheet is to be read. */
export interface Reading {
  /** With the sheet's decimal mark. */
  format: Format;
  dates: DateConvention;
  currency: string;
  today: Day;
}

type Faults = Partial<Cells>;

const QUOTED_LENGTH = 40;

export const excerpt = (text: string) => {
  const letters = [...cleanName(text.slice(0, 4 * QUOTED_LENGTH))];
  const rest = letters.splice(QUOTED_LENGTH);
  return letters.join('') + (rest.length > 0 ? '…' : '');
};

/** A count of days from 1900 or, in some workbooks, from 1904. */
const SERIAL = /^\d{5}$/;

/** The cells with their dates as days. One that cannot be read is emptied. */
const withDays = (
  draft: Draft,
  { orders, clash }: DateConvention,
  faults: Faults,
) => {
  const cells = { ...draft.cells };
  for (const { field, spelling } of draft.dates) {
    const [day, rival] =
      spelling && typeof spelling === 'object'
        ? readingsOf(spelling, orders)
        : [spelling];
    cells[field] = day && !rival ? day : '';
    if (SERIAL.test(draft.cells[field])) faults[field] = t('sheets.row.serial');
    else if (!day) faults[field] = t('sheets.row.date');
    else if (rival && clash) faults[field] = t('sheets.row.mixedDates', clash);
  }
  return cells;
};

const formOf = (cells: Cells, kind: CardKind, currency: string): CardForm => {
  const category = cells.category ? categoryNamed(cells.category) : 'other';
  return {
    ...cells,
    kind,
    currency,
    storeName: unguard(cells.storeName),
    serviceName: unguard(cells.serviceName),
    category: category ?? 'other',
    customCategory: category ? '' : unguard(cells.category),
    memberNumber: unguard(cells.memberNumber),
    note: unguard(cells.note),
  };
};

/** How Excel saves a long number, such as 1.23457E+15. */
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;

const readCard = (
  draft: Draft,
  reading: Reading,
  faults: Faults,
): SheetCard => {
  const cells = withDays(draft, reading.dates, faults);
  for (const field of [...NUMBER_FIELDS, 'memberNumber'] as const) {
    if (SHORTENED.test(cells[field])) faults[field] = t('sheets.row.shortened');
  }
  const archived = cells.archived !== '' && !meansNo(cells.archived);
  if (archived && !meansYes(cells.archived)) {
    const choices = `${t('sheets.words.yes')}, ${t('sheets.words.no')}`;
    faults.archived = t('sheets.row.oneOf', { choices });
  }

  const kind = kindOf(draft.cells);
  const given = cells.openedAt || cells.termStart;
  Object.assign(cells, datesFor(kind, cells, reading.today));
  // A period card that has not started is opened on whichever day it is imported.
  const dated = Boolean(kind === 'period' ? draft.cells.openedAt : given);
  for (const field of strayFields(kind, cells)) {
    faults[field] = t('sheets.row.notOfKind', { kind: t(`kinds.${kind}`) });
  }
  const form = formOf(
    cells,
    kind,
    currencyFor(draft.mentions, reading.currency),
  );
  const input = readTotals(form, cells, reading.format);
  return { ...input, line: draft.line, archived, dated };
};

export const readRow = (draft: Draft, reading: Reading): SheetCard | BadRow => {
  const { line, cells } = draft;
  const bad = (reasons: string[]) => ({
    line,
    name: excerpt(unguard(cells.storeName)),
    reasons,
  });
  if (draft.isRagged) return bad([t('sheets.row.ragged')]);
  if (!(cells.storeName && cells.serviceName) && !/\d/.test(cells.paidAmount))
    return bad([t('sheets.row.notCard')]);

  let faults: Faults = {};
  try {
    const card = readCard(draft, reading, faults);
    if (Object.keys(faults).length === 0) return card;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { customCategory: category, ...others } = error.fields;
    faults = { category, ...others, ...faults };
  }
  return bad(
    FIELDS.filter(field => faults[field]).map(field =>
      t(cells[field] ? 'sheets.row.atText' : 'sheets.row.at', {
        field: labelOf(field),
        text: excerpt(cells[field]),
        reason: faults[field] ?? '',
      }),
    ),
  );
};
