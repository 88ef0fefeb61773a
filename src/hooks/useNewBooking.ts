import { t } from '../i18n';
import { isUsable } from '../rules/status';
import { selectCards } from '../store/selectors';
import { sortBy } from '../utils/lists';
import { useAppStore } from './store';
import { useDialogs } from './useDialogs';
import { useStack } from './useStack';

/** Opens the booking form on the card last used, or offers to add a card if there is none. */
export const useNewBooking = () => {
  const { getState } = useAppStore();
  const stack = useStack();
  const { confirm } = useDialogs();
  return async () => {
    const state = getState();
    const cards = sortBy(
      selectCards(state).filter(({ archivedAt }) => !archivedAt),
      ({ lastVisit, createdAt }) => -(lastVisit?.visitedAt ?? createdAt),
    );
    const card =
      cards.find(each => isUsable(each, state.clock.today)) ?? cards[0];
    if (card) return stack.navigate('BookingForm', { cardId: card.id });
    const offer = {
      title: t('cards.empty.active'),
      message: t('bookings.needsCard'),
      action: t('cards.add'),
    };
    if (await confirm(offer)) stack.navigate('CardForm', {});
  };
};
