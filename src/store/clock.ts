import type { Thunk } from '.';
import { readCardTotals } from '../database/cardTotals';
import { MINUTE_MS, nowOn } from '../utils/days';
import { syncReminders } from './reminders';
import { cardsLoaded } from './slices/cards';
import { clockMoved } from './slices/clock';

/** Reads every card as it stands now. */
export const loadCards =
  (): Thunk =>
  async (dispatch, _, { db, clock }) => {
    const [{ at, today }, cards] = await db.read(async sql => {
      const now = nowOn(clock);
      return [now, await readCardTotals(sql, now)] as const;
    });
    dispatch(clockMoved({ at, today }));
    dispatch(cardsLoaded(cards));
  };

const minuteOf = (at: number) => Math.floor(at / MINUTE_MS);

/** Keeps the time to the minute, and starts a new day afresh. */
export const tick =
  (): Thunk =>
  async (dispatch, getState, { clock }) => {
    const shown = getState().clock;
    const { at, today } = nowOn(clock);
    if (today !== shown.today) {
      await dispatch(loadCards());
      await dispatch(syncReminders());
    } else if (minuteOf(at) !== minuteOf(shown.at)) {
      dispatch(clockMoved({ at, today }));
    }
  };
