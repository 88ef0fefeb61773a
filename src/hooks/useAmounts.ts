import { selectCurrency } from '../store/selectors';
import { sortBy } from '../utils/lists';
import { useAppSelector } from './store';
import { useFormat } from './surroundings';

/** Totals by currency, the user's own first. */
export const useAmounts = <Total extends { currency: string }>(
  unsorted: Total[],
) => {
  const home = useAppSelector(selectCurrency);
  const { money } = useFormat();
  const totals = sortBy(unsorted, ({ currency }) => Number(currency !== home));
  return {
    totals,
    zero: money(0, home),
    /** One figure in words, for each currency in which it is above zero. */
    amounts: (figureOf: (total: Total) => number) =>
      totals
        .filter(total => figureOf(total) > 0)
        .map(total => money(figureOf(total), total.currency)),
  };
};
