import { loadSample } from '../../dev/node/sample';
import { SAMPLES, type Sample } from '../../dev/sample';
import { TABLES } from '../../src/database/tables';
import { bookingFormOf } from '../../src/rules/forms/booking';
import { cardFormOf } from '../../src/rules/forms/cardDrafts';
import { topUpFormOf } from '../../src/rules/forms/topUp';
import { visitFormOf } from '../../src/rules/forms/visit';
import { flagsOf, isActive } from '../../src/rules/status';
import { saveBooking } from '../../src/store/bookings';
import { saveCard } from '../../src/store/cards';
import {
  selectCards,
  selectSuggestions,
  selectWorth,
} from '../../src/store/selectors';
import { saveTopUp } from '../../src/store/topUps';
import { saveVisit } from '../../src/store/visits';
import { startApp, startWithSample, type App } from '../support/app';
import {
  addCard,
  book,
  choosePhotos,
  logVisit,
  topUp,
} from '../support/builders';
import { newDevice } from '../support/device';

const allRows = (app: App) => Promise.all(TABLES.map(app.rows));

const saveEveryFormUnchanged = async (app: App) => {
  const format = app.format();
  const photos = await app.rows('photos');
  const visits = await app.rows('visits');
  for (const card of selectCards(app.state())) {
    await app.run(saveCard(cardFormOf(card, format), { cardId: card.id }));
  }
  for (const row of await app.rows('topUps')) {
    if (row.isOpening) continue;
    const form = topUpFormOf(app.card(row.cardId), row, format);
    await app.run(saveTopUp(form, { cardId: row.cardId, topUpId: row.id }));
  }
  for (const row of visits) {
    const kept = photos.filter(photo => photo.visitId === row.id);
    const form = visitFormOf(app.card(row.cardId), row, kept, format);
    await app.run(saveVisit(form, { visitId: row.id }));
  }
  for (const row of await app.rows('bookings')) {
    if (visits.some(visit => visit.bookingId === row.id)) continue;
    const form = bookingFormOf(app.card(row.cardId), row, app.now());
    await app.run(saveBooking(form, { bookingId: row.id }));
  }
};

test.each<Sample>([
  'demo',
  {
    cards: 10,
    topUps: 35,
    visits: 45,
    photos: 3,
    futureBookings: 4,
    pastBookings: 4,
  },
])(
  "the app's own forms accept each row of %j as it is",
  async sample => {
    const device = newDevice();
    device.controls.clock.setZone('Pacific/Auckland');
    const app = await startWithSample(sample, device);
    // Saving a card stamps it, and gives its "already used" entry a new id.
    const facts = async () =>
      (await allRows(app))
        .flat()
        .filter(row => !('reason' in row && row.reason === 'alreadyUsed'))
        .map(row => ({ ...row, updatedAt: 0 }));
    const before = await facts();

    await saveEveryFormUnchanged(app);
    expect(await facts()).toEqual(before);
  },
  30_000,
);

test('the demo shows every state, suggestions and money at risk', async () => {
  const app = await startWithSample('demo');
  const flags = selectCards(app.state()).flatMap(card =>
    flagsOf(card, app.now().today),
  );

  expect(flags.sort()).toEqual([
    'archived',
    'endingSoon',
    'expired',
    'owing',
    'paused',
    'runningLow',
    'usedUp',
  ]);
  expect(selectSuggestions(app.state()).map(each => each.everyDays)).toEqual([
    35, 14,
  ]);
  expect(selectWorth(app.state())).toMatchObject([
    { currency: 'EUR', atRisk: 0 },
    { currency: 'USD', atRisk: 340_00 },
  ]);
});

test('a sample has the size that its shape states', async () => {
  const app = await startWithSample({ ...SAMPLES.usual, photos: 2 });
  const { files } = app.device.services;
  const paths = (await app.rows('photos')).map(
    ({ path }) => `${files.documentsDir}/${path}`,
  );

  expect(await app.rows('cards')).toHaveLength(30);
  expect(await app.rows('topUps')).toHaveLength(150);
  expect(await app.rows('visits')).toHaveLength(2000);
  expect(await app.rows('bookings')).toHaveLength(110);
  expect(await Promise.all(paths.map(files.size))).toEqual([300_000, 300_000]);
  expect(new Set(await Promise.all(paths.map(files.sha256))).size).toBe(2);
});

test('one card can hold 5,000 visits and still be active', async () => {
  const app = await startWithSample({ cards: 1, visits: 5000 });
  const [card] = selectCards(app.state());

  expect(card).toMatchObject({ kind: 'count', visitCount: 5000 });
  expect(isActive(card!, app.now().today)).toBe(true);
});

test("a sample never joins a user's data", async () => {
  const app = await startApp();
  const cardId = await addCard(app);
  await topUp(app, cardId, { paidAmount: '30', addedUnits: '1' });
  await logVisit(app, cardId, { photos: await choosePhotos(app) });
  await book(app, cardId);
  const before = await allRows(app);

  await app.device.restart();
  expect(await loadSample(app.device.services, 'demo')).toBe(false);
  await app.restart();
  expect(before.flat()).toHaveLength(6);
  expect(await allRows(app)).toEqual(before);
});
