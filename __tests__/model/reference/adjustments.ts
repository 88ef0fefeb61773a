import { answerBooking } from './bookings';
import { moneyOf, unitsOf } from './cards';
import { statusOf } from './reminders';
import { standingOf } from './standing';
import { dayOf, wallAt, type Now } from './time';
import { get, of, put, refuseIf, type Data } from './world';

export const archive = (
  data: Data,
  cardId: string,
  cancelBookings: boolean,
  now: Now,
) => {
  const card = get(data.cards, cardId);
  card.archived = true;
  for (const booking of of(card, data.bookings)) {
    const toCome =
      booking.at > now.at && statusOf(data, booking, now) === 'scheduled';
    if (toCome && cancelBookings) booking.outcome = 'cancelled';
  }
};

export const unarchive = (data: Data, cardId: string) => {
  const card = get(data.cards, cardId);
  card.archived = false;
  data.adjustments.delete(standingOf(data, card, 0).closure?.id ?? '');
};

export type Request = { cardId: string } & (
  | { reason: 'matched' }
  | { reason: 'closed'; cancelBookings: boolean }
  | { reason: 'noShow'; bookingId: string }
);

export const adjust = (
  data: Data,
  request: Request,
  figure: number,
  now: Now,
  id: string,
) => {
  const { cardId, reason } = request;
  const card = get(data.cards, cardId);
  const { balance, closure, paid } = standingOf(data, card, now.today);
  const entry = {
    day: now.today,
    units: 0,
    refund: 0,
    bookingId: null as string | null,
  };
  if (reason === 'closed') {
    entry.refund = moneyOf(card, figure);
    archive(data, cardId, request.cancelBookings, now);
  } else if (reason === 'matched') {
    entry.units = unitsOf(card, figure) - balance;
  } else {
    const booking = answerBooking(data, request.bookingId, 'missed', now);
    booking.cardId = cardId;
    entry.units = -unitsOf(card, figure);
    entry.bookingId = booking.id;
    entry.day = Math.min(now.today, dayOf(wallAt(booking.at, now.zone)));
  }
  refuseIf(closure || entry.refund > paid);
  refuseIf(
    reason !== 'closed' && (entry.units === 0 || card.kind === 'period'),
  );
  put(data.adjustments, {
    ...entry,
    id,
    cardId,
    reason,
    day: Math.max(entry.day, card.opened),
  });
};

export const deleteAdjustment = (data: Data, id: string) => {
  const { cardId, reason } = get(data.adjustments, id);
  if (reason === 'closed') unarchive(data, cardId);
  data.adjustments.delete(id);
};
