import { MISSED_AFTER_MS, MOST_NOTIFICATIONS } from '../config/thresholds';
import type { Booking, Units } from '../types/records';
import type { Sql } from '../types/sql';
import type { Instant } from '../types/time';
import type { BookingView, PageRange } from '../types/views';
import { MINUTE_MS } from '../utils/days';
import { updateRow } from './tables';

const VISIT_ID = '(SELECT id FROM visits WHERE bookingId = bookings.id)';

/** Neither completed nor answered in another way. */
export const UNANSWERED = `outcome IS NULL AND ${VISIT_ID} IS NULL`;

const SELECT_VIEWS = `SELECT *, ${VISIT_ID} AS visitId,
  EXISTS (SELECT 1 FROM adjustments WHERE bookingId = bookings.id) AS charged
  FROM bookings`;

const LISTS = {
  upcoming: `scheduledAt > ? AND ${UNANSWERED} ORDER BY scheduledAt, id`,
  past: `NOT (scheduledAt > ? AND ${UNANSWERED}) ORDER BY scheduledAt DESC, id DESC`,
};

export const readBookings = (
  sql: Sql,
  list: keyof typeof LISTS,
  at: Instant,
  { offset, limit }: PageRange,
) =>
  sql.all<BookingView>(
    `${SELECT_VIEWS} WHERE ${LISTS[list]} LIMIT ? OFFSET ?`,
    [at - MISSED_AFTER_MS, limit, offset],
  );

export const readBooking = async (sql: Sql, id: string) =>
  (await sql.all<BookingView>(`${SELECT_VIEWS} WHERE id = ?`, [id]))[0];

const REMINDER_AT = `scheduledAt - reminderOffsetMin * ${MINUTE_MS}`;

/** The bookings whose reminders come next, as many as could be scheduled. */
export const readNextReminders = (sql: Sql, at: Instant) =>
  sql.all<Booking>(
    `SELECT * FROM bookings WHERE scheduledAt > ? AND ${REMINDER_AT} > ? AND ${UNANSWERED}
      ORDER BY ${REMINDER_AT}, notificationId LIMIT ${MOST_NOTIFICATIONS}`,
    [at, at],
  );

/** The id of the card's unanswered booking in the span that is nearest to a time. */
export const readNearestBooking = async (
  sql: Sql,
  cardId: string,
  span: { from: Instant; until: Instant },
  at: Instant,
) => {
  const [nearest] = await sql.all<{ id: string }>(
    `SELECT id FROM bookings
      WHERE cardId = ? AND scheduledAt >= ? AND scheduledAt < ? AND ${UNANSWERED}
      ORDER BY abs(scheduledAt - ?), id LIMIT 1`,
    [cardId, span.from, span.until, at],
  );
  return nearest?.id ?? null;
};

export const cancelBookingsAfter = (sql: Sql, cardId: string, at: Instant) =>
  sql.run(
    `UPDATE bookings SET outcome = 'cancelled'
      WHERE cardId = ? AND scheduledAt > ? AND ${UNANSWERED}`,
    [cardId, at],
  );

/** What missing the booking has cost the card. */
export const readCharge = async (sql: Sql, id: string, cardId: string) => {
  const [charge] = await sql.all<{ units: Units }>(
    'SELECT -units AS units FROM adjustments WHERE bookingId = ? AND cardId = ?',
    [id, cardId],
  );
  return charge?.units ?? 0;
};

const reopen = (sql: Sql, id: string) =>
  updateRow(sql, 'bookings', id, { outcome: null });

/** Takes back a cancellation or a no-show, with any charge for it. */
export const clearOutcome = async (sql: Sql, id: string) => {
  await reopen(sql, id);
  await sql.run('DELETE FROM adjustments WHERE bookingId = ?', [id]);
};

/** Schedules a booking afresh. A charge for missing it before stays on its card. */
export const bookAgain = async (sql: Sql, id: string) => {
  await reopen(sql, id);
  await sql.run('UPDATE adjustments SET bookingId = NULL WHERE bookingId = ?', [
    id,
  ]);
};
