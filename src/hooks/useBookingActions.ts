import { t } from '../i18n';
import { hasBalance } from '../rules/balance';
import { setBookingOutcome } from '../store/bookings';
import type { BookingView, CardTotals } from '../types/views';
import { useAppDispatch } from './store';
import { showToast } from './toasts';
import { useDialogs } from './useDialogs';
import { useStack } from './useStack';

export const useBookingActions = (booking: BookingView, card: CardTotals) => {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const { choose } = useDialogs();
  const { id: bookingId, cardId } = booking;

  const answer = async (outcome: BookingView['outcome'], message: string) => {
    await dispatch(setBookingOutcome(bookingId, outcome));
    showToast(message, {
      undo: () => dispatch(setBookingOutcome(bookingId, null)),
    });
  };
  const charge = () =>
    stack.navigate('AdjustmentForm', { reason: 'noShow', cardId, bookingId });
  const canBeCharged = hasBalance(card) && !card.closure && !booking.charged;

  const miss = async () => {
    const charged =
      canBeCharged &&
      (await choose({
        title: t('bookings.wasCharged'),
        message: t('bookings.wasChargedHint'),
        actions: [
          { label: t('bookings.notCharged'), value: false },
          { label: t('bookings.yesCharged'), value: true, look: 'soft' },
        ],
      }));
    if (charged) charge();
    if (charged === false) await answer('missed', t('bookings.markedMissed'));
  };

  return {
    complete: () => stack.navigate('VisitForm', { cardId, booking }),
    cancel: () => answer('cancelled', t('bookings.cancelled')),
    miss,
    charge: canBeCharged ? charge : null,
  };
};
