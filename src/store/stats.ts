import type { Thunk } from '.';
import { readActivity } from '../database/activity';
import { periodOf, statsOf, type StatsSpan } from '../rules/stats';
import type { Day } from '../types/time';
import { statsLoaded } from './slices/stats';

/** For the month or the year around a day, or for all time. */
export const loadStats =
  (span: StatsSpan, day: Day): Thunk =>
  async (dispatch, getState, { db }) => {
    const period = periodOf(span, day);
    const activity = await db.read(sql => readActivity(sql, period));
    const { cards, clock } = getState();
    dispatch(
      statsLoaded({
        span,
        period,
        ...statsOf(cards, activity, period, clock.today),
      }),
    );
  };
