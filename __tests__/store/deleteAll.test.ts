import { existsSync, readFileSync } from 'node:fs';
import { deleteAllData } from '../../src/store/allData';
import { backUpNow } from '../../src/store/backup';
import { setAppLock } from '../../src/store/lock';
import { setPreferences } from '../../src/store/preferences';
import { startApp, type App } from '../support/app';
import { addCard, book, choosePhotos, logVisit } from '../support/builders';
import { pause } from './actions';
import { allRows, filesIn, notifications, shown, watchCalls } from './readings';

const PRIVATE_NAME = 'A private clinic';

const addData = async (app: App) => {
  const id = await addCard(app, { storeName: PRIVATE_NAME, alreadyUsed: '1' });
  await logVisit(app, id, { photos: await choosePhotos(app, 2) });
  await book(app, id);
  await pause(app, id, '2027-04-01', '2027-04-10');
  await app.run(setPreferences({ currency: 'EUR' }));
  await app.run(setAppLock(true));
};

const whatIsKept = async (app: App) => {
  const { databasePath, phone, deviceLock } = app.device.controls;
  return {
    rows: (await allRows(app)).flat().length,
    cards: Object.keys(app.state().cards).length,
    files: filesIn(app, 'documents').length + filesIn(app, 'cache').length,
    notifications: notifications(app).length,
    currency: [
      app.state().settings.currency,
      JSON.parse(phone.get().settingsJson!).currency,
    ],
    lock: [app.state().settings.appLock, deviceLock.get().hiddenInSwitcher],
    readableOnDisk: [databasePath, `${databasePath}-wal`].some(
      path => existsSync(path) && readFileSync(path).includes(PRIVATE_NAME),
    ),
  };
};

const ALL = {
  rows: 8,
  cards: 1,
  files: 2,
  notifications: 1,
  currency: ['EUR', 'EUR'],
  lock: [true, true],
  readableOnDisk: true,
};
const NOTHING = {
  rows: 0,
  cards: 0,
  files: 0,
  notifications: 0,
  currency: [null, null],
  lock: [false, false],
  readableOnDisk: false,
};

test('every row, file, notification and setting goes, and the app works on', async () => {
  const app = await startApp();
  await addData(app);
  await app.run(deleteAllData());
  expect(await whatIsKept(app)).toEqual(NOTHING);
  const id = await addCard(app);
  await logVisit(app, id, { photos: await choosePhotos(app) });
  await app.restart();
  expect(shown(app, id).balance).toBe(9);
});

test('it signs out of the cloud, and leaves the backup there', async () => {
  const app = await startApp();
  const { cloud } = app.device.services;
  await addCard(app);
  await app.run(backUpNow(async () => true));
  await app.run(deleteAllData());
  expect(await cloud.canDisconnect()).toBe(false);
  await cloud.connect({ mayAsk: true });
  expect(await cloud.list()).toHaveLength(1);

  await addCard(app);
  app.device.faults.fail('cloud.disconnect');
  await app.run(deleteAllData());
  expect(app.state().cards).toEqual({});
});

test('killed at any point, the next start has all of the data or none', async () => {
  const app = await startApp();
  await addData(app);
  const calls = watchCalls(app);
  await app.run(deleteAllData());
  const steps = calls.length;
  const rowsFound = new Set<number>();

  for (let step = 1; step <= steps; step++) {
    if ((await whatIsKept(app)).rows === 0) await addData(app);
    let count = 0;
    const killed = app.device.faults.stopWhen(() => ++count === step);
    await Promise.race([app.run(deleteAllData()), killed]);
    await app.restart();
    const kept = await whatIsKept(app);
    expect(kept).toEqual(kept.rows > 0 ? ALL : NOTHING);
    rowsFound.add(kept.rows);
  }
  expect([...rowsFound]).toEqual([ALL.rows, 0]);
}, 30_000);

test('a setting chosen after an unfinished deletion is not undone by the next start', async () => {
  const app = await startApp();
  await addData(app);
  app.device.faults.fail('settingsStorage.write');
  await app.run(deleteAllData());
  app.device.faults.clear();
  await app.run(setPreferences({ leadDays: 7 }));
  await app.restart();
  expect(app.state().settings).toMatchObject({ currency: null, leadDays: 7 });
});
