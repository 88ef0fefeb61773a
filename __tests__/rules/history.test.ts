import { readFileSync } from 'node:fs';
import { balancePoints } from '../../src/rules/history';
import { shareStatement } from '../../src/store/statement';
import { adjust, SINCE_JANUARY, visitOn } from '../store/actions';
import { statement, timeline } from '../store/readings';
import { startApp } from '../support/app';
import { addCard, topUp } from '../support/builders';

const startWithHistory = async () => {
  const app = await startApp();
  const cardId = await addCard(app, {
    ...SINCE_JANUARY,
    bonusVisits: '1',
    memberNumber: '0042',
    expiresAt: '2027-06-30',
  });
  await visitOn(app, cardId, ['2027-02-01', '2027-01-01'], { notes: 'Rushed' });
  await topUp(app, cardId, {
    day: '2027-02-01',
    paidAmount: '120',
    addedUnits: '5',
  });
  await adjust(app, { reason: 'matched', cardId }, '13', 'Asked at\nthe desk');
  return { app, cardId };
};

test('the timeline is newest first, whatever order it was entered in', async () => {
  const { app, cardId } = await startWithHistory();
  expect((await timeline(app, cardId)).map(({ kind }) => kind)).toEqual([
    'matched',
    'visit',
    'topUp',
    'visit',
    'opening',
  ]);
});

test('the chart is right for the whole history, and for its last page alone', async () => {
  const { app, cardId } = await startWithHistory();
  const entries = await timeline(app, cardId);
  const points = (count: number) =>
    balancePoints(app.card(cardId), entries.slice(0, count), '2027-03-09');
  expect(points(5).map(({ balance }) => balance)).toEqual([
    11, 10, 15, 14, 13, 13,
  ]);
  expect(points(2)).toEqual([
    { day: '2027-02-01', balance: 14 },
    { day: '2027-03-02', balance: 13 },
    { day: '2027-03-09', balance: 13 },
  ]);
});

test('the statement has a running balance, and none of a visit’s notes', async () => {
  const { app, cardId } = await startWithHistory();
  expect(await statement(app, cardId)).toEqual([
    'Statement: Manicure at Juniper Nail Bar',
    'Member number 0042',
    'As of 2 Mar 2027',
    'Good through 30 Jun 2027',
    '',
    '1 Jan 2027 · Opening purchase · Paid $300.00 · Bonus 1 visit · +11 visits · Balance 11 visits',
    '1 Jan 2027 · Visit · 9:00 AM · −1 visit · Balance 10 visits',
    '1 Feb 2027 · Top-up · Paid $120.00 · +5 visits · Balance 15 visits',
    '1 Feb 2027 · Visit · 9:00 AM · −1 visit · Balance 14 visits',
    '2 Mar 2027 · Matched to the store · Asked at the desk · −1 visit · Balance 13 visits',
    '',
    '13 visits left',
  ]);
});

test('a very long statement is shared whole, as a file', async () => {
  const app = await startApp();
  const id = await addCard(app);
  const typed = { paidAmount: '1', addedUnits: '1', note: 'x'.repeat(1000) };
  await Promise.all(Array.from({ length: 50 }, () => topUp(app, id, typed)));
  await app.run(shareStatement(id));
  const { texts, files } = app.device.controls.sharing;
  expect(texts).toEqual([]);
  expect(readFileSync(files[0]!.path, 'utf8')).toMatch(
    /^Statement.*\n60 visits left$/s,
  );
});
