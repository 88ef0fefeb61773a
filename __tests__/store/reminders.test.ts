import { archiveCard } from '../../src/store/cards';
import { tick } from '../../src/store/clock';
import { setPreferences } from '../../src/store/preferences';
import { manageNotifications } from '../../src/store/reminders';
import { checkIn } from '../../src/store/visits';
import { startApp } from '../support/app';
import { addCard, book, logVisit } from '../support/builders';
import { addHabitCard, editCard } from './actions';
import {
  notifications,
  notificationTimes,
  shown,
  watchCalls,
} from './readings';

/** One smart reminder, two expiry alerts and one booking reminder. */
const startWithReminders = async () => {
  const app = await startApp();
  const id = await addHabitCard(app, { expiresAt: '2027-06-30' });
  await book(app, await addCard(app, { storeName: 'Peak' }));
  expect(notifications(app)).toHaveLength(4);
  return { app, id };
};

describe('the permission', () => {
  test('is asked for when a reminder is first wanted, and only once', async () => {
    const app = await startApp();
    const { state } = app.device.controls.notifier;
    state.set({ denied: true });
    const id = await addCard(app);
    await logVisit(app, id);
    await book(app, id, { reminder: 'none' });
    await app.restart();
    expect(state.get().asked).toBe(false);
    await book(app, id);
    expect(state.get().asked).toBe(true);

    await app.restart();
    const calls = watchCalls(app);
    await book(app, id);
    expect(calls).not.toContain('notifier.askPermission');
  });

  test('is never asked for at launch', async () => {
    const { app } = await startWithReminders();
    const { notifier, phone } = app.device.controls;
    notifier.state.set({ asked: false });
    phone.set({ settingsJson: null });
    await app.restart();
    await app.comeBack();
    expect(notifier.state.get().asked).toBe(false);
  });

  test('once granted in the system settings, brings the reminders without further action', async () => {
    const app = await startApp();
    const { notifier, phone } = app.device.controls;
    notifier.state.set({ denied: true });
    await book(app, await addCard(app));
    await app.run(manageNotifications());
    expect(phone.get().settingsOpened).toBe(1);
    notifier.allow(true);
    await app.comeBack();
    expect(app.state().app.notificationsAllowed).toBe(true);
    expect(notifications(app)).toHaveLength(1);
  });
});

test('expiry alerts come at 10:00, 30 and 7 days ahead, and say what is left', async () => {
  const app = await startApp();
  const id = await addCard(app, { expiresAt: '2027-06-30' });
  await logVisit(app, id);
  expect(notificationTimes(app)).toEqual([
    '2027-05-31T10:00',
    '2027-06-23T10:00',
  ]);
  expect(notifications(app)[1]).toMatchObject({
    title: 'Manicure at Juniper Nail Bar ends in 7 days',
    body: expect.stringContaining('9 visits left'),
  });
});

test('expiry alerts have their own switch, and are for active cards', async () => {
  const { app, id } = await startWithReminders();
  const kinds = () => notifications(app).map(({ target }) => target.kind);
  await app.run(setPreferences({ expiryAlerts: false }));
  expect(kinds()).toEqual(['booking', 'suggestion']);
  await app.run(setPreferences({ expiryAlerts: true, smartReminders: false }));
  expect(kinds()).toEqual(['booking', 'expiry', 'expiry']);
  await app.run(archiveCard(id));
  expect(kinds()).toEqual(['booking']);
});

test('of 80 reminders the soonest 50 are pending, and the rest follow as those pass', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await book(app, id, { reminder: 'hour', repeats: true, weeks: '40' });
  // Later bookings whose reminders come first.
  await book(app, id, {
    day: '2027-04-03',
    reminder: 'custom',
    reminderCount: '30',
    reminderUnit: 'days',
    repeats: true,
    weeks: '40',
  });
  const wanted = (await app.rows('bookings'))
    .map(each => each.scheduledAt - each.reminderOffsetMin! * 60_000)
    .sort();
  const pending = () => notifications(app).map(({ at }) => at);
  expect(pending()).toEqual(wanted.slice(0, 50));
  await app.comeBack(wanted[9]);
  expect(pending()).toEqual(wanted.slice(10, 60));
  app.device.controls.clock.set(wanted[39]!);
  await app.run(tick());
  expect(pending()).toEqual(wanted.slice(40));
});

test('a sooner reminder takes the place of the fiftieth', async () => {
  const app = await startApp();
  await book(app, await addCard(app), { repeats: true, weeks: '50' });
  const before = notificationTimes(app);
  await addCard(app, { expiresAt: '2027-03-12' });
  expect(notificationTimes(app)).toEqual(
    [...before.slice(0, 49), '2027-03-05T10:00'].sort(),
  );
});

test('notifications that the system dropped are all back after the next start', async () => {
  const { app } = await startWithReminders();
  const before = notifications(app);
  app.device.controls.notifier.dropAll();
  await app.restart();
  expect(notifications(app)).toEqual(before);
});

test('planning again makes no scheduling call when nothing has changed', async () => {
  const { app, id } = await startWithReminders();
  const calls = watchCalls(app);
  await editCard(app, id, { note: 'Ring first' });
  await app.comeBack('2027-03-03T08:00Z');
  expect(calls).toContain('notifier.pending');
  expect(calls).not.toContain('notifier.schedule');
  expect(calls).not.toContain('notifier.cancel');
});

test('the new balance does not wait for the reminders', async () => {
  const { app, id } = await startWithReminders();
  const calls = watchCalls(app);
  await app.store.dispatch(checkIn(id));
  expect(shown(app, id).balance).toBe(6);
  expect(calls.filter(call => call.startsWith('notifier'))).toEqual([]);
});

test.each(['isAllowed', 'askPermission', 'pending', 'schedule'] as const)(
  'a failure of the notifier’s %s never fails a save, and the next makes up for it',
  async call => {
    const app = await startApp();
    const id = await addCard(app);
    app.device.faults.fail(`notifier.${call}`);
    await book(app, id);
    await app.run(setPreferences({ leadDays: 1 }));
    expect(notifications(app)).toEqual([]);
    app.device.faults.clear();
    await logVisit(app, id);
    expect(notifications(app)).toHaveLength(1);
  },
);

test('one notification that the phone refuses does not hold up the rest', async () => {
  const app = await startApp();
  const id = await addCard(app);
  let count = 0;
  app.device.faults.failWhen(
    call => call === 'notifier.schedule' && ++count === 1,
  );
  await book(app, id, { repeats: true, weeks: '3' });
  expect(notifications(app)).toHaveLength(2);
});
