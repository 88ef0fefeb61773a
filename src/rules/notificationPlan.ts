import {
  EXPIRY_ALERT_DAYS,
  MOST_NOTIFICATIONS,
  REMINDER_TIME,
} from '../config/thresholds';
import { t } from '../i18n';
import type { Format } from '../i18n/format';
import type { ScheduledNotification } from '../types/notifications';
import type { Booking } from '../types/records';
import type { Preferences } from '../types/settings';
import type { Now } from '../types/time';
import type { CardTotals } from '../types/views';
import { addDays, instantOf, localTime } from '../utils/days';
import { sortBy } from '../utils/lists';
import { joinParts } from '../utils/text';
import { hasBalance } from './balance';
import { reminderTimeOf } from './bookings';
import { balanceText, namesOf } from './cardWording';
import { suggestionsFor } from './habit';
import { isActive } from './status';
import { lastDayOf } from './validity';

export interface PlanInput {
  cards: CardTotals[];
  /** Those that are still scheduled. */
  bookings: Booking[];
  settings: Pick<Preferences, 'smartReminders' | 'leadDays' | 'expiryAlerts'>;
  now: Now;
  format: Format;
}

/** Only the few that get scheduled are put into words. */
interface Candidate extends Pick<
  ScheduledNotification,
  'id' | 'at' | 'target'
> {
  words(): Pick<ScheduledNotification, 'title' | 'body'>;
}

const bookingReminders = ({ cards, bookings, now, format }: PlanInput) => {
  const cardsById = new Map(cards.map(card => [card.id, card]));
  return bookings.flatMap<Candidate>(booking => {
    const at = reminderTimeOf(booking);
    const card = cardsById.get(booking.cardId);
    if (at === null || !card || !booking.notificationId) return [];
    return {
      id: booking.notificationId,
      at,
      target: { kind: 'booking', id: booking.id },
      words: () => ({
        title: t('notifications.booking', namesOf(card)),
        body: joinParts(
          format.dayAndTime(localTime(booking.scheduledAt, now.zone)),
          booking.specialist,
        ),
      }),
    };
  });
};

const smartReminders = ({ cards, settings, now }: PlanInput) =>
  suggestionsFor(cards, settings, now).flatMap<Candidate>(suggestion => {
    const { cardOnDay: card, day, everyDays } = suggestion;
    if (!card || day < now.today) return [];
    return {
      id: `suggestion-${card.id}`,
      at: instantOf(day, REMINDER_TIME, now.zone),
      target: { kind: 'suggestion', id: card.id },
      words: () => ({
        title: t('notifications.suggestion', namesOf(card)),
        body: t('bookings.habit', { count: everyDays }),
      }),
    };
  });

const expiryAlerts = ({ cards, settings, now, format }: PlanInput) =>
  cards.flatMap(card => {
    const end = settings.expiryAlerts && lastDayOf(card);
    if (!end || !isActive(card, now.today)) return [];
    return EXPIRY_ALERT_DAYS.map<Candidate>(count => ({
      id: `expiry-${count}-${card.id}`,
      at: instantOf(addDays(end, -count), REMINDER_TIME, now.zone),
      target: { kind: 'expiry', id: card.id },
      words: () => ({
        title: t('notifications.expiry', { ...namesOf(card), count }),
        body: joinParts(
          hasBalance(card)
            ? balanceText(card, format)
            : t('card.daysLeft', { count }),
          t('card.goodThrough', { day: format.day(end) }),
        ),
      }),
    }));
  });

/** The notifications that should be pending: the soonest, and none in the past. */
export const wantedNotifications = (
  input: PlanInput,
): ScheduledNotification[] => {
  const toCome = [bookingReminders, smartReminders, expiryAlerts]
    .flatMap(candidatesOf => candidatesOf(input))
    .filter(({ at }) => at > input.now.at);
  // The id settles ties, so that the same data always gives the same plan.
  return sortBy(toCome, ({ at, id }) => `${at} ${id}`)
    .slice(0, MOST_NOTIFICATIONS)
    .map(({ words, ...notification }) => ({ ...notification, ...words() }));
};

const fingerprint = ({ id, at, title, body }: ScheduledNotification) =>
  [id, at, title, body].join('\n');

/** The fewest calls that turn the pending list into the wanted one. */
export const changesToPending = (
  pending: ScheduledNotification[],
  wanted: ScheduledNotification[],
) => {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const inPlace = new Set(pending.map(fingerprint));
  return {
    cancel: pending.map(({ id }) => id).filter(id => !wantedIds.has(id)),
    schedule: wanted.filter(each => !inPlace.has(fingerprint(each))),
  };
};
