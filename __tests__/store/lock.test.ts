import type { Thunk } from '../../src/store';
import { cameToFront, wentToBack } from '../../src/store/lifecycle';
import { setAppLock, unlock } from '../../src/store/lock';
import { pickPhotos } from '../../src/store/photos';
import { manageNotifications } from '../../src/store/reminders';
import { shareStatement } from '../../src/store/statement';
import { startApp } from '../support/app';
import { addCard } from '../support/builders';
import { refusalOf } from './readings';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

/** With the lock on, and every later attempt to unlock refused. */
const startGuarded = async () => {
  const app = await startApp();
  const id = await addCard(app);
  await app.run(setAppLock(true));
  const { clock, deviceLock } = app.device.controls;
  deviceLock.set({ outcome: 'refused', attempts: 0 });
  const awayFor = (time: number) => app.comeBack(app.now().at + time);
  return {
    app,
    id,
    clock,
    deviceLock,
    awayFor,
    isLocked: () => app.state().app.locked,
  };
};

test('the lock is off until the owner turns it on, which needs a passcode', async () => {
  const app = await startApp();
  const { deviceLock } = app.device.controls;
  await app.comeBack();
  expect(deviceLock.get()).toMatchObject({
    attempts: 0,
    hiddenInSwitcher: false,
  });
  deviceLock.set({ outcome: 'unavailable' });
  expect((await refusalOf(app.run(setAppLock(true)))).message).toContain(
    'passcode',
  );
  deviceLock.set({ outcome: 'refused' });
  await app.run(setAppLock(true));
  expect(app.state().settings.appLock).toBe(false);
});

test('only the owner turns it off, which shows the app in the switcher again', async () => {
  const { app, deviceLock } = await startGuarded();
  await app.run(setAppLock(false));
  expect(deviceLock.get().hiddenInSwitcher).toBe(true);
  deviceLock.set({ outcome: 'unlocked' });
  await app.run(setAppLock(false));
  expect(deviceLock.get().hiddenInSwitcher).toBe(false);
});

test('the app locks on leaving, asks once on return, and opens for its owner', async () => {
  const { app, deviceLock, isLocked } = await startGuarded();
  await app.run(wentToBack());
  expect(isLocked()).toBe(true);
  await app.run(cameToFront());
  // On iOS, the prompt's closing brings the app to the front once more.
  await app.run(cameToFront());
  expect([isLocked(), deviceLock.get().attempts]).toEqual([true, 1]);
  deviceLock.set({ outcome: 'unlocked' });
  await app.run(unlock());
  expect(isLocked()).toBe(false);
  await app.run(wentToBack());
  expect(isLocked()).toBe(true);
});

test('it starts locked, but opens on a phone that no longer has a passcode', async () => {
  const { app, deviceLock, isLocked } = await startGuarded();
  await app.restart();
  expect(isLocked()).toBe(true);
  deviceLock.set({ outcome: 'unavailable' });
  await app.restart();
  expect(isLocked()).toBe(false);
  await app.run(setAppLock(false));
  expect(app.state().settings.appLock).toBe(false);
});

test('a prompt that fails leaves it locked, and can be tried again', async () => {
  const { app, deviceLock, isLocked, awayFor } = await startGuarded();
  deviceLock.set({ outcome: 'unlocked' });
  app.device.faults.fail('deviceLock.unlock');
  await awayFor(SECOND);
  expect(isLocked()).toBe(true);
  app.device.faults.clear();
  await app.run(unlock());
  expect(isLocked()).toBe(false);
});

describe.each<[string, Thunk<Promise<unknown>>]>([
  ['the camera', pickPhotos('camera', 1)],
  ['Android’s passcode screen', unlock()],
  ['the question about notifications', manageNotifications()],
])('%s', (_, open) => {
  test.each([
    [10 * MINUTE, false],
    [10 * MINUTE + 1, true],
  ])('open for %d ms leaves the app locked: %s', async (time, locked) => {
    const { app, isLocked, awayFor } = await startGuarded();
    await Promise.all([app.run(open), awayFor(time)]);
    expect(isLocked()).toBe(locked);
  });

  test('does not excuse leaving just after it has closed', async () => {
    const { app, isLocked, awayFor } = await startGuarded();
    await Promise.all([app.run(open), awayFor(SECOND)]);
    await app.run(wentToBack());
    expect(isLocked()).toBe(true);
  });
});

test.each([
  ['a share sheet that opens after its call has returned', SECOND, false],
  ['leaving some time after sharing', 5 * SECOND, true],
  ['leaving after sharing, with the clock set back', -60 * MINUTE, true],
])('%s, %d ms later, locks the app: %s', async (_, delay, locked) => {
  const { app, id, clock, isLocked, awayFor } = await startGuarded();
  await app.run(shareStatement(id));
  clock.advance(delay);
  await awayFor(MINUTE);
  expect(isLocked()).toBe(locked);
});

test('setting the clock back while the camera is open does not keep the app open', async () => {
  const { app, isLocked, awayFor } = await startGuarded();
  await Promise.all([app.run(pickPhotos('camera', 1)), awayFor(-60 * MINUTE)]);
  expect(isLocked()).toBe(true);
});
