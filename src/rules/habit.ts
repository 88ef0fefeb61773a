import { LIMITS } from '../config/limits';
import { HABIT } from '../config/thresholds';
import type { Preferences } from '../types/settings';
import type { Day, Now, TimeOfDay } from '../types/time';
import type { CardTotals } from '../types/views';
import { addDays, daysBetween, timeAt } from '../utils/days';
import { groupBy, sortBy } from '../utils/lists';
import { median } from '../utils/math';
import { isUsable } from './status';
import { lastDayOf } from './validity';

export interface Suggestion {
  card: CardTotals;
  /** When to book: the due day less the lead time. */
  day: Day;
  /** The card that it will be on by that day, if the pair still has one to use. */
  cardOnDay: CardTotals | undefined;
  dueDay: Day;
  everyDays: number;
  lastVisitDay: Day;
  time: TimeOfDay;
  specialist: string | null;
}

type Moment = Pick<Now, 'at' | 'today'>;

/** The usual gap between a pair's last visits. Several on one day count as one. */
const habitOf = (pair: CardTotals[]) => {
  const days = [...new Set(pair.flatMap(card => card.recentDays))]
    .sort()
    .slice(-HABIT.lastVisits);
  const lastVisitDay = days.at(-1);
  if (!lastVisitDay || days.length < HABIT.fewestVisits) return null;
  const gaps = days.slice(1).map((day, n) => daysBetween(days[n] ?? day, day));
  return { lastVisitDay, everyDays: median(gaps) };
};

const NO_END = addDays(LIMITS.latestDay, 1);

const cardToUse = (pair: CardTotals[], day: Day) =>
  sortBy(
    pair.filter(card => isUsable(card, day)),
    card => (lastDayOf(card) ?? NO_END) + card.openedAt + card.id,
  )[0];

const suggestionFor = (
  pair: CardTotals[],
  leadDays: number,
  now: Moment,
): Suggestion | null => {
  if (pair.some(card => (card.bookedUntil ?? 0) > now.at)) return null;
  const habit = habitOf(pair);
  if (!habit) return null;
  if (pair.some(card => (card.dismissedAfter ?? '') >= habit.lastVisitDay))
    return null;

  const card = cardToUse(pair, now.today);
  const [visit] = sortBy(
    pair.flatMap(each => each.lastVisit ?? []),
    each => -each.visitedAt,
  );
  if (!card || !visit) return null;

  const dueDay = addDays(habit.lastVisitDay, habit.everyDays);
  const day = addDays(dueDay, -leadDays);
  return {
    ...habit,
    card,
    day,
    cardOnDay: day > now.today ? cardToUse(pair, day) : card,
    dueDay,
    time: timeAt(visit.visitedAt, visit.utcOffsetMin),
    specialist: visit.specialist,
  };
};

/** At most one for each store and service, on its card that ends soonest. */
export const suggestionsFor = (
  cards: CardTotals[],
  settings: Pick<Preferences, 'smartReminders' | 'leadDays'>,
  now: Moment,
): Suggestion[] => {
  if (!settings.smartReminders) return [];
  const pairs = [...groupBy(cards, card => card.pair).values()];
  return sortBy(
    pairs.flatMap(pair => suggestionFor(pair, settings.leadDays, now) ?? []),
    suggestion => suggestion.day + suggestion.card.pair,
  );
};
