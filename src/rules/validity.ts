import type { Day, DayRange } from '../types/time';
import type { CardTotals, Term } from '../types/views';
import {
  addDays,
  earliest,
  includes,
  later,
  lengthOf,
  sharedDays,
} from '../utils/days';
import { sumOf } from '../utils/math';

type Dated = Pick<CardTotals, 'openedAt' | 'expiresAt' | 'terms' | 'pauses'>;

/** Each pause that begins by the last day moves that day by its length. */
const endAfterPauses = ({ firstDay, lastDay }: DayRange, pauses: DayRange[]) =>
  pauses.reduce((end, pause) => {
    const paused = { ...pause, firstDay: later(firstDay, pause.firstDay) };
    return pause.firstDay <= end ? addDays(end, lengthOf(paused)) : end;
  }, lastDay);

export const expiryOf = (card: Dated): Day | null =>
  card.expiresAt &&
  endAfterPauses(
    { firstDay: card.openedAt, lastDay: card.expiresAt },
    card.pauses.filter(pause => pause.movesExpiry),
  );

/** The terms as they run. Each keeps the days that were bought, so a pause pushes later ones. */
export const runningTerms = ({ terms, pauses }: Dated): Term[] => {
  if (pauses.length === 0) return terms;
  let nextFreeDay = '';
  return terms.map(term => {
    const firstDay = later(term.firstDay, nextFreeDay);
    const bought = { firstDay, lastDay: addDays(firstDay, lengthOf(term) - 1) };
    const lastDay = endAfterPauses(bought, pauses);
    nextFreeDay = addDays(lastDay, 1);
    return { ...term, firstDay, lastDay };
  });
};

export const termEndOf = (card: Dated): Day | null =>
  runningTerms(card).at(-1)?.lastDay ?? null;

/** With both an expiry and a term end, the earlier counts. */
export const lastDayOf = (card: Dated) =>
  earliest(expiryOf(card), termEndOf(card));

/** The start of the next term, if no term covers the day. */
export const waitingUntil = (card: Dated, day: Day): Day | null => {
  const next = runningTerms(card).find(term => term.lastDay >= day);
  return next && next.firstDay > day ? next.firstDay : null;
};

export const pauseOn = (card: Dated, day: Day) =>
  card.pauses.find(pause => includes(pause, day));

export const unpausedDays = (card: Dated, range: DayRange) =>
  lengthOf(range) - sumOf(card.pauses, pause => sharedDays(pause, range));
