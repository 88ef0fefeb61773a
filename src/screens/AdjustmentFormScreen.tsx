import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField, { unitOf } from '../components/form/AmountField';
import CardCaption from '../components/form/CardCaption';
import FormPage from '../components/form/FormPage';
import NoteField from '../components/form/NoteField';
import Notice from '../components/Notice';
import Text from '../components/Text';
import { useAppDispatch, useToday } from '../hooks/store';
import { useFormat } from '../hooks/surroundings';
import { useCard } from '../hooks/useCard';
import { useFutureBookings } from '../hooks/useFutureBookings';
import { adjustmentOutlook } from '../rules/adjustmentOutlook';
import { usualCharge } from '../rules/forms/visit';
import { saveAdjustment } from '../store/adjustments';
import type { AdjustmentForm } from '../types/forms';
import type { ScreenProps } from '../types/routes';

const AdjustmentFormScreen = ({
  route: { params },
}: ScreenProps<'AdjustmentForm'>) => {
  const { t } = useTranslation();
  const { reason } = params;
  const dispatch = useAppDispatch();
  const card = useCard(params.cardId);
  const today = useToday();
  const format = useFormat();
  const askAboutBookings = useFutureBookings(card);
  const form = useForm({
    defaultValues: {
      figure: reason === 'noShow' ? usualCharge(card, format) : '',
      note: '',
    },
  });
  const figure = useWatch({ control: form.control, name: 'figure' });
  const outlook = adjustmentOutlook(figure, reason, card, today, format);

  const save = async (typed: AdjustmentForm) => {
    // Without an outlook the figure is about to be refused, so there is nothing to ask yet.
    if (reason !== 'closed' || !outlook)
      return dispatch(saveAdjustment(typed, params));
    const cancelBookings = await askAboutBookings();
    return (
      cancelBookings !== undefined &&
      dispatch(
        saveAdjustment(typed, { reason, cardId: card.id, cancelBookings }),
      )
    );
  };

  return (
    <FormPage
      title={t(`adjustmentForm.${reason}.title`)}
      form={form}
      save={save}
      savedMessage={() => t(`adjustmentForm.${reason}.saved`)}
    >
      <CardCaption card={card} />
      <Text colour="quiet">{t(`adjustmentForm.${reason}.hint`)}</Text>
      <AmountField
        name="figure"
        label={t(`adjustmentForm.${reason}.figure`)}
        currency={reason === 'closed' ? card.currency : unitOf(card)}
      />
      {outlook && <Notice icon="credit-card" message={outlook} />}
      <NoteField />
    </FormPage>
  );
};

export default AdjustmentFormScreen;
