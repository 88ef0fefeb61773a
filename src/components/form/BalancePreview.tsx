import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { useTyped } from '../../hooks/useTyped';
import type { Format } from '../../i18n/format';
import { unitsLeftText, type Denomination } from '../../rules/cardWording';
import Notice from '../Notice';

interface Props<Values> {
  card: Denomination;
  balanceFor(values: Values, format: Format): number | null;
}

/** What the card will hold once the form is saved. */
const BalancePreview = <Values extends FieldValues>({
  card,
  balanceFor,
}: Props<Values>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = balanceFor(useTyped<Values>(), format);
  return (
    balance !== null && (
      <Notice
        icon="credit-card"
        tone={balance < 0 ? 'caution' : 'brand'}
        message={t('form.afterwards', {
          balance: unitsLeftText(card, balance, format),
        })}
      />
    )
  );
};

export default BalancePreview;
