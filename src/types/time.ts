/** A calendar day with no zone, as YYYY-MM-DD. Days compare as text. */
export type Day = string;

/** A wall-clock time, as HH:mm. */
export type TimeOfDay = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Gives a zone's UTC offset at an instant, in minutes east. */
export type Zone = (at: Instant) => number;

/** The time as the rules take it. */
export interface Now {
  at: Instant;
  today: Day;
  zone: Zone;
}

/** A run of days that includes both ends. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}
