import { useMemo } from 'react';
import {
  filterOf,
  groupedByCategory,
  searchCards,
  type CardFilter,
} from '../rules/cardList';
import { selectCards } from '../store/selectors';
import type { CardTotals } from '../types/views';
import { useAppSelector, useToday } from './store';

const PLACING = [
  'id',
  'pair',
  'category',
  'customCategory',
  'memberNumber',
] as const;

/** Headings and card ids. A change that moves no card leaves the list as it is. */
export const useCardList = (filter: CardFilter, search: string) => {
  const today = useToday();
  const staysPut = (before: CardTotals, after?: CardTotals) =>
    before === after ||
    (after !== undefined &&
      PLACING.every(key => before[key] === after[key]) &&
      filterOf(before, today) === filterOf(after, today));
  const cards = useAppSelector(
    state => ({ all: selectCards(state), today: state.clock.today }),
    (before, after) =>
      before.today === after.today &&
      before.all.length === after.all.length &&
      before.all.every((card, index) => staysPut(card, after.all[index])),
  );

  const items = useMemo(() => {
    const filtered = cards.all.filter(
      card => filterOf(card, cards.today) === filter,
    );
    return groupedByCategory(searchCards(filtered, search));
  }, [cards, filter, search]);
  return { items, hasCards: cards.all.length > 0 };
};
