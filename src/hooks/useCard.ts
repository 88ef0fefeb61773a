import { useRef } from 'react';
import { useAppSelector } from './store';

/** Keeps a deleted card as it last was, for the moment that its screen takes to close. */
export const useCard = (cardId: string) => {
  const card = useAppSelector(state => state.cards[cardId]);
  const lastSeen = useRef(card);
  lastSeen.current = card ?? lastSeen.current;
  if (!lastSeen.current) throw new Error(`There is no card ${cardId}`);
  return lastSeen.current;
};
