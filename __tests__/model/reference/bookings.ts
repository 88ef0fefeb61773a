import { statusOf } from './reminders';
import {
  DAY_MINUTES,
  dayOf,
  instantAt,
  wallAt,
  type Now,
  type Wall,
} from './time';
import {
  all,
  get,
  put,
  refuseIf,
  type Booking,
  type Data,
  type IdOf,
} from './world';

export interface TypedBooking {
  label: string;
  cardId: string;
  wall: Wall;
  remindMinutes: number | null;
  weeks: number;
}

const uncompleted = (data: Data, id: string, now: Now) => {
  const booking = get(data.bookings, id);
  refuseIf(statusOf(data, booking, now) === 'completed');
  return booking;
};

const unlink = (data: Data, bookingId: string) => {
  for (const entry of [...all(data.visits), ...all(data.adjustments)]) {
    if (entry.bookingId === bookingId) entry.bookingId = null;
  }
};

export const saveBooking = (
  data: Data,
  typed: TypedBooking,
  bookingId: string | undefined,
  now: Now,
  idOf: IdOf,
) => {
  const { cardId, wall, remindMinutes } = typed;
  refuseIf(dayOf(wall) < get(data.cards, cardId).opened);
  if (bookingId) {
    const before = uncompleted(data, bookingId, now);
    const at =
      wallAt(before.at, now.zone) === wall
        ? before.at
        : instantAt(wall, now.zone);
    const moved = at !== before.at || cardId !== before.cardId;
    if (moved) unlink(data, bookingId);
    put(data.bookings, {
      id: bookingId,
      cardId,
      at,
      remindMinutes,
      outcome: moved ? null : before.outcome,
    });
    return;
  }
  for (let week = 0; week < typed.weeks; week++) {
    const at = instantAt(wall + week * 7 * DAY_MINUTES, now.zone);
    put(data.bookings, {
      id: idOf(typed.label, week),
      cardId,
      at,
      remindMinutes,
      outcome: null,
    });
  }
};

/** Any earlier answer is taken back, with its charge. */
export const answerBooking = (
  data: Data,
  id: string,
  outcome: Booking['outcome'],
  now: Now,
) => {
  const booking = uncompleted(data, id, now);
  booking.outcome = outcome;
  for (const charge of all(data.adjustments)) {
    if (charge.bookingId === id) data.adjustments.delete(charge.id);
  }
  return booking;
};

export const deleteBooking = (data: Data, id: string) => {
  refuseIf(!data.bookings.delete(id));
  unlink(data, id);
};
