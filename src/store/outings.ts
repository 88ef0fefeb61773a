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
  let endedAt: Instant = 0;
  let left: { at: Instant; onOuting: boolean } | null = null;

  return {
    during: async <Result>(work: () => Promise<Result>) => {
      underWay++;
      const startedAt = clock.now();
      try {
        return await work();
      } finally {
        underWay--;
        const returnedAtOnce = clock.now() - startedAt < LATE_START_MS;
        endedAt = returnedAtOnce ? clock.now() : 0;
      }
    },
    /** For a call whose screen has certainly come and gone. */
    expectNoMore: () => {
      endedAt = 0;
    },
    /** Notes that the app went to the background, and says whether on an outing. */
    leave: () => {
      const at = clock.now();
      left = { at, onOuting: underWay > 0 || at - endedAt < LATE_START_MS };
      return left.onOuting;
    },
    /** Notes that the app is in front, and says whether the user had left it. */
    comeBack: () => {
      const was = left;
      left = null;
      return (
        was !== null &&
        (!was.onOuting || clock.now() - was.at > LONGEST_OUTING_MS)
      );
    },
  };
};
