import { pairOf } from '../database/cardTotals';
import { alreadyUsedRows, newCardRows } from '../rules/newCard';
import type { Adjustment, TopUp } from '../types/records';
import type { Now } from '../types/time';
import type { CardTotals } from '../types/views';
import { addDays, later, lengthOf } from '../utils/days';
import { newId } from '../utils/ids';
import { share } from '../utils/math';
import type { SheetCard } from './row';
import { purchasesFor, unitCap } from './totals';

const chargesFor = ({ card, alreadyUsed }: SheetCard) =>
  Math.ceil(alreadyUsed / unitCap(card));

/** How many rows `cardRows` makes. */
export const rowCountOf = (each: SheetCard) =>
  1 + purchasesFor(each.card, each.opening) + chargesFor(each);

/** Equal purchases that add up to the whole, with its term shared out among them. */
const split = (whole: TopUp, count: number) =>
  Array.from({ length: count }, (_, index): TopUp => {
    const before = (total: number) => share(total, index, count);
    const through = (total: number) => share(total, index + 1, count);
    const part = (total: number) => through(total) - before(total);
    const { termStart: firstDay, termEnd: lastDay } = whole;
    const days = firstDay && lastDay ? lengthOf({ firstDay, lastDay }) : 0;
    return {
      ...whole,
      id: newId(),
      isOpening: index === 0 ? 1 : 0,
      paidAmount: part(whole.paidAmount),
      addedUnits: part(whole.addedUnits),
      bonusUnits: part(whole.bonusUnits),
      termStart: firstDay && addDays(firstDay, before(days)),
      termEnd: firstDay && addDays(firstDay, through(days) - 1),
    };
  });

/** The rows that store a card. No entry is larger than its form could edit. */
export const cardRows = (each: SheetCard, now: Now) => {
  const { card, opening } = newCardRows({ ...each, alreadyUsed: 0 }, now);
  if (each.archived) card.archivedAt = now.at;
  const purchases = purchasesFor(card, opening);
  const cap = unitCap(card);
  const adjustments = Array.from({ length: chargesFor(each) }, (_, index) =>
    alreadyUsedRows(card, Math.min(cap, each.alreadyUsed - index * cap), now),
  )
    .flat()
    .map((row, index): Adjustment =>
      index ? { ...row, reason: 'matched' } : row,
    );
  return {
    card,
    topUps: purchases > 1 ? split(opening, purchases) : [opening],
    adjustments,
  };
};

/** The card as the app would show it once stored. */
export const asStored = (
  each: SheetCard,
  now: Pick<Now, 'at' | 'today'>,
): CardTotals => {
  const { card, opening, alreadyUsed } = each;
  const { paidAmount: paid, termStart: firstDay, termEnd: lastDay } = opening;
  const id = String(each.line);
  return {
    ...card,
    id,
    pair: pairOf(card),
    dismissedAfter: null,
    archivedAt: each.archived ? now.at : null,
    createdAt: now.at,
    updatedAt: now.at,
    paid,
    added: opening.addedUnits,
    bonus: opening.bonusUnits,
    used: 0,
    adjusted: 0 - alreadyUsed,
    visitCount: 0,
    hasHistory: 0,
    opening: { ...opening, id },
    alreadyUsed: alreadyUsed
      ? { day: later(card.openedAt, now.today), units: alreadyUsed }
      : null,
    closure: null,
    terms:
      firstDay && lastDay
        ? [{ topUpId: id, firstDay, lastDay, price: paid }]
        : [],
    pauses: [],
    lastVisit: null,
    recentDays: [],
    recentCharges: [],
    recentUse: 0,
    nextBooking: null,
    bookedUntil: null,
  };
};
