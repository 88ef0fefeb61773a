import { checkIn, deleteVisit } from '../../src/store/visits';
import type { VisitForm } from '../../src/types/forms';
import { startApp } from '../support/app';
import { addCard, logVisit } from '../support/builders';
import {
  addValueCard,
  editVisit,
  pause,
  SINCE_JANUARY,
  visitOn,
} from './actions';
import { fieldErrors, refusalOf, shown } from './readings';

test.each<[keyof VisitForm, string, unknown, unknown]>([
  ['rating', '1 to 5', 1, 0],
  ['rating', '1 to 5', 5, 6],
  ['rating', '1 to 5', null, 2.5],
  ['notes', '1,000', 'x'.repeat(1000), 'x'.repeat(1001)],
  ['specialist', '60', 'x'.repeat(60), 'x'.repeat(61)],
  ['usedUnits', '1 to 999', '1', '0'],
  ['usedUnits', '1 to 999', '999', '1000'],
  ['time', 'time', '00:00', '24:00'],
  ['day', '1 January', '2027-01-01', '2026-12-31'],
])(
  '%s is taken up to its limit, and past it the error says "%s"',
  async (field, reason, within, past) => {
    const app = await startApp();
    const id = await addCard(app, { ...SINCE_JANUARY, totalVisits: '999' });
    expect(await fieldErrors(logVisit(app, id, { [field]: past }))).toEqual({
      [field]: expect.stringContaining(reason),
    });
    await logVisit(app, id, { [field]: within });
    expect(await app.rows('visits')).toHaveLength(1);
  },
);

test('a visit one minute from now is refused, with an offer to book it', async () => {
  const app = await startApp();
  const future = logVisit(
    app,
    await addCard(app),
    { time: '12:01' },
    { confirmed: true },
  );
  expect(await refusalOf(future)).toMatchObject({ remedy: 'book' });
});

test('a visit before the opening date offers to move that date back', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const day = '2027-02-20';
  expect(await refusalOf(logVisit(app, id, { day }))).toMatchObject({
    remedy: 'moveOpening',
  });
  await logVisit(app, id, { day }, { moveOpening: true });
  expect(app.card(id).openedAt).toBe(day);
  expect(await app.rows('topUps')).toMatchObject([{ day }]);
});

test('an expired or paused card takes a visit behind a warning', async () => {
  const app = await startApp();
  const expired = await addCard(app, {
    ...SINCE_JANUARY,
    expiresAt: '2027-03-01',
  });
  const paused = await addCard(app);
  await pause(app, paused, '2027-03-02', '2027-03-09');
  for (const [reason, id] of Object.entries({ expired, paused })) {
    expect(await refusalOf(app.run(checkIn(id)))).toMatchObject({
      remedy: 'confirm',
      message: expect.stringContaining(reason),
    });
    await app.run(checkIn(id, { confirmed: true }));
    expect(shown(app, id).balance).toBe(9);
  }
});

test('the form opens with the amount and specialist of the latest visit', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '200', SINCE_JANUARY);
  await visitOn(app, id, ['2027-02-20'], {
    usedUnits: '35.50',
    specialist: 'Mia',
  });
  await visitOn(app, id, ['2027-02-10'], {
    usedUnits: '10',
    specialist: 'Ana',
  });
  await logVisit(app, id);
  expect((await app.rows('visits'))[2]).toMatchObject({
    usedUnits: 3550,
    specialist: 'Mia',
    visitedAt: app.now().at,
  });
});

test('Check in logs one visit now with the last specialist, and can be undone', async () => {
  const app = await startApp();
  const id = await addCard(app, SINCE_JANUARY);
  await visitOn(app, id, ['2027-02-20'], { usedUnits: '2', specialist: 'Mia' });
  const before = app.card(id);
  const visitId = await app.run(checkIn(id));
  expect((await app.rows('visits'))[1]).toMatchObject({
    usedUnits: 1,
    specialist: 'Mia',
    visitedAt: app.now().at,
  });
  await app.run(deleteVisit(visitId));
  expect(app.card(id)).toEqual(before);
});

test('an edit warns only if it takes the balance further below zero', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const visitId = await logVisit(app, id, { usedUnits: '9' });
  await editVisit(app, visitId, { usedUnits: '10' });
  expect(
    (await refusalOf(editVisit(app, visitId, { usedUnits: '12' }))).message,
  ).toContain('−2 visits');
  await editVisit(app, visitId, { usedUnits: '12' }, { confirmed: true });
  await editVisit(app, visitId, { usedUnits: '11' });
  expect(shown(app, id).balance).toBe(-1);
});

test('moving a visit to another card changes both balances', async () => {
  const app = await startApp();
  const from = await addCard(app);
  const cardId = await addValueCard(app, '50');
  const visitId = await logVisit(app, from);
  expect(
    await refusalOf(editVisit(app, visitId, { cardId, usedUnits: '50.01' })),
  ).toMatchObject({ remedy: 'confirm' });
  await editVisit(app, visitId, { cardId, usedUnits: '20' });
  expect([shown(app, from).balance, shown(app, cardId).balance]).toEqual([
    10, 3000,
  ]);
});
