import { useMemo } from 'react';
import { byName } from '../rules/cardList';
import { idleDays, isActive, isUnused } from '../rules/status';
import { selectCards } from '../store/selectors';
import { sortBy } from '../utils/lists';
import { useAppSelector, useToday } from './store';

/** The cards as Stats lists them: the longest unused first, and the active before the ended. */
export const useStatsCards = () => {
  const cards = useAppSelector(selectCards);
  const today = useToday();
  return useMemo(() => {
    const named = byName(cards);
    return {
      hasActivity: cards.some(card => card.paid > 0 || card.visitCount > 0),
      unused: sortBy(
        named.filter(card => isUnused(card, today)),
        card => -idleDays(card, today),
      ),
      all: sortBy(named, card => Number(!isActive(card, today))),
    };
  }, [cards, today]);
};
