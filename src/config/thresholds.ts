export const HABIT = { fewestVisits: 3, lastVisits: 6 };

export const PACE_DAYS = { fewest: 14, most: 90 };

export const UNUSED_AFTER_DAYS = 60;

/** A monthly pass would be "ending soon" from its first day if it had the same notice. */
export const ENDING_SOON_DAYS = { count: 30, value: 30, period: 14 };

export const LOW_AT_VISITS = 2;

export const MISSED_AFTER_MS = 24 * 60 * 60 * 1000;

export const EXPIRY_ALERT_DAYS = [30, 7];

export const REMINDER_TIME = '10:00';

/** All that Android holds for one app. */
export const MOST_NOTIFICATIONS = 50;
