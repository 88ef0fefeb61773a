import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField, { unitOf } from '../components/form/AmountField';
import AppointmentFields from '../components/form/AppointmentFields';
import BalancePreview from '../components/form/BalancePreview';
import FormPage from '../components/form/FormPage';
import NoteField from '../components/form/NoteField';
import RatingField from '../components/form/RatingField';
import PhotosField from '../components/photos/PhotosField';
import { useFormat, useNow } from '../hooks/surroundings';
import { useCard } from '../hooks/useCard';
import { useEntryActions } from '../hooks/useEntryActions';
import { useVisitSaving } from '../hooks/useVisitSaving';
import { hasBalance } from '../rules/balance';
import {
  newVisitForm,
  previewVisit,
  usualCharge,
  visitFormOf,
} from '../rules/forms/visit';
import { deleteVisit } from '../store/visits';
import type { VisitForm } from '../types/forms';
import type { ScreenProps } from '../types/routes';
import type { CardTotals } from '../types/views';

const VisitFormScreen = ({ route }: ScreenProps<'VisitForm'>) => {
  const { t } = useTranslation();
  const { cardId, visit, booking, removedPhoto } = route.params;
  const firstCard = useCard(cardId);
  const now = useNow();
  const format = useFormat();
  const { deleteEntry } = useEntryActions();
  const form = useForm({
    defaultValues: visit
      ? visitFormOf(firstCard, visit, visit.photos, format)
      : newVisitForm(firstCard, now, format, booking),
  });
  const card = useCard(useWatch({ control: form.control, name: 'cardId' }));

  // An amount carries over only to a card that counts in the same unit.
  const keepAmountMeaningful = (chosen: CardTotals) => {
    if (unitOf(chosen) !== unitOf(card))
      form.setValue('usedUnits', usualCharge(chosen, format));
  };

  return (
    <FormPage
      title={t(visit ? 'visitForm.edit' : 'detail.logVisit')}
      form={form}
      {...useVisitSaving({ visitId: visit?.id, bookingId: booking?.id })}
      onDelete={
        visit &&
        (() =>
          deleteEntry(t('entries.visit'), visit.day, deleteVisit(visit.id)))
      }
    >
      <AppointmentFields card={card} onCardChosen={keepAmountMeaningful} />
      {hasBalance(card) && (
        <AmountField
          name="usedUnits"
          label={t(
            card.kind === 'value' ? 'fields.amountUsed' : 'fields.visitsUsed',
          )}
          currency={unitOf(card)}
        />
      )}
      <BalancePreview<VisitForm>
        card={card}
        balanceFor={({ usedUnits }) =>
          // Saving also gives a no-show's charge back, which the form does not know.
          booking?.charged ? null : previewVisit(usedUnits, card, visit, format)
        }
      />
      <RatingField />
      <NoteField name="notes" />
      <PhotosField removedInViewer={removedPhoto} />
    </FormPage>
  );
};

export default VisitFormScreen;
