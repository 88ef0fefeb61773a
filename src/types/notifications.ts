import type { Instant } from './time';

/** What a tap on a notification opens: a booking, or else a card, by its id. */
export interface NotificationTarget {
  kind: 'booking' | 'suggestion' | 'expiry';
  id: string;
}

export interface ScheduledNotification {
  id: string;
  at: Instant;
  /** Plain text, as is the body. */
  title: string;
  body: string;
  target: NotificationTarget;
}
