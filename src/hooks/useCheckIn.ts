import { useState } from 'react';
import { t } from '../i18n';
import { namesOf } from '../rules/cardWording';
import { checkIn, deleteVisit } from '../store/visits';
import type { CardTotals } from '../types/views';
import { useAppDispatch } from './store';
import { showToast } from './toasts';
import { useAttempt } from './useAttempt';
import { useRemedies } from './useRemedies';
import { useStack } from './useStack';

/** A check-in is over before the second half of a double tap lands. */
const DOUBLE_TAP_MS = 400;

export const useCheckIn = (card: CardTotals) => {
  const dispatch = useAppDispatch();
  const stack = useStack();
  const attempt = useAttempt();
  const withRemedies = useRemedies();
  const [isResting, setResting] = useState(false);

  const logNow = async () => {
    const logged = await withRemedies(
      agreed => dispatch(checkIn(card.id, agreed)),
      t('visitForm.logAnyway'),
    );
    if (!logged) return;
    setResting(true);
    setTimeout(setResting, DOUBLE_TAP_MS, false);
    showToast(t('cards.checkedIn', namesOf(card)), {
      undo: () => dispatch(deleteVisit(logged.result)),
    });
  };

  return {
    disabled: isResting,
    onPress: () =>
      card.kind === 'value'
        ? stack.navigate('VisitForm', { cardId: card.id })
        : attempt(logNow),
  };
};
