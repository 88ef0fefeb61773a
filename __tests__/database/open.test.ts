import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SCHEMA_VERSION } from '../../src/database/schema';
import { start } from '../../src/store/lifecycle';
import { filesIn, notifications, shown } from '../store/readings';
import { startApp } from '../support/app';
import { addCard, book, choosePhotos, logVisit } from '../support/builders';
import { newDevice } from '../support/device';

const PAGE_BYTES = 4096;

const stopWithData = async () => {
  const app = await startApp();
  const id = await addCard(app);
  await logVisit(app, id, { photos: await choosePhotos(app) });
  await book(app, id);
  await app.device.stop();
  return { app, id, path: app.device.controls.databasePath };
};

test.each(['WAL', 'DELETE'])(
  'a newer app’s database in %s mode is refused, with its bytes untouched',
  async mode => {
    const { app, path } = await stopWithData();
    const newer = new Database(path);
    newer.exec(
      `PRAGMA journal_mode = ${mode}; PRAGMA user_version = ${SCHEMA_VERSION + 1}`,
    );
    newer.close();
    const bytes = readFileSync(path);

    await app.restart();
    await app.comeBack();
    expect(app.state().app).toMatchObject({
      ready: false,
      problem: { message: expect.stringContaining('newer version') },
    });
    await app.device.stop();
    expect(readFileSync(path).equals(bytes)).toBe(true);
    expect(filesIn(app, 'documents')).toHaveLength(1);
  },
);

test.each<[string, (sound: Buffer) => Buffer]>([
  ['has a ruined header', sound => Buffer.from(sound).fill('x', 0, 100)],
  [
    'has ruined pages',
    sound => Buffer.from(sound).fill('x', PAGE_BYTES, 3 * PAGE_BYTES),
  ],
  ['is cut short', sound => sound.subarray(0, 2 * PAGE_BYTES)],
])(
  'a database that %s gives the error state, and nothing is reset',
  async (_, damage) => {
    const { app, path } = await stopWithData();
    const bytes = damage(readFileSync(path));
    writeFileSync(path, bytes);

    await app.restart();
    await app.run(start());
    await app.comeBack();
    expect(app.state().app).toMatchObject({
      ready: false,
      problem: { message: expect.stringContaining('Nothing has been changed') },
    });
    await app.device.stop();
    expect(readFileSync(path).equals(bytes)).toBe(true);
    expect(filesIn(app, 'documents')).toHaveLength(1);
    expect(notifications(app)).toHaveLength(1);
  },
);

test.each(['sql.open', 'sql.all', 'settingsStorage.read'] as const)(
  'after %s fails at the start, Try again opens the data',
  async call => {
    const {
      app: { device },
      id,
    } = await stopWithData();
    await device.restart();
    device.faults.fail(call);
    const app = await startApp(device);
    expect(app.state().app).toMatchObject({
      ready: false,
      problem: { cause: expect.stringContaining(call) },
    });
    device.faults.clear();
    await app.run(start());
    expect(app.state().app).toMatchObject({ ready: true, problem: null });
    expect(shown(app, id).balance).toBe(9);
  },
);

test('a first start that is killed while making the tables is made up for by the next', async () => {
  const device = newDevice();
  const killed = device.faults.stopWhen((_, [script]) => script === 'COMMIT');
  await Promise.race([startApp(device), killed]);
  await device.restart();
  const app = await startApp(device);
  expect(shown(app, await addCard(app)).balance).toBe(10);
});
