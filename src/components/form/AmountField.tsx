import type { Denomination } from '../../rules/cardWording';
import type { FieldProps } from './Field';
import TextField from './TextField';

/** Money if it is given a currency, and a whole number if not. */
const AmountField = ({
  currency,
  ...props
}: FieldProps & { currency?: string; placeholder?: string }) => (
  <TextField
    {...props}
    unit={currency}
    inputMode={currency ? 'decimal' : 'numeric'}
  />
);

/** The currency of a card's balance, if that is money. */
export const unitOf = ({ kind, currency }: Denomination) =>
  kind === 'value' ? currency : undefined;

export default AmountField;
