import { buyAgainForm } from '../../src/rules/forms/cardDrafts';
import { archiveCard, saveCard } from '../../src/store/cards';
import { deleteVisit } from '../../src/store/visits';
import { startApp, type App } from '../support/app';
import { addCard, book, logVisit, topUp } from '../support/builders';
import { adjust, editCard, pause, SINCE_JANUARY, visitOn } from './actions';
import {
  fieldErrors,
  notifications,
  refusalOf,
  shown,
  statusOfBooking,
} from './readings';

test('the opening purchase is edited with the card', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await logVisit(app, id);
  await editCard(app, id, {
    openedAt: '2027-02-01',
    paidAmount: '250',
    totalVisits: '8',
  });
  expect(await app.rows('topUps')).toMatchObject([
    { isOpening: 1, day: '2027-02-01', paidAmount: 25000 },
  ]);
  expect(shown(app, id).balance).toBe(7);
});

test('an optional field can be emptied again', async () => {
  const app = await startApp();
  const id = await addCard(app, {
    expiresAt: '2027-12-31',
    memberNumber: '7',
    note: 'x',
    alreadyUsed: '2',
  });
  await editCard(app, id, {
    expiresAt: '',
    memberNumber: '',
    note: '',
    alreadyUsed: '',
  });
  expect(app.card(id)).toMatchObject({
    expiresAt: null,
    memberNumber: null,
    note: null,
    alreadyUsed: null,
  });
  expect(notifications(app)).toEqual([]);
});

test('kind and currency change only while the opening purchase is the only entry', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const visitId = await logVisit(app, id);
  expect(
    await fieldErrors(editCard(app, id, { kind: 'value' })),
  ).toHaveProperty('kind');
  expect(
    await fieldErrors(editCard(app, id, { currency: 'EUR' })),
  ).toHaveProperty('currency');
  await app.run(deleteVisit(visitId));
  await editCard(app, id, { kind: 'value', currency: 'JPY' });
  expect(shown(app, id).remaining).toBe('¥300 left');
});

test.each<[string, (app: App, cardId: string) => Promise<unknown>]>([
  [
    'a top-up',
    (app, id) => topUp(app, id, { paidAmount: '30', addedUnits: '1' }),
  ],
  [
    'an adjustment',
    (app, cardId) => adjust(app, { reason: 'matched', cardId }, '9'),
  ],
  ['a pause', (app, id) => pause(app, id, '2027-03-02', '2027-03-09')],
])(
  '%s also fixes the kind, and holds back the opening date',
  async (_, enter) => {
    const app = await startApp();
    const id = await addCard(app);
    await enter(app, id);
    expect(
      await fieldErrors(editCard(app, id, { kind: 'value' })),
    ).toHaveProperty('kind');
    expect(
      await fieldErrors(editCard(app, id, { openedAt: '2027-03-03' })),
    ).toHaveProperty('openedAt');
  },
);

test('the opening date moves up to the first visit, and not past it', async () => {
  const app = await startApp();
  const id = await addCard(app, SINCE_JANUARY);
  await visitOn(app, id, ['2027-02-20', '2027-02-10']);
  await editCard(app, id, { openedAt: '2027-02-10' });
  expect(
    await fieldErrors(editCard(app, id, { openedAt: '2027-02-11' })),
  ).toEqual({
    openedAt: expect.stringContaining('10 February'),
  });
});

test('an edit that leaves the card owing needs confirming', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await logVisit(app, id, { usedUnits: '6' });
  expect(
    await refusalOf(editCard(app, id, { totalVisits: '5' })),
  ).toMatchObject({ remedy: 'confirm' });
  await editCard(app, id, { totalVisits: '5' }, true);
  await editCard(app, id, { storeName: 'Renamed' });
  expect(shown(app, id).balance).toBe(-1);
});

test.each([
  [true, 'cancelled', 0],
  [false, 'scheduled', 1],
])(
  'archiving with cancelBookings %s leaves a future booking %s',
  async (cancelBookings, status, reminders) => {
    const app = await startApp();
    const id = await addCard(app);
    const passed = await book(app, id, { day: '2027-03-02', time: '11:00' });
    const future = await book(app, id);
    await app.run(archiveCard(id, { cancelBookings }));
    expect(await statusOfBooking(app, future)).toBe(status);
    expect(await statusOfBooking(app, passed)).toBe('scheduled');
    expect(notifications(app)).toHaveLength(reminders);
  },
);

test('Buy again makes the same purchase today, good for as long', async () => {
  const app = await startApp();
  const old = await addCard(app, {
    openedAt: '2026-01-01',
    expiresAt: '2026-06-30',
    bonusVisits: '1',
    alreadyUsed: '4',
  });
  const id = await app.run(
    saveCard(buyAgainForm(app.card(old), '2027-03-02', app.format())),
  );
  expect(shown(app, id)).toMatchObject({
    balance: 11,
    lastDay: '2027-09-01',
    prepaidLeft: 30000,
  });
  expect(shown(app, old)).toMatchObject({ balance: 7, status: 'expired' });
});
