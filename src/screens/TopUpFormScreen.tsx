import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField, { unitOf } from '../components/form/AmountField';
import BalancePreview from '../components/form/BalancePreview';
import CardCaption from '../components/form/CardCaption';
import DateField from '../components/form/DateField';
import FieldPair from '../components/form/FieldPair';
import FormPage from '../components/form/FormPage';
import NoteField from '../components/form/NoteField';
import TermFields from '../components/form/TermFields';
import { useAppDispatch, useToday } from '../hooks/store';
import { useFormat } from '../hooks/surroundings';
import { useCard } from '../hooks/useCard';
import { useEntryActions } from '../hooks/useEntryActions';
import { useMirror } from '../hooks/useMirror';
import { hasBalance } from '../rules/balance';
import { newTopUpForm, previewTopUp, topUpFormOf } from '../rules/forms/topUp';
import { entryTitle } from '../rules/history';
import { expiryOf } from '../rules/validity';
import { deleteTopUp, saveTopUp } from '../store/topUps';
import type { TopUpForm } from '../types/forms';
import type { ScreenProps } from '../types/routes';

const TopUpFormScreen = ({ route }: ScreenProps<'TopUpForm'>) => {
  const { t } = useTranslation();
  const { cardId, topUp } = route.params;
  const dispatch = useAppDispatch();
  const card = useCard(cardId);
  const today = useToday();
  const format = useFormat();
  const { deleteEntry } = useEntryActions();
  const isValue = card.kind === 'value';
  const form = useForm({
    defaultValues: topUp
      ? topUpFormOf(card, topUp, format)
      : newTopUpForm(card, today, format),
  });
  useMirror(form, 'paidAmount', 'addedUnits', isValue && !topUp);

  const expiry = expiryOf(card);
  const needsExpiry = !topUp && expiry !== null && expiry < today;
  const expiryHint = needsExpiry
    ? 'invalid.needsNewExpiry'
    : 'topUpForm.expiryHint';
  const newTitle = hasBalance(card) ? 'detail.topUp' : 'detail.renew';
  return (
    <FormPage
      title={t(topUp ? 'topUpForm.edit' : newTitle)}
      form={form}
      save={typed => dispatch(saveTopUp(typed, { cardId, topUpId: topUp?.id }))}
      savedMessage={() => t('topUpForm.saved')}
      onDelete={
        topUp &&
        (() =>
          deleteEntry(
            entryTitle(card, { kind: 'topUp' }),
            topUp.day,
            deleteTopUp(topUp.id),
          ))
      }
    >
      <CardCaption card={card} />
      <FieldPair>
        <DateField name="day" label={t('fields.day')} />
        <AmountField
          name="paidAmount"
          label={t('fields.paidAmount')}
          currency={card.currency}
        />
      </FieldPair>
      {hasBalance(card) ? (
        <FieldPair>
          <AmountField
            name="addedUnits"
            label={t(isValue ? 'fields.addedValue' : 'fields.addedVisits')}
            currency={unitOf(card)}
          />
          <AmountField
            name="bonusUnits"
            label={t(isValue ? 'fields.bonusValue' : 'fields.bonusVisits')}
            currency={unitOf(card)}
            placeholder="0"
          />
        </FieldPair>
      ) : (
        <TermFields />
      )}
      <BalancePreview<TopUpForm>
        card={card}
        balanceFor={typed => previewTopUp(typed, card, topUp, format)}
      />
      {(hasBalance(card) || expiry) && (
        <DateField
          name="expiresAt"
          label={t('fields.expiresAt')}
          optional={!needsExpiry}
          hint={expiry ? t(expiryHint, { day: format.day(expiry) }) : undefined}
        />
      )}
      <NoteField />
    </FormPage>
  );
};

export default TopUpFormScreen;
