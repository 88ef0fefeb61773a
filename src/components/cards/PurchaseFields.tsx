import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/surroundings';
import { useTyped } from '../../hooks/useTyped';
import { previewCard } from '../../rules/forms/card';
import type { CardForm } from '../../types/forms';
import { CARD_KINDS } from '../../types/records';
import type { CardTotals } from '../../types/views';
import AmountField, { unitOf } from '../form/AmountField';
import BalancePreview from '../form/BalancePreview';
import CurrencyField from '../form/CurrencyField';
import FieldPair from '../form/FieldPair';
import SelectField from '../form/SelectField';
import TermFields from '../form/TermFields';
import Notice from '../Notice';

/** Offers to count as bonus whatever the face value has over the amount paid. */
const SurplusOffer = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext<CardForm>();
  const format = useFormat();
  const typed = useTyped<CardForm>();
  const preview = previewCard(typed, undefined, format);
  if (!preview?.surplus) return null;
  const onPress = () => {
    const bonus = format.typedMoney(
      preview.bonus + preview.surplus,
      typed.currency,
    );
    setValue('bonusValue', bonus, { shouldDirty: true });
    setValue('faceValue', typed.paidAmount);
  };
  return (
    <Notice
      tone="good"
      icon="gift"
      message={t('cardForm.surplus', {
        amount: format.money(preview.surplus, typed.currency),
      })}
      action={{ label: t('cardForm.countAsBonus'), onPress }}
    />
  );
};

/** The card form's second part: what was paid, and what that bought. */
const PurchaseFields = ({ before }: { before?: CardTotals }) => {
  const { t } = useTranslation();
  const [kind, currency] = useWatch<CardForm, ['kind', 'currency']>({
    name: ['kind', 'currency'],
  });
  const isFixed = Boolean(before?.hasHistory);
  const named = (name: keyof CardForm) => ({
    name,
    label: t(`fields.${name}`),
  });
  return (
    <>
      <SelectField
        {...named('kind')}
        values={CARD_KINDS}
        labelOf={each => t(`kinds.${each}`)}
        disabled={isFixed}
        hint={t(
          isFixed ? 'invalid.fixedByHistory' : `cardForm.kindHint.${kind}`,
        )}
      />
      <FieldPair>
        <AmountField {...named('paidAmount')} currency={currency} />
        <CurrencyField disabled={isFixed} />
      </FieldPair>
      {kind === 'count' && (
        <FieldPair>
          <AmountField {...named('totalVisits')} />
          <AmountField {...named('bonusVisits')} placeholder="0" />
        </FieldPair>
      )}
      {kind === 'value' && (
        <FieldPair>
          <AmountField {...named('faceValue')} currency={currency} />
          <AmountField
            {...named('bonusValue')}
            currency={currency}
            placeholder="0"
          />
        </FieldPair>
      )}
      {kind === 'value' && <SurplusOffer />}
      {kind === 'period' && <TermFields />}
      <AmountField
        {...named('alreadyUsed')}
        optional
        currency={unitOf({ kind, currency })}
        hint={t('cardForm.alreadyUsedHint')}
      />
      <BalancePreview<CardForm>
        card={{ kind, currency }}
        balanceFor={(typed, format) =>
          previewCard(typed, before, format)?.balance ?? null
        }
      />
    </>
  );
};

export default PurchaseFields;
