import { MISSED_AFTER_MS, REMINDER_TIME } from '../config/thresholds';
import type { Booking } from '../types/records';
import type { Instant, Now } from '../types/time';
import type { BookingView } from '../types/views';
import { instantOf, MINUTE_MS } from '../utils/days';
import { sortBy } from '../utils/lists';
import type { Suggestion } from './habit';

export type BookingStatus = 'scheduled' | 'completed' | 'cancelled' | 'missed';

export const isMissed = (booking: Pick<Booking, 'scheduledAt'>, at: Instant) =>
  at >= booking.scheduledAt + MISSED_AFTER_MS;

export const bookingStatus = (
  booking: BookingView,
  at: Instant,
): BookingStatus => {
  if (booking.visitId) return 'completed';
  if (booking.outcome) return booking.outcome;
  return isMissed(booking, at) ? 'missed' : 'scheduled';
};

export const reminderTimeOf = ({
  scheduledAt,
  reminderOffsetMin,
}: Pick<Booking, 'scheduledAt' | 'reminderOffsetMin'>) =>
  reminderOffsetMin === null
    ? null
    : scheduledAt - reminderOffsetMin * MINUTE_MS;

/**
 * Bookings and suggestions by time. Bookings whose time has passed come first,
 * and a suggestion waits until the bookings before it have been loaded.
 */
export const agendaOf = (
  page: { rows: BookingView[]; hasMore: boolean },
  suggestions: Suggestion[],
  now: Now,
) => {
  const timeOf = (item: BookingView | Suggestion) =>
    'scheduledAt' in item
      ? item.scheduledAt
      : Math.max(now.at, instantOf(item.day, REMINDER_TIME, now.zone));
  const agenda = sortBy([...page.rows, ...suggestions], timeOf);
  const lastLoaded = page.hasMore && page.rows.at(-1);
  return lastLoaded ? agenda.slice(0, agenda.indexOf(lastLoaded) + 1) : agenda;
};
