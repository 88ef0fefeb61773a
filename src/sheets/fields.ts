import type { TFunction } from 'i18next';
import { t } from '../i18n';
import { signOf } from './currency';
import { lookUp } from './vocabulary';

// prettier-ignore
/** What a column can hold, in the order of an export. */
export const FIELDS = [
  'storeName', 'serviceName', 'category', 'kind', 'openedAt', 'paidAmount',
  'currency', 'expiresAt', 'totalVisits', 'bonusVisits', 'faceValue',
  'bonusValue', 'termStart', 'termEnd', 'alreadyUsed', 'balance',
  'memberNumber', 'note', 'archived', 'parts',
] as const;
export type Field = (typeof FIELDS)[number];

/** A row's text by field. An empty or absent cell is ''. */
export type Cells = Record<Field, string>;

export const REQUIRED_FIELDS: Field[] = [
  'storeName',
  'serviceName',
  'paidAmount',
];

export const TEXT_FIELDS: Field[] = [
  'storeName',
  'serviceName',
  'category',
  'memberNumber',
  'note',
];

export const DATE_FIELDS = [
  'openedAt',
  'expiresAt',
  'termStart',
  'termEnd',
] as const;

export const NUMBER_FIELDS = [
  'paidAmount',
  'totalVisits',
  'bonusVisits',
  'faceValue',
  'bonusValue',
  'alreadyUsed',
  'balance',
] as const;

export const labelIn = (translate: TFunction, field: Field) =>
  field === 'balance' || field === 'archived' || field === 'parts'
    ? translate(`sheets.columns.${field}`)
    : translate(`fields.${field}`);

export const labelOf = (field: Field) => labelIn(t, field);

const named = lookUp([...FIELDS, 'notes'], (translate, field) =>
  field === 'notes' ? translate('fields.notes') : labelIn(translate, field),
);

const BRACKETS = /[([（]([^()[\]（）]{1,9})[)\]）]\s*$/;

/** A column's name may end in a currency, as in "Amount paid (€)". */
export const readHeading = (heading: string) => {
  const bracketed = BRACKETS.exec(heading)?.[1];
  const sign = bracketed && signOf(bracketed);
  const name = named(sign ? heading.replace(BRACKETS, '') : heading);
  return { field: name === 'notes' ? 'note' : (name ?? null), sign };
};
