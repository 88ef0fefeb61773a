import type { Adjustment, Card, TopUp } from '../types/records';
import type { Now } from '../types/time';
import { later, localTime } from '../utils/days';
import { newId } from '../utils/ids';
import type { CardInput } from './forms/card';

/** What was used before the card came into the app, dated the day that it came. */
export const alreadyUsedRows = (
  card: Pick<Card, 'id' | 'openedAt' | 'createdAt'>,
  alreadyUsed: number,
  now: Now,
): Adjustment[] =>
  alreadyUsed === 0
    ? []
    : [
        {
          id: newId(),
          cardId: card.id,
          reason: 'alreadyUsed',
          day: later(card.openedAt, localTime(card.createdAt, now.zone).day),
          units: -alreadyUsed,
          refundAmount: 0,
          note: null,
          bookingId: null,
          createdAt: now.at,
        },
      ];

/** The rows that store a new card. Its first purchase is its opening top-up. */
export const newCardRows = (input: CardInput, now: Now) => {
  const card: Card = {
    ...input.card,
    id: newId(),
    dismissedAfter: null,
    archivedAt: null,
    createdAt: now.at,
    updatedAt: now.at,
  };
  const opening: TopUp = {
    ...input.opening,
    id: newId(),
    cardId: card.id,
    isOpening: 1,
    note: null,
    createdAt: now.at,
  };
  return {
    card,
    opening,
    adjustments: alreadyUsedRows(card, input.alreadyUsed, now),
  };
};
