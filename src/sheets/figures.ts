import { currencyOf } from '../config/currencies';
import type { Denomination } from '../rules/cardWording';
import type { Minor, Units } from '../types/records';
import { scaledText, type DecimalMark } from '../utils/numbers';

/** Three decimals get a fourth, so that no reader can take them for thousands. */
export const moneyFigure = (
  amount: Minor,
  currency: string,
  mark: DecimalMark,
) => {
  const { digits } = currencyOf(currency);
  return scaledText(amount, digits, mark) + (digits === 3 ? '0' : '');
};

export const unitsFigure = (
  card: Denomination,
  units: Units,
  mark: DecimalMark,
) =>
  card.kind === 'value'
    ? moneyFigure(units, card.currency, mark)
    : String(units);
