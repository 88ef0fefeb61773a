import { currencyOf } from '../config/currencies';
import { LIMITS } from '../config/limits';
import { t } from '../i18n';
import type { Format } from '../i18n/format';
import { hasBalance } from '../rules/balance';
import { unitsText, type Denomination } from '../rules/cardWording';
import { readCardForm, type CardInput } from '../rules/forms/card';
import { peek, wholeNumber } from '../rules/forms/fields';
import type { CardForm } from '../types/forms';
import type { TopUp } from '../types/records';
import { lengthOf } from '../utils/days';
import { parseMoney } from '../utils/money';
import { parseScaled } from '../utils/numbers';
import { refusalAt } from '../utils/refusal';
import type { Cells } from './fields';
import { unitsFigure } from './figures';

// A row holds a card's totals, which top-ups can take past what one form allows.
// Its Parts cell then says how many forms' worth it may be.

const MOST_PARTS = 999;

/** The most units that one entry can have. */
export const unitCap = ({ kind, currency }: Denomination) =>
  kind === 'value' ? currencyOf(currency).cap : LIMITS.visitsPerEntry;

/** The fewest purchases that can hold these totals. */
export const purchasesFor = (
  card: Denomination,
  totals: Pick<TopUp, 'paidAmount' | 'addedUnits' | 'bonusUnits'>,
) =>
  Math.ceil(
    Math.max(
      1,
      totals.paidAmount / currencyOf(card.currency).cap,
      Math.max(totals.addedUnits, totals.bonusUnits) / unitCap(card),
    ),
  );

/** NaN if the text is not an amount. */
const uncapped = (card: Denomination, text: string, { decimalMark }: Format) =>
  Number(
    card.kind === 'value'
      ? parseMoney(text, card.currency, decimalMark)
      : parseScaled(text, 0, decimalMark),
  );

/** The form reads each figure up to its cap, and the rest is added afterwards. */
const readInParts = (form: CardForm, parts: number, format: Format) => {
  const isValue = form.kind === 'value';
  const capped = { ...form, faceValue: form.faceValue || form.paidAmount };
  const excess = (
    field: keyof Omit<CardForm, 'kind' | 'category'>,
    unit: Denomination = form,
  ) => {
    const [total, cap] = [uncapped(unit, capped[field], format), unitCap(unit)];
    if (!(total > cap && total <= cap * parts)) return 0;
    capped[field] = unitsFigure(unit, cap, format.decimalMark);
    return total - cap;
  };
  const paid = excess('paidAmount', { ...form, kind: 'value' });
  const added = excess(isValue ? 'faceValue' : 'totalVisits');
  const bonus = excess(isValue ? 'bonusValue' : 'bonusVisits');
  const used = excess('alreadyUsed');

  const input = readCardForm(capped, format);
  const { opening } = input;
  opening.paidAmount += paid;
  opening.addedUnits += added;
  opening.bonusUnits += bonus;
  input.alreadyUsed += used;

  const { termStart: firstDay, termEnd: lastDay } = opening;
  const days = firstDay && lastDay ? lengthOf({ firstDay, lastDay }) : Infinity;
  // Each purchase needs a term of two days. Failing that, the form refuses the whole.
  return days < 2 * purchasesFor(form, opening)
    ? readCardForm(form, format)
    : input;
};

/** A Balance stands in for Already used, or must agree with it. */
const usedFor = (
  { card, opening, alreadyUsed }: CardInput,
  cells: Cells,
  format: Format,
) => {
  const received = opening.addedUnits + opening.bonusUnits;
  const unsigned = cells.balance.replace(/^(\D*)[-−]/, '$1');
  const sign = unsigned === cells.balance ? 1 : -1;
  const used = received - sign * uncapped(card, unsigned, format);
  if (cells.alreadyUsed) {
    if (used === alreadyUsed) return used;
    const balance = unitsText(card, received - alreadyUsed, format);
    throw refusalAt('balance', t('sheets.row.balanceDiffers', { balance }));
  }
  if (used >= 0 && used <= received + unitCap(card)) return used;
  const most = unitsText(card, received, format);
  throw refusalAt('balance', t('sheets.row.balance', { most }));
};

export const readTotals = (
  form: CardForm,
  cells: Cells,
  format: Format,
): CardInput => {
  const parts = cells.parts
    ? peek(wholeNumber(1, MOST_PARTS, format), cells.parts)
    : 1;
  if (!parts) {
    throw refusalAt(
      'parts',
      t('invalid.wholeNumber', { least: 1, most: MOST_PARTS }),
    );
  }
  const input =
    parts > 1 ? readInParts(form, parts, format) : readCardForm(form, format);
  return cells.balance && hasBalance(form)
    ? { ...input, alreadyUsed: usedFor(input, cells, format) }
    : input;
};
