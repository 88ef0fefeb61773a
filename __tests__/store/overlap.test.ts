import { deleteAllData } from '../../src/store/allData';
import { deleteCard } from '../../src/store/cards';
import { setPreferences } from '../../src/store/preferences';
import { syncReminders } from '../../src/store/reminders';
import { checkIn, deleteVisit } from '../../src/store/visits';
import { startApp } from '../support/app';
import { addCard, book, choosePhotos, logVisit } from '../support/builders';
import { complete } from './actions';
import { allRows, filesIn, notifications, shown, watchCalls } from './readings';

/** 'done', or why not. */
const outcomesOf = async (...actions: Promise<unknown>[]) =>
  (await Promise.allSettled(actions)).map(result =>
    result.status === 'fulfilled' ? 'done' : result.reason.message,
  );

test('of two check-ins on the last visit, the second meets the overdraft warning', async () => {
  const app = await startApp();
  const id = await addCard(app, { totalVisits: '1' });
  expect(await outcomesOf(app.run(checkIn(id)), app.run(checkIn(id)))).toEqual([
    'done',
    expect.stringContaining('below zero'),
  ]);
  expect(shown(app, id).balance).toBe(0);
});

test('completing a booking twice at once makes one visit, with one copy of its photo', async () => {
  const app = await startApp();
  const bookingId = await book(app, await addCard(app));
  const typed = { photos: await choosePhotos(app) };
  const outcomes = await outcomesOf(
    complete(app, bookingId, typed),
    complete(app, bookingId, typed),
  );
  expect(outcomes.sort()).toEqual([
    'This booking already has a visit.',
    'done',
  ]);
  expect(await app.rows('visits')).toHaveLength(1);
  expect(filesIn(app, 'documents')).toHaveLength(1);
});

test('a refused action does not roll back those around it', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await outcomesOf(
    app.run(checkIn(id)),
    addCard(app, { storeName: '' }),
    app.run(checkIn(id)),
  );
  await app.restart();
  expect(shown(app, id).balance).toBe(8);
});

test.each([
  ['its card', deleteCard],
  ['all data', deleteAllData],
])(
  'a visit that is saved while %s is being deleted is refused, and leaves nothing',
  async (_, deletion) => {
    const app = await startApp();
    const id = await addCard(app);
    const photos = await choosePhotos(app, 3);
    expect(
      await outcomesOf(app.run(deletion(id)), logVisit(app, id, { photos })),
    ).toEqual(['done', 'This has been deleted.']);
    expect([
      ...(await allRows(app)).flat(),
      ...filesIn(app, 'documents'),
    ]).toEqual([]);
    expect(app.state().cards).toEqual({});
  },
);

test('clearing up after a deletion spares the photos of a save under way', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const photos = await choosePhotos(app, 5);
  const old = await logVisit(app, id, { photos });
  await Promise.all([logVisit(app, id, { photos }), app.run(deleteVisit(old))]);
  const paths = (await app.rows('photos')).map(({ path }) => path);
  expect(paths).toHaveLength(5);
  expect(filesIn(app, 'documents')).toEqual(paths.sort());
});

test('two settings that change at once are both kept', async () => {
  const app = await startApp();
  await Promise.all([
    app.run(setPreferences({ leadDays: 5 })),
    app.run(setPreferences({ theme: 'dark' })),
  ]);
  await app.restart();
  expect(app.state().settings).toMatchObject({ leadDays: 5, theme: 'dark' });
});

test('planning twice at once schedules a reminder once', async () => {
  const app = await startApp();
  await book(app, await addCard(app));
  app.device.controls.notifier.dropAll();
  const calls = watchCalls(app);
  await Promise.all([app.run(syncReminders()), app.run(syncReminders())]);
  expect(calls.filter(call => call === 'notifier.schedule')).toHaveLength(1);
  expect(notifications(app)).toHaveLength(1);
});
