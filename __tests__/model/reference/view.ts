import { plainName, remindersOf, statusOf, suggestionsOf } from './reminders';
import { standingOf } from './standing';
import { dayText, type Now } from './time';
import { all, of, type Data, type Day, type World } from './world';

/** Stats for the days whose text starts with the prefix. */
const figuresOf = (
  data: Data,
  standings: ReturnType<typeof standingOf>[],
  prefix: string,
) => {
  const figures: Record<string, number> = {};
  const add = (day: Day, value: number, ...names: string[]) => {
    if (value === 0 || !dayText(day).startsWith(prefix)) return;
    for (const name of names) figures[name] = (figures[name] ?? 0) + value;
  };
  for (const { card, closure, loss } of standings) {
    const { currency } = card;
    const category = plainName(card.category);
    for (const { day } of of(card, data.visits))
      add(day, 1, 'visits', `visits ${category}`);
    for (const { day, paid } of of(card, data.purchases)) {
      add(
        day,
        paid,
        `${currency} paid`,
        `${currency} ${category}`,
        `${currency} ${dayText(day).slice(0, 7)}`,
      );
    }
    if (closure) add(closure.day, closure.refund, `${currency} refunded`);
    if (loss) add(loss.day, loss.amount, `${currency} lost`);
  }
  return Object.entries(figures).sort();
};

/** The soonest 50. Of those that tie with the last, any may be the ones kept. */
export const soonest = (reminders: ReturnType<typeof remindersOf>) =>
  reminders
    .slice(0, 50)
    .map(
      ({ at, ...about }) =>
        `${at} ${at === reminders[49]?.at ? '' : Object.values(about)}`,
    )
    .sort();

/** What the user should be able to see. */
export const expectedView = (
  { data, notifications }: World,
  now: Now,
  periods: string[],
) => {
  const standings = all(data.cards).map(card =>
    standingOf(data, card, now.today),
  );
  const allowed = notifications === 'allowed';
  const cards = standings.map(
    ({ card, balance, lastDay, status, unused, usage, prepaidLeft }) => {
      const visits = of(card, data.visits).map(
        ({ id, day, at, photos }) => `${id} ${dayText(day)} ${at} ${photos}`,
      );
      const view = {
        status,
        unused,
        usage,
        prepaidLeft,
        lastDay: lastDay === Infinity ? null : dayText(lastDay),
        balance:
          card.kind === 'period'
            ? null
            : {
                list: balance,
                chart: balance,
                history: balance,
                statement: balance,
              },
        visits: visits.sort(),
      };
      return [card.id, view] as const;
    },
  );
  return {
    cards: Object.fromEntries(cards),
    bookings: all(data.bookings)
      .map(booking => {
        const status = statusOf(data, booking, now);
        return [
          booking.id,
          booking.cardId,
          booking.at,
          status,
          status === 'scheduled' ? 'upcoming' : 'past',
        ].join(' ');
      })
      .sort(),
    suggestions: suggestionsOf(data, now)
      .map(({ card, day }) => `${card.id} ${dayText(day)}`)
      .sort(),
    stats: periods.map(prefix => figuresOf(data, standings, prefix)),
    settings: { ...data.settings },
    allowed,
    notifications: allowed ? soonest(remindersOf(data, now)) : [],
    photoFiles: all(data.visits)
      .flatMap(({ photos }) => photos)
      .sort(),
    temporaryFiles: [] as string[],
  };
};
