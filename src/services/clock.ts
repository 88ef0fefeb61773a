import type { Instant, Zone } from '../types/time';

export interface Clock {
  now(): Instant;
  zone: Zone;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  zone: at => 0 - new Date(at).getTimezoneOffset(),
};
