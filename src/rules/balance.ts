import type { Units } from '../types/records';
import type { CardTotals } from '../types/views';

type Sums = Pick<CardTotals, 'added' | 'bonus' | 'used' | 'adjusted'>;

export const receivedBy = (card: Sums): Units => card.added + card.bonus;

/** By visits and adjustments together. */
export const spentFrom = (card: Sums): Units => card.used - card.adjusted;

export const balanceOf = (card: Sums): Units =>
  receivedBy(card) - spentFrom(card);

/** A closed card's balance stays at zero whatever changes. */
export const balanceAfter = (card: CardTotals, change: Units): Units =>
  card.closure ? 0 : balanceOf(card) + change;

/** A period card holds days, not a balance. */
export const hasBalance = (card: Pick<CardTotals, 'kind'>) =>
  card.kind !== 'period';
