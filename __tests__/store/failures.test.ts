import type { CallTest } from '../../dev/standIns/faults';
import { deleteAllData } from '../../src/store/allData';
import { archiveCard, deleteCard } from '../../src/store/cards';
import { setPreferences } from '../../src/store/preferences';
import { startApp } from '../support/app';
import {
  addCard,
  book,
  choosePhotos,
  logVisit,
  topUp,
} from '../support/builders';
import { close, complete, editCard, editVisit } from './actions';
import { allRows, filesIn, notifications } from './readings';

const startWithData = async () => {
  const app = await startApp();
  const id = await addCard(app);
  const photos = await choosePhotos(app, 2);
  const visitId = await logVisit(app, id, { photos });
  return { app, id, visitId, photos, bookingId: await book(app, id) };
};

type Data = Awaited<ReturnType<typeof startWithData>>;

const ACTIONS: [string, (data: Data) => Promise<unknown>][] = [
  ['adding a card', ({ app }) => addCard(app, { alreadyUsed: '1' })],
  [
    'editing a card',
    ({ app, id }) =>
      editCard(app, id, { note: 'x', paidAmount: '1', alreadyUsed: '1' }),
  ],
  [
    'topping up',
    ({ app, id }) =>
      topUp(app, id, {
        paidAmount: '1',
        addedUnits: '1',
        expiresAt: '2027-12-31',
      }),
  ],
  [
    'completing a booking with photos',
    ({ app, bookingId, photos }) => complete(app, bookingId, { photos }),
  ],
  [
    'replacing a visit’s photos',
    ({ app, visitId, photos }) => editVisit(app, visitId, { photos }),
  ],
  [
    'archiving',
    ({ app, id }) => app.run(archiveCard(id, { cancelBookings: true })),
  ],
  ['closing', ({ app, id }) => close(app, id)],
  ['deleting a card', ({ app, id }) => app.run(deleteCard(id))],
  [
    'changing a setting',
    ({ app }) => app.run(setPreferences({ currency: 'EUR' })),
  ],
  ['deleting all data', ({ app }) => app.run(deleteAllData())],
];

const everything = async ({ app }: Data) => ({
  rows: await allRows(app),
  files: filesIn(app, 'documents'),
  cards: app.state().cards,
  settings: app.state().settings,
  stored: app.device.controls.phone.get().settingsJson,
  notifications: notifications(app),
});

const callNumber = (wanted: number): CallTest => {
  let count = 0;
  return () => ++count === wanted;
};

test.each(ACTIONS)(
  '%s changes nothing if it fails, whichever call to the phone is the cause',
  async (_, act) => {
    const data = await startWithData();
    const { faults } = data.app.device;
    const before = await everything(data);
    const failsAt = async (call: number) => {
      faults.failWhen(callNumber(call));
      const [{ status }] = await Promise.allSettled([act(data)]);
      faults.clear();
      return status === 'rejected';
    };

    let call = 1;
    for (; await failsAt(call); call++)
      expect(await everything(data)).toEqual(before);
    expect(call).toBeGreaterThan(1);
    expect(await everything(data)).not.toEqual(before);
  },
);

test('a save that is killed just before its commit leaves no row and no file', async () => {
  const data = await startWithData();
  const { app, visitId, photos } = data;
  const before = await everything(data);
  const killed = app.device.faults.stopWhen(
    (_, [script]) => script === 'COMMIT',
  );
  await Promise.race([editVisit(app, visitId, { photos }), killed]);
  expect(filesIn(app, 'documents')).toHaveLength(4);
  await app.restart();
  expect(await everything(data)).toEqual(before);
});

test('a full disk fails the save, and the next one works once there is room', async () => {
  const { app, id } = await startWithData();
  const allowPages = (pages: number) =>
    app.run((_, __, { db }) =>
      db.read(sql => sql.exec(`PRAGMA max_page_count = ${pages}`)),
    );
  const bookYear = () =>
    book(app, id, { repeats: true, weeks: '52', note: 'x'.repeat(1000) });
  await allowPages(1);
  await expect(bookYear()).rejects.toThrow('full');
  expect(await app.rows('bookings')).toHaveLength(1);
  await allowPages(1000);
  await bookYear();
  expect(await app.rows('bookings')).toHaveLength(53);
});
