import { useEffect } from 'react';
import { slotFor } from '../rules/forms/booking';
import type { Suggestion } from '../rules/habit';
import { tick } from '../store/clock';
import { onNotificationOpened } from '../store/reminders';
import { selectSuggestions } from '../store/selectors';
import type { NotificationTarget } from '../types/notifications';
import type { Routes } from '../types/routes';
import type { Day } from '../types/time';
import { quietly } from '../utils/promises';
import { useAppStore } from './store';
import { useEntryActions } from './useEntryActions';
import { useStack } from './useStack';

export const suggestedBooking = (
  suggestion: Suggestion,
  today: Day,
): Routes['BookingForm'] => ({
  cardId: suggestion.card.id,
  slot: slotFor(suggestion, today),
  source: 'suggestion',
});

/** Opens what a tapped notification is about, on top of whatever the user was doing. */
export const useNotificationTaps = () => {
  const { dispatch, getState } = useAppStore();
  const stack = useStack();
  const { openBooking } = useEntryActions();

  useEffect(() => {
    const open = async ({ kind, id }: NotificationTarget) => {
      // The app may have slept for days.
      await dispatch(tick());
      if (kind === 'booking') return openBooking(id);
      const state = getState();
      const suggestion =
        kind === 'suggestion' &&
        selectSuggestions(state).find(({ card }) => card.id === id);
      if (suggestion)
        stack.push(
          'BookingForm',
          suggestedBooking(suggestion, state.clock.today),
        );
      else if (state.cards[id]) stack.push('CardDetail', { cardId: id });
    };
    return dispatch(onNotificationOpened(target => quietly(open(target))));
  }, [dispatch, getState, stack, openBooking]);
};
