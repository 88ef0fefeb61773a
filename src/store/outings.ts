import type { Clock } from '../services/clock';
import type { Instant } from '../types/time';
import { MINUTE_MS } from '../utils/days';

/** Android's share sheet and settings open a moment after their call has returned. */
const LATE_START_MS = 2000;

const LONGEST_OUTING_MS = 10 * MINUTE_MS;

/**
 * The camera, the share sheet and other system screens put the app in the
 * background. This tells such an outing from the user leaving.
 */
export const createOutings = (clock: Clock) => {
  let underWay = 0;
  let leavings = 0;
  let endedAt: Instant = 0;
  let left: { at: Instant; onOuting: boolean } | null = null;
  /** Not if the clock has been set back, since that hides how long it was. */
  const isWithin = (span: number, since: Instant) =>
    clock.now() >= since && clock.now() - since <= span;

  return {
    during: async <Result>(work: () => Promise<Result>) => {
      underWay++;
      const [startedAt, leavingsBefore] = [clock.now(), leavings];
      try {
        return await work();
      } finally {
        underWay--;
        const mayOpenYet =
          leavings === leavingsBefore && isWithin(LATE_START_MS, startedAt);
        endedAt = mayOpenYet ? clock.now() : 0;
      }
    },
    /** For a call whose screen has certainly come and gone. */
    expectNoMore: () => {
      endedAt = 0;
    },
    /** Notes that the app went to the background, and says whether on an outing. */
    leave: () => {
      leavings++;
      const onOuting = underWay > 0 || isWithin(LATE_START_MS, endedAt);
      left = { at: clock.now(), onOuting };
      return onOuting;
    },
    /** Notes that the app is in front, and says whether the user had left it. */
    comeBack: () => {
      const was = left;
      left = null;
      return (
        was !== null && !(was.onOuting && isWithin(LONGEST_OUTING_MS, was.at))
      );
    },
  };
};
