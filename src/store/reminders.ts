import type { Thunk } from '.';
import { readNextReminders } from '../database/bookings';
import {
  changesToPending,
  wantedNotifications,
} from '../rules/notificationPlan';
import type {
  NotificationTarget,
  ScheduledNotification,
} from '../types/notifications';
import { nowOn } from '../utils/days';
import { quietly } from '../utils/promises';
import { selectCards, selectFormat } from './selectors';
import { openSystemSettings, updateSettings } from './settings';
import { appChanged } from './slices/app';

const planReminders =
  (): Thunk<Promise<ScheduledNotification[]>> =>
  async (_, getState, { db, clock }) => {
    const now = nowOn(clock);
    const bookings = await db.read(sql => readNextReminders(sql, now.at));
    const state = getState();
    return wantedNotifications({
      cards: selectCards(state),
      bookings,
      settings: state.settings,
      now,
      format: selectFormat(state),
    });
  };

const askToNotify =
  (): Thunk<Promise<boolean>> =>
  async (dispatch, _, { notifier, outings }) => {
    const allowed = await outings.during(notifier.askPermission);
    await quietly(dispatch(updateSettings({ askedToNotify: true })));
    return allowed;
  };

/**
 * Brings the phone's pending notifications into line with the plan. Never
 * rejects: the next run makes up for a failure.
 */
export const syncReminders =
  ({ mayAsk = false } = {}): Thunk =>
  (dispatch, getState, { notifier, inTurn }) =>
    quietly(
      inTurn.reminders(async () => {
        const wanted = await dispatch(planReminders());
        const asks =
          mayAsk && wanted.length > 0 && !getState().settings.askedToNotify;
        const allowed =
          (await notifier.isAllowed()) ||
          (asks && (await dispatch(askToNotify())));
        if (allowed !== getState().app.notificationsAllowed) {
          dispatch(appChanged({ notificationsAllowed: allowed }));
        }

        const pending = await notifier.pending();
        const { cancel, schedule } = changesToPending(
          pending,
          allowed ? wanted : [],
        );
        // Cancelling first makes room. One whose time has just passed must not stop the rest.
        if (cancel.length > 0) await notifier.cancel(cancel);
        for (const notification of schedule)
          await quietly(notifier.schedule(notification));
      }),
    );

/** The system asks its question only once. After that, the switch is in its settings. */
export const manageNotifications = (): Thunk => async (dispatch, getState) => {
  const { settings, app } = getState();
  if (settings.askedToNotify || app.notificationsAllowed) {
    return dispatch(openSystemSettings());
  }
  await dispatch(askToNotify());
  await dispatch(syncReminders());
};

/** Returns the function that stops listening. */
export const onNotificationOpened =
  (listener: (target: NotificationTarget) => void): Thunk<() => void> =>
  (_, __, { notifier }) =>
    notifier.onOpened(listener);
