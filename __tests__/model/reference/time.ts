import type { Day, Span } from './world';

export const MINUTE = 60_000;
export const DAY_MINUTES = 1440;
export const DAY = DAY_MINUTES * MINUTE;

/** Gives minutes east of UTC. */
type Zone = (at: number) => number;

/** What a wall clock shows, in minutes since 1970. */
export type Wall = number;

export const wallAt = (at: number, zone: Zone): Wall =>
  Math.floor(at / MINUTE) + zone(at);

export const dayOf = (wall: Wall): Day => Math.floor(wall / DAY_MINUTES);

/** The first instant to show that time, or for a skipped one the instant that would have. */
export const instantAt = (wall: Wall, zone: Zone) => {
  const guesses = [-DAY, DAY].map(
    shift => (wall - zone(wall * MINUTE + shift)) * MINUTE,
  );
  return guesses.find(at => wallAt(at, zone) === wall) ?? guesses[0]!;
};

export const nowAt = (at: number, zone: Zone) => {
  const wall = wallAt(at, zone);
  return { at, zone, wall, today: dayOf(wall) };
};

export type Now = ReturnType<typeof nowAt>;

export const dayText = (day: Day | null) =>
  day === null ? '' : new Date(day * DAY).toISOString().slice(0, 10);

export const wallText = (wall: Wall) => ({
  day: dayText(dayOf(wall)),
  time: new Date(wall * MINUTE).toISOString().slice(11, 16),
});

export const covers = (spans: Span[], day: Day) =>
  spans.some(({ from, to }) => from <= day && day <= to);

export const overlap = (a: Span, b: Span) => a.from <= b.to && b.from <= a.to;
