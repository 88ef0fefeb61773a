import { bookAgain, clearOutcome, readBooking } from '../database/bookings';
import { deleteRow, insertRows, updateRow } from '../database/tables';
import { t } from '../i18n';
import { readBookingForm } from '../rules/forms/booking';
import type { Suggestion } from '../rules/habit';
import type { BookingForm } from '../types/forms';
import type { Booking } from '../types/records';
import { newId } from '../utils/ids';
import { Refusal } from '../utils/refusal';
import { change, type Change } from './change';

/** Refuses a booking that has a visit: that is changed through the visit. */
export const uncompletedBooking = async ({ sql, row }: Change, id: string) => {
  if ((await readBooking(sql, id))?.visitId)
    throw new Refusal(t('invalid.alreadyCompleted'));
  return row('bookings', id);
};

/** Makes a booking or a weekly run of them, or edits the one named. Resolves to their ids. */
export const saveBooking = (
  form: BookingForm,
  {
    bookingId,
    source = 'user',
  }: { bookingId?: string; source?: Booking['source'] } = {},
) =>
  change(async tools => {
    const { sql, now, format } = tools;
    const { cardId } = form;
    const before = bookingId
      ? await uncompletedBooking(tools, bookingId)
      : undefined;
    const typed = before ? { ...form, repeats: false } : form;
    const { times, details } = readBookingForm(
      typed,
      tools.card(cardId),
      now,
      format,
      before,
    );

    const bookings = times.map((scheduledAt): Booking => {
      const kept = before ?? {
        id: newId(),
        outcome: null,
        source,
        createdAt: now.at,
      };
      const notificationId =
        details.reminderOffsetMin === null ? null : `booking-${kept.id}`;
      return { ...kept, ...details, cardId, scheduledAt, notificationId };
    });
    const [edited] = bookings;
    if (before && edited) {
      await updateRow(sql, 'bookings', before.id, edited);
      // Moving a cancelled or missed booking books it again.
      const moved =
        edited.scheduledAt !== before.scheduledAt || cardId !== before.cardId;
      if (moved) await bookAgain(sql, before.id);
    } else {
      await insertRows(sql, 'bookings', bookings);
    }
    return bookings.map(({ id }) => id);
  });

export const answerBooking = async (
  tools: Change,
  id: string,
  outcome: Booking['outcome'],
) => {
  const booking = await uncompletedBooking(tools, id);
  await clearOutcome(tools.sql, id);
  await updateRow(tools.sql, 'bookings', id, { outcome });
  return booking;
};

/** Cancels a booking or marks it missed. Null takes either back, with any charge. */
export const setBookingOutcome = (
  bookingId: string,
  outcome: Booking['outcome'],
) => change(tools => answerBooking(tools, bookingId, outcome));

/** Its visit or its charge stays in the card's history. */
export const deleteBooking = (bookingId: string) =>
  change(async ({ sql, row }) => {
    await deleteRow(sql, 'bookings', (await row('bookings', bookingId)).id);
  });

/** Hides a suggestion until its pair's next visit, or shows it again. */
export const dismissSuggestion = (
  { card: { id }, lastVisitDay }: Suggestion,
  dismissed = true,
) =>
  change(async ({ sql, card }) => {
    await updateRow(sql, 'cards', card(id).id, {
      dismissedAfter: dismissed ? lastVisitDay : null,
    });
  });
