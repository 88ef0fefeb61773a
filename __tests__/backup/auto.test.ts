import {
  canDisconnectCloud,
  disconnectCloud,
} from '../../src/store/backupAccount';
import { dismissBackupHint, setAutoBackup } from '../../src/store/backupAuto';
import { selectBackupHintIsDue } from '../../src/store/backupDue';
import { DAY_MS } from '../../src/utils/days';
import { startApp, type App } from '../support/app';
import { addCard } from '../support/builders';
import {
  backUp,
  cloudFiles,
  startBeside,
  startWithData,
  UNAVAILABLE,
  yes,
} from './support';

jest.setTimeout(30_000);

const openAfter = (app: App, days: number) =>
  app.comeBack(app.now().at + days * DAY_MS);

const startAutomatic = async () => {
  const app = await startWithData();
  await app.run(setAutoBackup(true));
  return app;
};

test('until it is turned on, opening the app never touches the cloud', async () => {
  const app = await startWithData();
  const calls: string[] = [];
  app.device.faults.failWhen(call => calls.push(call) < 0);
  await openAfter(app, 40);
  expect(calls).not.toEqual([]);
  expect(calls.filter(call => call.startsWith('cloud.'))).toEqual([]);
});

test('it runs when turned on, then on opening once a week has passed', async () => {
  const app = await startAutomatic();
  const first = app.now().at;
  await openAfter(app, 6.5);
  expect(app.state().settings.lastBackupAt).toBe(first);

  await openAfter(app, 0.5);
  expect(app.state().settings.lastBackupAt).toBe(first + 7 * DAY_MS);

  app.device.controls.clock.advance(7 * DAY_MS);
  await app.restart();
  expect(app.state().settings.lastBackupAt).toBe(first + 14 * DAY_MS);
});

test('it stays off if the cloud cannot be reached', async () => {
  const app = await startWithData();
  app.device.controls.cloud.set({ mode: 'offline' });
  await expect(app.run(setAutoBackup(true))).rejects.toThrow(UNAVAILABLE);
  expect(app.state().settings.autoBackup).toBe(false);
});

test('it never opens a sign-in, and keeps its failure until it succeeds', async () => {
  const app = await startAutomatic();
  const { cloud } = app.device.controls;
  cloud.set({ mode: 'signed-out', signInsShown: 0 });
  await openAfter(app, 8);
  expect(cloud.get().signInsShown).toBe(0);
  expect(app.state().backup.autoFailure?.reason).toBe(UNAVAILABLE);

  cloud.set({ mode: 'working' });
  await openAfter(app, 0);
  expect(app.state().backup.autoFailure).toBeNull();
  expect(await cloudFiles(app)).toHaveLength(2);
});

test('after a failed upload it rests for an hour', async () => {
  const app = await startAutomatic();
  app.device.controls.cloud.set({ mode: 'full' });
  await openAfter(app, 8);
  app.device.controls.cloud.set({ mode: 'working' });

  await openAfter(app, 1 / 48);
  expect(app.state().backup.autoFailure?.reason).toMatch('full');
  await openAfter(app, 1 / 48);
  expect(app.state().backup.autoFailure).toBeNull();
});

test('a new phone leaves the cloud copy untouched, empty or not', async () => {
  const old = await startAutomatic();
  const before = await cloudFiles(old);
  const fresh = await startBeside(old);
  await fresh.run(setAutoBackup(true));
  await openAfter(fresh, 8);
  expect(fresh.state().backup.autoFailure).toBeNull();

  await addCard(fresh);
  await openAfter(fresh, 8);
  expect(fresh.state().backup.autoFailure?.reason).toMatch(
    /has a backup from .*12:00/,
  );
  expect(await cloudFiles(old)).toEqual(before);

  await backUp(fresh, yes);
  expect(fresh.state().backup.autoFailure).toBeNull();
});

test('disconnecting turns it off and leaves the backups', async () => {
  const app = await startAutomatic();
  expect(await app.run(canDisconnectCloud())).toBe(true);
  await app.run(disconnectCloud());

  expect(await app.run(canDisconnectCloud())).toBe(false);
  expect(app.state().settings.autoBackup).toBe(false);
  expect(await cloudFiles(app)).toHaveLength(1);
});

test('the hint needs cards, and 30 days without a backup or a dismissal', async () => {
  const app = await startApp();
  const isDue = () => selectBackupHintIsDue(app.state());
  expect(isDue()).toBe(false);
  await addCard(app);

  for (const quieten of [
    () => app.run(dismissBackupHint()),
    () => backUp(app),
  ]) {
    expect(isDue()).toBe(true);
    await quieten();
    await openAfter(app, 29);
    expect(isDue()).toBe(false);
    await openAfter(app, 1);
  }
  expect(isDue()).toBe(true);
});
