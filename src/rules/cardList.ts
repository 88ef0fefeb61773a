import type { Day } from '../types/time';
import type { CardTotals } from '../types/views';
import { groupBy, sortBy } from '../utils/lists';
import {
  distinctNames,
  joinParts,
  searchKey,
  withoutAccents,
} from '../utils/text';
import { categoryKey, categoryName, type Categorised } from './categories';
import { cardStatus } from './status';

export const CARD_FILTERS = ['active', 'ended', 'archived'] as const;
export type CardFilter = (typeof CARD_FILTERS)[number];

export const filterOf = (card: CardTotals, today: Day): CardFilter => {
  const status = cardStatus(card, today);
  return status === 'usedUp' || status === 'expired' ? 'ended' : status;
};

/** The cards that have every word of the search somewhere in their names. */
export const searchCards = (cards: CardTotals[], search: string) => {
  const words = searchKey(search).split(' ').filter(Boolean);
  if (words.length === 0) return cards;
  return cards.filter(card => {
    const names = searchKey(
      joinParts(card.pair, categoryName(card), card.memberNumber),
    );
    return words.every(word => names.includes(word));
  });
};

export const byName = (cards: CardTotals[]) =>
  sortBy(
    cards,
    card => `${withoutAccents(card.pair)}\n${card.createdAt}${card.id}`,
  );

export interface CategoryHeading extends Categorised {
  key: string;
}

/** Each category's heading, followed by the ids of its cards. */
export const groupedByCategory = (cards: CardTotals[]) =>
  sortBy([...groupBy(byName(cards), categoryKey)], ([key]) =>
    withoutAccents(key),
  ).flatMap(([key, group]): (CategoryHeading | string)[] => {
    const { category, customCategory } = group[0];
    return [{ key, category, customCategory }, ...group.map(({ id }) => id)];
  });

export const newestFirst = (cards: CardTotals[]) =>
  sortBy(cards, card => -card.createdAt);

/** The names in use, each once, those of the newest cards first. */
export const namesInUse = (
  cards: CardTotals[],
  field: 'storeName' | 'serviceName' | 'customCategory',
) => distinctNames(newestFirst(cards).flatMap(card => card[field] ?? []));
