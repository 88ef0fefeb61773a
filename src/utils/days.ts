import type {
  Day,
  DayRange,
  Instant,
  Now,
  TimeOfDay,
  Zone,
} from '../types/time';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const wallClock = (at: Instant, utcOffsetMin: number) =>
  new Date(at + utcOffsetMin * MINUTE_MS).toISOString();

export const dayAt = (at: Instant, utcOffsetMin: number): Day =>
  wallClock(at, utcOffsetMin).slice(0, 10);

export const timeAt = (at: Instant, utcOffsetMin: number): TimeOfDay =>
  wallClock(at, utcOffsetMin).slice(11, 16);

export const localTime = (at: Instant, zone: Zone) => {
  const offset = zone(at);
  return { day: dayAt(at, offset), time: timeAt(at, offset) };
};

export const nowOn = (clock: { now(): Instant; zone: Zone }): Now => {
  const at = clock.now();
  return { at, today: dayAt(at, clock.zone(at)), zone: clock.zone };
};

/** A time that a clock change skips moves forward; one that it repeats is the first. */
export const instantOf = (day: Day, time: TimeOfDay, zone: Zone): Instant => {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const offsetBefore = zone(wall - DAY_MS);
  const offset = [offsetBefore, zone(wall + DAY_MS)].find(
    each => zone(wall - each * MINUTE_MS) === each,
  );
  return wall - (offset ?? offsetBefore) * MINUTE_MS;
};

export const isDay = (text: string) => {
  const at = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(at) && dayAt(at, 0) === text;
};

export const addDays = (day: Day, days: number): Day =>
  dayAt(Date.parse(day) + days * DAY_MS, 0);

export const daysBetween = (from: Day, to: Day) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const earlier = (a: Day, b: Day) => (a < b ? a : b);

export const later = (a: Day, b: Day) => (a > b ? a : b);

/** The earliest of the days that are set. */
export const earliest = (...days: (Day | null | undefined)[]): Day | null =>
  days.filter(Boolean).sort()[0] ?? null;

export const lengthOf = ({ firstDay, lastDay }: DayRange) =>
  Math.max(0, daysBetween(firstDay, lastDay) + 1);

export const includes = ({ firstDay, lastDay }: DayRange, day: Day) =>
  firstDay <= day && day <= lastDay;

export const sharedDays = (a: DayRange, b: DayRange) =>
  lengthOf({
    firstDay: later(a.firstDay, b.firstDay),
    lastDay: earlier(a.lastDay, b.lastDay),
  });
