import { useMemo } from 'react';
import { agendaOf } from '../rules/bookings';
import { selectSuggestions } from '../store/selectors';
import { useAppSelector } from './store';
import { useNow } from './surroundings';
import { useList } from './useList';

export const BOOKING_LISTS = ['upcoming', 'past'] as const;

/** A list of bookings. The upcoming ones have the suggestions among them. */
export const useAgenda = (name: (typeof BOOKING_LISTS)[number]) => {
  const now = useNow();
  const cards = useAppSelector(state => state.cards);
  const suggestions = useAppSelector(selectSuggestions);
  const { list, ...paging } = useList(name);
  const items = useMemo(() => {
    if (!list) return undefined;
    // A deleted card's bookings stay in the list until it has been read again.
    const rows = list.rows.filter(({ cardId }) => cardId in cards);
    return name === 'upcoming'
      ? agendaOf({ ...list, rows }, suggestions, now)
      : rows;
  }, [list, cards, name, suggestions, now]);
  return { items, now, ...paging };
};
