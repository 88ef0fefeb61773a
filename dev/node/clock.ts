import type { Clock } from '../../src/services/clock';
import type { Instant, Zone } from '../../src/types/time';

/** The zone with an IANA name, such as `America/New_York`. */
export const ianaZone = (timeZone: string): Zone => {
  if (timeZone === 'UTC') return () => 0;
  const { format } = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return at => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(format(at)) ?? [];
    const offset = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -offset : offset;
  };
};

/** Stands still until it is moved. It starts at noon UTC on 2 March 2027. */
export const createClockStandIn = () => {
  let now = Date.parse('2027-03-02T12:00Z');
  let zone = ianaZone('UTC');

  const service: Clock = { now: () => now, zone: at => zone(at) };

  const controls = {
    /** Takes an instant, or ISO 8601 text with an offset. */
    set: (time: Instant | string) => {
      now = new Date(time).getTime();
    },
    advance: (milliseconds: number) => {
      now += milliseconds;
    },
    setZone: (name: string) => {
      zone = ianaZone(name);
    },
  };

  return { service, controls };
};
