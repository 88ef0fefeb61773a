import { weakMapMemoize } from '@reduxjs/toolkit';
import { PACE_DAYS } from '../config/thresholds';
import type { Minor, Units } from '../types/records';
import type { Day } from '../types/time';
import type { CardTotals } from '../types/views';
import { addDays, daysBetween } from '../utils/days';
import { groupBy, sortBy } from '../utils/lists';
import { share, sumOf } from '../utils/math';
import { balanceOf, hasBalance, receivedBy } from './balance';
import { isActive } from './status';
import { expiryOf, unpausedDays } from './validity';
import { costOf, prepaidLeft } from './worth';

export interface Forecast {
  expiry: Day;
  /** The days after today on which the card can be used. */
  daysLeft: number;
  /** What will be left at the expiry, at the present pace. */
  left: Units;
  atRisk: Minor;
}

export const forecastOf = (card: CardTotals, today: Day): Forecast | null => {
  const expiry = expiryOf(card);
  if (!expiry || !hasBalance(card) || !isActive(card, today)) return null;
  const since = card.alreadyUsed?.day ?? card.openedAt;
  const paceDays = Math.min(PACE_DAYS.most, daysBetween(since, today));
  if (paceDays < PACE_DAYS.fewest) return null;

  const balance = balanceOf(card);
  const daysLeft = unpausedDays(card, {
    firstDay: addDays(today, 1),
    lastDay: expiry,
  });
  if (card.kind === 'count') {
    const expectedVisits = Math.floor((card.recentUse * daysLeft) / paceDays);
    const left = Math.max(0, balance - expectedVisits);
    return { expiry, daysLeft, left, atRisk: costOf(card, left) };
  }
  // Still multiplied by paceDays, so that each figure is rounded only once.
  const exact = Math.max(0, balance * paceDays - card.recentUse * daysLeft);
  return {
    expiry,
    daysLeft,
    left: share(exact, 1, paceDays),
    atRisk: share(card.paid, exact, receivedBy(card) * paceDays),
  };
};

/** The longest gap in days that uses every visit; 0 if one a day is too few. */
export const gapToUseAll = (card: CardTotals, { daysLeft }: Forecast) =>
  Math.floor(daysLeft / balanceOf(card));

export const weeklyToUseAll = (
  card: CardTotals,
  { daysLeft }: Forecast,
): Minor => share(balanceOf(card), 7, Math.max(daysLeft, 7));

// A change replaces only its own card, so the others are not worked out again.
const worthIfActive = weakMapMemoize((card: CardTotals, today: Day) =>
  isActive(card, today)
    ? {
        currency: card.currency,
        left: prepaidLeft(card, today),
        atRisk: forecastOf(card, today)?.atRisk ?? 0,
      }
    : [],
);

/** Money left and at risk on the active cards, for each currency. */
export const worthSummary = (cards: CardTotals[], today: Day) => {
  const active = cards.flatMap(card => worthIfActive(card, today));
  const totals = [...groupBy(active, card => card.currency)].map(
    ([currency, group]) => ({
      currency,
      left: sumOf(group, card => card.left),
      atRisk: sumOf(group, card => card.atRisk),
    }),
  );
  return sortBy(totals, total => total.currency);
};
