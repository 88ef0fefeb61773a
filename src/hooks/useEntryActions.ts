import { useMemo } from 'react';
import { t } from '../i18n';
import type { Thunk } from '../store';
import { deleteAdjustment } from '../store/adjustments';
import { findBooking, findTopUp, findVisit } from '../store/lookups';
import { deletePause } from '../store/pauses';
import type { Day } from '../types/time';
import type { Entry } from '../types/views';
import { useAppDispatch } from './store';
import { useFormat } from './surroundings';
import { useDeletion } from './useDeletion';
import { useStack } from './useStack';

/** Opens or deletes the records in a card's history. */
export const useEntryActions = () => {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const format = useFormat();
  const askToDelete = useDeletion();

  return useMemo(() => {
    const deleteEntry = (entry: string, day: Day, deletion: Thunk) => {
      const message = t('detail.deleteEntryHint', {
        entry,
        day: format.day(day),
      });
      return askToDelete(t('detail.deleteEntry'), message, deletion);
    };
    const openVisit = async (id: string) => {
      const visit = await dispatch(findVisit(id));
      if (visit) stack.navigate('VisitForm', { cardId: visit.cardId, visit });
    };
    const openBooking = async (id: string) => {
      const booking = await dispatch(findBooking(id));
      if (booking?.visitId) await openVisit(booking.visitId);
      else if (booking)
        stack.push('BookingForm', { cardId: booking.cardId, booking });
    };
    const openEntry = async ({ kind, id, cardId, day }: Entry) => {
      if (kind === 'visit') return openVisit(id);
      if (kind === 'opening')
        return stack.navigate('CardForm', { editId: cardId });
      if (kind === 'topUp') {
        const topUp = await dispatch(findTopUp(id));
        return topUp && stack.navigate('TopUpForm', { cardId, topUp });
      }
      const deletion =
        kind === 'pause' ? deletePause(id) : deleteAdjustment(id);
      await deleteEntry(t(`entries.${kind}`), day, deletion);
    };
    return { deleteEntry, openBooking, openEntry };
  }, [dispatch, stack, format, askToDelete]);
};
