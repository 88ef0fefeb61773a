import { LIMITS } from '../../src/config/limits';
import { deleteCard } from '../../src/store/cards';
import { deleteVisit } from '../../src/store/visits';
import { editCard, editVisit } from '../store/actions';
import { allRows, filesIn, refusalOf } from '../store/readings';
import { startApp, type App } from '../support/app';
import { addCard, book, choosePhotos, logVisit } from '../support/builders';

/** Inserts many rows at once. `id` differs in each, and is always six digits. */
const fill = (app: App, table: string, count: number, values: string) =>
  app.run((_, __, { db }) =>
    db.write(sql =>
      sql.exec(`WITH RECURSIVE numbers(id) AS
        (SELECT 100001 UNION ALL SELECT id + 1 FROM numbers LIMIT ${count})
        INSERT INTO ${table} SELECT id, ${values} FROM numbers`),
    ),
  );

const fillVisits = (app: App, cardId: string, count: number, notes = '') =>
  fill(
    app,
    'visits',
    count,
    `'${cardId}', 0, 0, '2027-03-02', NULL, 0, NULL, '${notes}', NULL, 0`,
  );

const fillPhotos = (app: App, visitId: string, count: number, bytes: number) =>
  fill(app, 'photos', count, `'${visitId}', id, 1, 1, ${bytes}, 0`);

const messageOf = async (action: Promise<unknown>) =>
  (await refusalOf(action)).message;

test('100,000 rows are stored, and one more is refused until room is made', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await fillVisits(app, id, 99_997);
  expect(
    await messageOf(book(app, id, { repeats: true, weeks: '2' })),
  ).toContain('100,000 records');
  const last = await logVisit(app, id);
  expect(await messageOf(logVisit(app, id))).toContain('100,000 records');
  await editVisit(app, last, { rating: 5 });
  await app.run(deleteVisit(last));
  await book(app, id);
  expect(app.card(id).visitCount).toBe(99_997);
  expect(await app.rows('bookings')).toHaveLength(1);
}, 30_000);

test('6,000 photos are stored, and one more is refused and leaves no file', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await fillPhotos(app, await logVisit(app, id), 5999, 300_000);
  const photos = await choosePhotos(app);
  await logVisit(app, id, { photos });
  expect(await messageOf(logVisit(app, id, { photos }))).toContain(
    '6,000 photos',
  );
  expect(filesIn(app, 'documents')).toHaveLength(1);
  expect(await app.rows('visits')).toHaveLength(2);
});

test('photos are stored up to 1,900 MB, and not a byte more', async () => {
  const app = await startApp();
  const photos = await choosePhotos(app);
  const size = await app.device.controls.files.size(photos[0]!.temporaryPath);
  const saveWithRoomFor = async (bytes: number) => {
    const id = await addCard(app);
    await fillPhotos(app, await logVisit(app, id), 1, 1_900_000_000 - bytes);
    await logVisit(app, id, { photos });
    await app.run(deleteCard(id));
  };
  await saveWithRoomFor(size!);
  expect(await messageOf(saveWithRoomFor(size! - 1))).toContain(
    '1,900 MB of photos',
  );
});

test('rows are stored up to 63 MiB as JSON, and not a byte more', async () => {
  const app = await startApp();
  const id = await addCard(app, { note: 'x' });
  const bytesStored = async () =>
    (await allRows(app))
      .flat()
      .reduce(
        (sum, row) =>
          sum + Buffer.byteLength(`${JSON.stringify(Object.values(row))},`),
        0,
      );
  const notes = '"美\n'.repeat(120);
  const empty = await bytesStored();
  await fillVisits(app, id, 1, notes);
  const perVisit = (await bytesStored()) - empty;
  await app.run(deleteVisit('100001'));

  const room = 63 * 1024 * 1024 - empty;
  await fillVisits(app, id, Math.floor(room / perVisit), notes);
  const note = 'x'.repeat(1 + (room % perVisit));
  await editCard(app, id, { note });
  expect(await messageOf(editCard(app, id, { note: `${note}x` }))).toContain(
    '63 MB of records',
  );
}, 30_000);

test('all that can be stored fits in a bundle', () => {
  const headerAndPadding = 1024;
  expect(LIMITS.storedRowBytes).toBeLessThan(LIMITS.bundleRowBytes);
  expect(
    LIMITS.bundleRowBytes +
      LIMITS.storedPhotoBytes +
      LIMITS.photos * headerAndPadding,
  ).toBeLessThan(LIMITS.bundleBytes);
});
