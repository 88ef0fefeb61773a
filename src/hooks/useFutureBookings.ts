import { t } from '../i18n';
import type { CardTotals } from '../types/views';
import { useAppStore } from './store';
import { useDialogs } from './useDialogs';

/** Before a card is put away: whether to cancel its bookings, or undefined to stop. */
export const useFutureBookings = (card: CardTotals) => {
  const { choose } = useDialogs();
  const store = useAppStore();
  return async () =>
    (card.bookedUntil ?? 0) > store.getState().clock.at &&
    choose({
      title: t('detail.futureBookings'),
      message: t('detail.futureBookingsHint'),
      actions: [
        { label: t('detail.cancelBookings'), value: true },
        { label: t('detail.keepBookings'), value: false, look: 'soft' },
      ],
    });
};
