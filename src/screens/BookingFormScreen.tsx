import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import BookingBadges from '../components/bookings/BookingBadges';
import BookingShortcuts from '../components/bookings/BookingShortcuts';
import ScheduleFields from '../components/bookings/ScheduleFields';
import AppointmentFields from '../components/form/AppointmentFields';
import FormPage from '../components/form/FormPage';
import NoteField from '../components/form/NoteField';
import { useAppDispatch } from '../hooks/store';
import { useNow } from '../hooks/surroundings';
import { useCard } from '../hooks/useCard';
import { useDeletion } from '../hooks/useDeletion';
import { bookingFormOf, newBookingForm } from '../rules/forms/booking';
import { deleteBooking, saveBooking } from '../store/bookings';
import type { ScreenProps } from '../types/routes';

const BookingFormScreen = ({ route }: ScreenProps<'BookingForm'>) => {
  const { t } = useTranslation();
  const { cardId, booking, slot, note = '', source } = route.params;
  const dispatch = useAppDispatch();
  const firstCard = useCard(cardId);
  const now = useNow();
  const askToDelete = useDeletion();
  const form = useForm({
    defaultValues: booking
      ? bookingFormOf(firstCard, booking, now)
      : { ...newBookingForm(firstCard, now, slot), note },
  });
  const card = useCard(useWatch({ control: form.control, name: 'cardId' }));

  return (
    <FormPage
      title={t(booking ? 'bookings.edit' : 'bookings.new')}
      form={form}
      save={typed =>
        dispatch(saveBooking(typed, { bookingId: booking?.id, source }))
      }
      savedMessage={ids => t('bookings.saved', { count: ids.length })}
      onDelete={
        booking &&
        (() =>
          askToDelete(
            t('bookings.delete'),
            t('bookings.deleteHint'),
            deleteBooking(booking.id),
          ))
      }
    >
      {booking && <BookingBadges booking={booking} at={now.at} />}
      {booking && !booking.outcome && <BookingShortcuts booking={booking} />}
      <AppointmentFields card={card} />
      <ScheduleFields card={card} canRepeat={!booking} />
      <NoteField />
    </FormPage>
  );
};

export default BookingFormScreen;
