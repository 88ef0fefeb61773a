import {
  deleteBooking,
  dismissSuggestion,
  saveBooking,
  setBookingOutcome,
} from '../../../src/store/bookings';
import type { BookingForm } from '../../../src/types/forms';
import { suggestions } from '../../store/readings';
import * as reference from '../reference/bookings';
import { suggestionsOf } from '../reference/reminders';
import { DAY, DAY_MINUTES, wallAt, wallText } from '../reference/time';
import { all, get, of, type Booking } from '../reference/world';
import { dayNear, type Makers, type Scene, type Step } from './step';

/** Mostly one that is near in time. */
export const anyBooking = ({ card, data, dice, now }: Scene) => {
  const bookings = card ? of(card, data.bookings) : [];
  return (
    dice.pick(bookings.filter(({ at }) => Math.abs(at - now.at) < 10 * DAY)) ??
    dice.pick(bookings)
  );
};

const bookingStep = (
  { app, dice, label, now }: Scene,
  cardId: string,
  before?: Booking,
): Step => {
  const anyWall =
    dayNear(dice, now.today, 3, 20) * DAY_MINUTES + 30 * dice.between(0, 47);
  const typed = {
    label,
    cardId,
    wall: before && dice.chance(40) ? wallAt(before.at, now.zone) : anyWall,
    remindMinutes: dice.oneOf(null, 1, 60, 60, DAY_MINUTES, 10 * DAY_MINUTES),
    weeks: dice.chance(85) ? 1 : dice.oneOf(2, 3, 4, 8, 52),
  };
  const form: BookingForm = {
    ...wallText(typed.wall),
    cardId,
    specialist: '',
    reminder: typed.remindMinutes ? 'custom' : 'none',
    reminderCount: `${typed.remindMinutes}`,
    reminderUnit: 'minutes',
    repeats: typed.weeks > 1,
    weeks: `${typed.weeks}`,
    note: label,
  };
  const bookingId = before?.id;
  return {
    input: { bookingId, typed },
    run: () => app.run(saveBooking(form, { bookingId })),
    apply: ({ data }, _, idOf) =>
      reference.saveBooking(data, typed, bookingId, now, idOf),
  };
};

export const BOOKING_STEPS: Makers = {
  book: [14, scene => scene.card && bookingStep(scene, scene.card.id)],
  editBooking: [
    12,
    scene => {
      const { data, dice } = scene;
      const booking = anyBooking(scene);
      return (
        booking &&
        bookingStep(
          scene,
          dice.oneOf(booking.cardId, dice.pick(all(data.cards))!.id),
          booking,
        )
      );
    },
  ],
  answerBooking: [
    10,
    scene => {
      const booking = anyBooking(scene);
      const outcome = scene.dice.oneOf(
        'cancelled',
        'cancelled',
        'missed',
        null,
      );
      return (
        booking && {
          input: [booking.id, outcome],
          run: () => scene.app.run(setBookingOutcome(booking.id, outcome)),
          apply: ({ data }, now) =>
            reference.answerBooking(data, booking.id, outcome, now),
        }
      );
    },
  ],
  deleteBooking: [
    4,
    scene => {
      const booking = anyBooking(scene);
      return (
        booking && {
          input: booking.id,
          run: () => scene.app.run(deleteBooking(booking.id)),
          apply: ({ data }) => reference.deleteBooking(data, booking.id),
        }
      );
    },
  ],
  dismissSuggestion: [
    6,
    ({ app, data, dice, now }) => {
      const chosen = dice.pick(suggestionsOf(data, now));
      const shown = suggestions(app).find(
        ({ card }) => card.id === chosen?.card.id,
      );
      return (
        chosen && {
          input: chosen.card.id,
          run: () => app.run(dismissSuggestion(shown!)),
          apply: world => {
            get(world.data.cards, chosen.card.id).dismissedAfter = chosen.last;
          },
        }
      );
    },
  ],
};
