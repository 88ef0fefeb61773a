import { deleteRow, insertRows, updateRow } from '../database/tables';
import { readAdjustmentForm } from '../rules/forms/adjustment';
import type { AdjustmentForm } from '../types/forms';
import { earlier, later, localTime } from '../utils/days';
import { newId } from '../utils/ids';
import { answerBooking } from './bookings';
import { archive, unarchive } from './cards';
import { change } from './change';

export type AdjustmentRequest =
  | { reason: 'matched'; cardId: string }
  | { reason: 'closed'; cardId: string; cancelBookings?: boolean }
  | { reason: 'noShow'; cardId: string; bookingId: string };

export const saveAdjustment = (
  form: AdjustmentForm,
  request: AdjustmentRequest,
) =>
  change(async tools => {
    const { sql, now, format } = tools;
    const card = tools.card(request.cardId);
    const adjustment = readAdjustmentForm(form, request.reason, card, format);
    if (request.reason === 'closed') {
      await archive(tools, card.id, request.cancelBookings ?? false);
    }
    const missed =
      request.reason === 'noShow'
        ? await answerBooking(tools, request.bookingId, 'missed')
        : null;
    // As with a visit, the booking belongs to the card that paid for it.
    if (missed)
      await updateRow(sql, 'bookings', missed.id, { cardId: card.id });
    const day = missed
      ? earlier(now.today, localTime(missed.scheduledAt, now.zone).day)
      : now.today;
    const id = newId();
    await insertRows(sql, 'adjustments', [
      {
        ...adjustment,
        id,
        cardId: card.id,
        day: later(day, card.openedAt),
        bookingId: missed?.id ?? null,
        createdAt: now.at,
      },
    ]);
    return id;
  });

/** Deleting the closing entry opens the card again. */
export const deleteAdjustment = (adjustmentId: string) =>
  change(async tools => {
    const { cardId, reason } = await tools.row('adjustments', adjustmentId);
    if (reason === 'closed') await unarchive(tools, cardId);
    else await deleteRow(tools.sql, 'adjustments', adjustmentId);
  });
