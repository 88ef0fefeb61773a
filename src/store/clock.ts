import type { Thunk } from '.';
import { readCardTotals } from '../database/cardTotals';
import { isMissed } from '../rules/bookings';
import { MINUTE_MS, nowOn } from '../utils/days';
import { syncReminders } from './reminders';
import { selectCards } from './selectors';
import { cardsLoaded } from './slices/cards';
import { clockMoved } from './slices/clock';

/** Reads every card as it stands now. */
export const loadCards =
  (): Thunk =>
  (dispatch, _, { db, clock }) =>
    db.read(async sql => {
      const now = nowOn(clock);
      const cards = await readCardTotals(sql, now);
      dispatch(clockMoved({ at: now.at, today: now.today }));
      dispatch(cardsLoaded(cards));
    });

const minuteOf = (at: number) => Math.floor(at / MINUTE_MS);

/** Keeps the time to the minute, and starts afresh on a new day or a missed booking. */
export const tick =
  (): Thunk =>
  async (dispatch, getState, { clock }) => {
    const shown = getState().clock;
    const { at, today } = nowOn(clock);
    const hasMissed = selectCards(getState()).some(
      ({ nextBooking }) => nextBooking && isMissed(nextBooking, at),
    );
    if (today !== shown.today || hasMissed) {
      await dispatch(loadCards());
      await dispatch(syncReminders());
    } else if (minuteOf(at) !== minuteOf(shown.at)) {
      dispatch(clockMoved({ at, today }));
    }
  };
