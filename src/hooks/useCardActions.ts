import type { Emblem } from '../config/icons';
import { t } from '../i18n';
import { hasBalance } from '../rules/balance';
import { namesOf } from '../rules/cardWording';
import { isActive } from '../rules/status';
import { pauseOn } from '../rules/validity';
import { archiveCard, deleteCard, unarchiveCard } from '../store/cards';
import { endPause } from '../store/pauses';
import { shareStatement } from '../store/statement';
import type { CardTotals } from '../types/views';
import { useAppDispatch, useToday } from './store';
import { showToast } from './toasts';
import { useDeletion } from './useDeletion';
import { useDialogs } from './useDialogs';
import { useFutureBookings } from './useFutureBookings';
import { useStack } from './useStack';

export interface CardAction extends Emblem {
  label: string;
  run(): unknown;
  /** False hides it. */
  when?: boolean;
}

const offered = (actions: CardAction[]) =>
  actions.filter(({ when }) => when !== false);

/** What can be done with a card: the usual things, and the rarer ones under More. */
export const useCardActions = (card: CardTotals) => {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const today = useToday();
  const { confirm } = useDialogs();
  const askToDelete = useDeletion();
  const askAboutBookings = useFutureBookings(card);
  const cardId = card.id;
  const pause = pauseOn(card, today);
  const isOpen = !card.closure;

  const archive = async () => {
    const cancelBookings = await askAboutBookings();
    if (cancelBookings === undefined) return;
    await dispatch(archiveCard(cardId, { cancelBookings }));
    const undo = () => dispatch(unarchiveCard(cardId));
    // Undo would not bring cancelled bookings back.
    showToast(t('detail.archived'), cancelBookings ? {} : { undo });
  };
  const unarchive = async () => {
    const question = {
      title: t('detail.reopen'),
      message: t('detail.reopenHint'),
      action: t('detail.unarchive'),
    };
    if (!isOpen && !(await confirm(question))) return;
    await dispatch(unarchiveCard(cardId));
    showToast(t('detail.unarchived'));
  };
  const remove = async () => {
    const message = t('detail.deleteCardHint', namesOf(card));
    if (await askToDelete(t('detail.deleteCard'), message, deleteCard(cardId)))
      stack.goBack();
  };
  const resume = async () => {
    if (pause) await dispatch(endPause(pause.id));
    showToast(t('detail.pauseEnded'));
  };
  const open =
    (form: 'VisitForm' | 'TopUpForm' | 'BookingForm' | 'PauseForm') => () =>
      stack.navigate(form, { cardId });
  const adjust = (reason: 'matched' | 'closed') => ({
    label: t(`adjustmentForm.${reason}.title`),
    run: () => stack.navigate('AdjustmentForm', { cardId, reason }),
  });

  // prettier-ignore
  return {
    usual: offered([
      { icon: 'check', label: t('detail.logVisit'), run: open('VisitForm'), when: isOpen },
      { icon: 'plus', label: t(hasBalance(card) ? 'detail.topUp' : 'detail.renew'), run: open('TopUpForm'), when: isOpen },
      { icon: 'calendar', label: t('detail.book'), run: open('BookingForm'), when: isOpen },
      { icon: 'edit-2', tone: 'quiet', label: t('detail.edit'), run: () => stack.navigate('CardForm', { editId: cardId }) },
      card.archivedAt
        ? { icon: 'inbox', tone: 'quiet', label: t('detail.unarchive'), run: unarchive }
        : { icon: 'archive', tone: 'quiet', label: t('detail.archive'), run: archive },
      { icon: 'trash-2', tone: 'bad', label: t('common.delete'), run: remove },
    ]),
    rare: offered([
      { icon: 'play', label: t('detail.endPause'), run: resume, when: isOpen && Boolean(pause) },
      { icon: 'pause', label: t('detail.pause'), run: open('PauseForm'), when: !card.archivedAt },
      { icon: 'sliders', ...adjust('matched'), when: isOpen && hasBalance(card) },
      { icon: 'share-2', label: t('detail.shareStatement'), run: () => dispatch(shareStatement(cardId)) },
      { icon: 'x-circle', tone: 'bad', ...adjust('closed'), when: isOpen },
    ]),
    buyAgain: isActive(card, today) ? null : () => stack.navigate('CardForm', { buyAgainId: cardId }),
  };
};
