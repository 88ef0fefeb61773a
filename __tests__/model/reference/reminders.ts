import { standingOf } from './standing';
import {
  DAY,
  DAY_MINUTES,
  instantAt,
  MINUTE,
  wallAt,
  wallText,
  type Now,
} from './time';
import { all, of, type Booking, type Card, type Data, type Day } from './world';

export const plainName = (name: string) =>
  name.toLowerCase().split(' ').filter(Boolean).join(' ');

export const statusOf = (data: Data, booking: Booking, now: Now) => {
  if (all(data.visits).some(visit => visit.bookingId === booking.id))
    return 'completed';
  return (
    booking.outcome ?? (now.at - booking.at >= DAY ? 'missed' : 'scheduled')
  );
};

const scheduledOf = (data: Data, card: Card, now: Now) =>
  of(card, data.bookings).filter(
    booking => statusOf(data, booking, now) === 'scheduled',
  );

const cardToUse = (data: Data, pair: Card[], day: Day) =>
  pair
    .map(card => standingOf(data, card, day))
    .filter(({ usable }) => usable)
    .sort(
      (a, b) =>
        a.lastDay - b.lastDay ||
        a.card.opened - b.card.opened ||
        (a.card.id < b.card.id ? -1 : 1),
    )[0]?.card;

export const suggestionsOf = (data: Data, now: Now) => {
  const stores = new Set(all(data.cards).map(card => plainName(card.store)));
  return [...stores].flatMap(store => {
    const pair = all(data.cards).filter(
      card => plainName(card.store) === store,
    );
    const visitDays = pair
      .flatMap(card => of(card, data.visits))
      .map(visit => visit.day);
    const days = [...new Set(visitDays)].sort((a, b) => b - a).slice(0, 6);
    const card = days.length >= 3 && cardToUse(data, pair, now.today);
    const last = days[0]!;
    const isHeldBack = (each: Card) =>
      each.dismissedAfter >= last ||
      scheduledOf(data, each, now).some(({ at }) => at > now.at);
    if (!card || !data.settings.smartReminders || pair.some(isHeldBack))
      return [];

    let gaps = days
      .slice(1)
      .map((day, n) => days[n]! - day)
      .sort((a, b) => a - b);
    while (gaps.length > 2) gaps = gaps.slice(1, -1);
    const median = Math.ceil((gaps[0]! + gaps.at(-1)!) / 2);
    return { card, pair, last, day: last + median - data.settings.leadDays };
  });
};

/** The soonest first. `says` holds the digits that the text must give. */
export const remindersOf = (data: Data, now: Now) => {
  const wanted: { at: number; opens: string; store: string; says: string }[] =
    [];
  const want = (at: number, opens: string, card: Card, says: unknown = '') => {
    if (at > now.at)
      wanted.push({
        at,
        opens,
        store: plainName(card.store),
        says: String(says),
      });
  };
  const tenOn = (day: Day) => instantAt(day * DAY_MINUTES + 600, now.zone);

  for (const card of all(data.cards)) {
    for (const { id, at, remindMinutes } of scheduledOf(data, card, now)) {
      if (remindMinutes)
        want(
          at - remindMinutes * MINUTE,
          `booking ${id}`,
          card,
          wallText(wallAt(at, now.zone)).time,
        );
    }
    const { status, lastDay, balance } = standingOf(data, card, now.today);
    if (
      !data.settings.expiryAlerts ||
      status !== 'active' ||
      lastDay === Infinity
    )
      continue;
    for (const days of [30, 7]) {
      want(
        tenOn(lastDay - days),
        `expiry ${card.id}`,
        card,
        card.kind === 'period' ? days : balance,
      );
    }
  }
  for (const { pair, day } of suggestionsOf(data, now)) {
    const card = cardToUse(data, pair, day);
    if (card) want(tenOn(day), `suggestion ${card.id}`, card);
  }
  return wanted.sort((a, b) => a.at - b.at);
};
