import type { Day } from '../types/time';
import type { CardTotals } from '../types/views';
import { earlier, earliest, lengthOf } from '../utils/days';
import { clamp, share, sumOf } from '../utils/math';
import { balanceOf, hasBalance, receivedBy, spentFrom } from './balance';
import { expiryOf, runningTerms, unpausedDays } from './validity';

export type Usage = { percent: number } | { perWeek: number } | null;

/** Days that a term has covered: today included, pauses left out. */
const elapsedDays = (card: CardTotals, today: Day) => {
  const until = earliest(expiryOf(card), card.closure?.day, today) ?? today;
  return sumOf(runningTerms(card), term =>
    unpausedDays(card, { ...term, lastDay: earlier(term.lastDay, until) }),
  );
};

export const usageOf = (card: CardTotals, today: Day): Usage => {
  const spent = Math.max(0, spentFrom(card));
  if (card.kind === 'period') {
    const days = elapsedDays(card, today);
    // Less than a week counts as one.
    const tenths = share(spent, 70, Math.max(days, 7));
    return days === 0 ? null : { perWeek: tenths / 10 };
  }
  const total =
    card.kind === 'value' ? card.paid + card.bonus : receivedBy(card);
  return total === 0
    ? null
    : { percent: Math.min(100, share(100, spent, total)) };
};

/** From 0 to 1: how much of the balance, or of a period card's days, is gone. */
export const shareGone = (card: CardTotals, today: Day) => {
  const gone = hasBalance(card)
    ? 1 - balanceOf(card) / receivedBy(card)
    : elapsedDays(card, today) / sumOf(card.terms, lengthOf);
  return clamp(gone || 0, 0, 1);
};
