import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { filterOf } from '../../src/rules/cardList';
import { deleteCard } from '../../src/store/cards';
import { photoUri } from '../../src/store/photos';
import { startApp } from '../support/app';
import {
  addCard,
  book,
  choosePhotos,
  logVisit,
  topUp,
} from '../support/builders';
import { addHabitCard, addValueCard, complete } from './actions';
import {
  allRows,
  filesIn,
  listed,
  notifications,
  refusalOf,
  shown,
  stats,
  statusOfBooking,
  suggestions,
  timeline,
} from './readings';

test('a count card of 10 visits and a bonus of 1 has 11 left', async () => {
  const app = await startApp();
  const id = await addCard(app, { paidAmount: '300.00', bonusVisits: '1' });
  expect(shown(app, id).remaining).toBe('11 visits left');
  expect(await app.rows('topUps')).toMatchObject([
    { isOpening: 1, paidAmount: 30000, addedUnits: 10, bonusUnits: 1 },
  ]);
});

test('a visit with a rating and a photo is all there after a restart', async () => {
  const app = await startApp();
  const id = await addCard(app, { bonusVisits: '1' });
  await logVisit(app, id, { rating: 5, photos: await choosePhotos(app) });
  await app.restart();
  const [visit] = await timeline(app, id);
  expect(shown(app, id).balance).toBe(10);
  expect(visit).toMatchObject({ kind: 'visit', rating: 5 });
  const uri = await app.run(photoUri(visit!.photos[0]!));
  expect(existsSync(fileURLToPath(uri))).toBe(true);
});

test('a top-up adds its bonus to the balance but not to the total paid', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '20');
  await topUp(app, id, {
    paidAmount: '100',
    addedUnits: '100',
    bonusUnits: '20',
  });
  expect(shown(app, id).remaining).toBe('$140.00 left');
  expect((await stats(app, 'month')).money).toMatchObject([
    { paid: 2000 + 10000 },
  ]);
});

test('completing a booking makes a visit that is linked to it', async () => {
  const app = await startApp();
  const bookingId = await book(app, await addCard(app));
  await complete(app, bookingId);
  expect(await app.rows('visits')).toMatchObject([{ bookingId }]);
  expect(await statusOfBooking(app, bookingId)).toBe('completed');
});

test('three visits 14 days apart suggest a booking 12 days after the last', async () => {
  const app = await startApp();
  await addHabitCard(app);
  expect(suggestions(app)).toMatchObject([{ day: '2027-03-13' }]);
  expect(notifications(app)).toMatchObject([
    {
      at: Date.parse('2027-03-13T10:00Z'),
      title: 'Time to book Manicure at Juniper Nail Bar?',
    },
  ]);
});

test('the last visit moves a card to Expired / Used up', async () => {
  const app = await startApp();
  const id = await addCard(app, { totalVisits: '1' });
  await logVisit(app, id);
  expect(shown(app, id).status).toBe('usedUp');
  expect(filterOf(app.card(id), app.now().today)).toBe('ended');
});

test('a visit on an empty card needs confirming, and leaves it owing', async () => {
  const app = await startApp();
  const id = await addCard(app, { totalVisits: '1' });
  await logVisit(app, id);
  expect(await refusalOf(logVisit(app, id))).toMatchObject({
    remedy: 'confirm',
  });
  expect(shown(app, id).balance).toBe(0);
  await logVisit(app, id, {}, { confirmed: true });
  expect(shown(app, id)).toMatchObject({
    remaining: 'Owing −1 visit',
    flags: ['owing'],
  });
});

test('a period card that ended yesterday is expired, and gets no suggestion', async () => {
  const app = await startApp();
  const id = await addHabitCard(app, {
    kind: 'period',
    termStart: '2027-01-01',
    termEnd: '2027-03-01',
  });
  expect(shown(app, id).status).toBe('expired');
  expect([...suggestions(app), ...notifications(app)]).toEqual([]);
});

test('with notifications denied, a booking still saves with its reminder', async () => {
  const app = await startApp();
  app.device.controls.notifier.state.set({ denied: true });
  await book(app, await addCard(app), { reminder: 'hour' });
  expect(await listed(app, 'upcoming')).toMatchObject([
    { reminderOffsetMin: 60 },
  ]);
  expect(app.state().app.notificationsAllowed).toBe(false);
  expect(notifications(app)).toEqual([]);
});

test('deleting a card takes its rows, photos, reminders and figures, and no other’s', async () => {
  const app = await startApp();
  const addBusyCard = async (storeName: string) => {
    const id = await addHabitCard(app, {
      storeName,
      expiresAt: '2027-12-31',
      alreadyUsed: '1',
    });
    await logVisit(app, id, { photos: await choosePhotos(app, 2) });
    await book(app, id);
    return id;
  };
  const everything = async () => [
    await allRows(app),
    await stats(app),
    filesIn(app, 'documents'),
    notifications(app),
    app.state().cards,
  ];
  await addBusyCard('Kept');
  const before = await everything();
  const id = await addBusyCard('Deleted');
  expect(filesIn(app, 'documents')).toHaveLength(4);
  await app.run(deleteCard(id));
  expect(await everything()).toEqual(before);
});
