import { t } from '../i18n';
import { CARD_KINDS, type CardKind } from '../types/records';
import type { Day } from '../types/time';
import { earliest } from '../utils/days';
import { refusalAt } from '../utils/refusal';
import type { Cells, Field } from './fields';
import { kindNamed } from './vocabulary';

const OWN_FIELDS: Record<CardKind, Field[]> = {
  count: ['totalVisits', 'bonusVisits'],
  value: ['faceValue', 'bonusValue'],
  period: ['termStart', 'termEnd'],
};

/** People put a zero in a column that does not apply. */
const says = (text: string) => text !== '' && !/^\D*0[^1-9]*$/.test(text);

/** Without a Kind, the filled columns decide. */
export const kindOf = (cells: Cells): CardKind => {
  const kind = cells.kind
    ? kindNamed(cells.kind)
    : CARD_KINDS.find(each =>
        OWN_FIELDS[each].some(field => says(cells[field])),
      );
  if (kind) return kind;
  if (!cells.kind && cells.totalVisits) return 'count';
  const choices = CARD_KINDS.map(each => t(`kinds.${each}`)).join(', ');
  throw refusalAt(
    'kind',
    cells.kind ? t('sheets.row.oneOf', { choices }) : t('sheets.row.noKind'),
  );
};

/** Sheets often have one pair of date columns for every kind, so each pair stands in for the other. */
export const datesFor = (kind: CardKind, cells: Cells, today: Day) => {
  const { openedAt, expiresAt, termStart, termEnd } = cells;
  const atLatest = earliest(today, termStart, termEnd, expiresAt) ?? today;
  return kind === 'period'
    ? {
        openedAt: openedAt || atLatest,
        termStart: termStart || openedAt,
        termEnd: termEnd || expiresAt,
        expiresAt: termEnd && expiresAt,
      }
    : {
        openedAt: openedAt || termStart || atLatest,
        expiresAt: expiresAt || termEnd,
      };
};

/** A cell that only repeats its twin loses nothing. */
const TWINS: Partial<Record<Field, Field>> = {
  faceValue: 'paidAmount',
  termStart: 'openedAt',
  termEnd: 'expiresAt',
};

/** Cells of another kind, which the form would drop without a word. */
export const strayFields = (kind: CardKind, cells: Cells) =>
  CARD_KINDS.flatMap(other => (other === kind ? [] : OWN_FIELDS[other])).filter(
    field => {
      const twin = TWINS[field];
      return says(cells[field]) && !(twin && cells[field] === cells[twin]);
    },
  );
