import { answerBooking } from './bookings';
import { unitsOf } from './cards';
import { statusOf } from './reminders';
import { standingOf } from './standing';
import { dayOf, instantAt, wallAt, type Now, type Wall } from './time';
import {
  get,
  of,
  put,
  refuseIf,
  type Card,
  type Data,
  type Day,
  type Visit,
} from './world';

export interface TypedVisit {
  cardId: string;
  wall: Wall;
  used: number;
  keptPhotos: string[];
  newPhotos: string[];
}

export interface Options {
  visitId?: string;
  bookingId?: string;
  confirmed: boolean;
  moveOpening: boolean;
}

/** A visit that was made in another zone is edited in that zone's time. */
const timeOf = (wall: Wall, before: Visit | undefined, now: Now) => {
  const was = before ?? { at: now.at, offset: now.zone(now.at) };
  const zone = now.zone(was.at) === was.offset ? now.zone : () => was.offset;
  const at = wallAt(was.at, zone) === wall ? was.at : instantAt(wall, zone);
  refuseIf(at > now.at && at !== was.at);
  return { at, offset: zone(at), day: dayOf(wallAt(at, zone)) };
};

const nearestBooking = (
  data: Data,
  card: Card,
  { at, day }: { at: number; day: Day },
  now: Now,
) =>
  of(card, data.bookings)
    .filter(each => !each.outcome && statusOf(data, each, now) !== 'completed')
    .filter(each => dayOf(wallAt(each.at, now.zone)) === day)
    .sort(
      (a, b) =>
        Math.abs(a.at - at) - Math.abs(b.at - at) || (a.id < b.id ? -1 : 1),
    )[0]?.id;

export const saveVisit = (
  data: Data,
  typed: TypedVisit,
  options: Options,
  now: Now,
  newId: string,
) => {
  const card = get(data.cards, typed.cardId);
  const isPeriod = card.kind === 'period';
  const before = options.visitId
    ? get(data.visits, options.visitId)
    : undefined;
  const time = timeOf(typed.wall, before, now);
  const used = isPeriod ? 1 : unitsOf(card, typed.used);
  refuseIf(card.kind === 'count' && used === 0);
  refuseIf(typed.keptPhotos.length + typed.newPhotos.length > 5);
  if (time.day < card.opened) {
    refuseIf(!options.moveOpening);
    card.opened = get(data.purchases, card.id).day = time.day;
  }

  const bookingId = before
    ? before.bookingId
    : (options.bookingId ?? nearestBooking(data, card, time, now) ?? null);
  if (bookingId && !before) answerBooking(data, bookingId, null, now);
  if (bookingId) get(data.bookings, bookingId).cardId = card.id;

  const balanceBefore = standingOf(data, card, time.day).balance;
  const photos = [
    ...typed.keptPhotos.filter(photo => before?.photos.includes(photo)),
    ...typed.newPhotos,
  ];
  put(data.visits, {
    ...time,
    id: before?.id ?? newId,
    cardId: card.id,
    used,
    bookingId,
    photos,
  });
  if (options.confirmed) return;

  const { balance, closure, lastDay, paused, termDays } = standingOf(
    data,
    card,
    time.day,
  );
  refuseIf(!isPeriod && balance < 0 && balance < balanceBefore);
  const notStarted =
    !termDays.includes(time.day) && termDays.some(day => day > time.day);
  refuseIf(
    before?.cardId !== card.id &&
      (closure || lastDay < now.today || paused || notStarted),
  );
};
