import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useBookingActions } from '../../hooks/useBookingActions';
import { useCard } from '../../hooks/useCard';
import { useStack } from '../../hooks/useStack';
import type { BookingView } from '../../types/views';
import Button from '../Button';
import Row from '../Row';

/** On a saved booking's form, for as long as there is no edit to lose. */
const BookingShortcuts = ({ booking }: { booking: BookingView }) => {
  const { t } = useTranslation();
  const stack = useStack();
  const attempt = useAttempt();
  const { cardId } = booking;
  const { cancel } = useBookingActions(booking, useCard(cardId));
  const button = { small: true, grow: true, disabled: useFormState().isDirty };
  return (
    <Row wrap>
      <Button
        {...button}
        look="soft"
        label={t('bookings.complete')}
        onPress={() => stack.replace('VisitForm', { cardId, booking })}
      />
      <Button
        {...button}
        look="quiet"
        label={t('bookings.cancel')}
        onPress={() => attempt(() => cancel().then(stack.goBack))}
      />
    </Row>
  );
};

export default BookingShortcuts;
