import { costPerVisit } from '../../src/rules/worth';
import { addPeriodCard, close, SINCE_JANUARY, visitOn } from '../store/actions';
import { shown, stats } from '../store/readings';
import { startApp, type App } from '../support/app';
import { addCard, logVisit, topUp } from '../support/builders';

const lostIn = async (app: App, month: string) =>
  (await stats(app, 'month', `${month}-01`)).money[0]?.lost ?? 0;

test('the unit cost is all that was paid over all that was received', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await topUp(app, id, { paidAmount: '100', addedUnits: '5', bonusUnits: '5' });
  await logVisit(app, id, { usedUnits: '13' });
  expect(shown(app, id).prepaidLeft).toBe(14000);
  await logVisit(app, id, { usedUnits: '8' }, { confirmed: true });
  expect(shown(app, id).prepaidLeft).toBe(0);
});

test('a period card is worth each term’s days after today', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-02-01', '2027-02-28', {
    paidAmount: '40',
  });
  await topUp(app, id, {
    paidAmount: '50',
    termStart: '2027-03-01',
    termEnd: '2027-03-31',
  });
  await topUp(app, id, { paidAmount: '60' });
  // 50.00 × 29 ÷ 31, and all of April.
  expect(shown(app, id).prepaidLeft).toBe(4677 + 6000);
});

test('the cost per visit takes off a refund, and counts visits already used', async () => {
  const app = await startApp();
  const ids = [
    await addCard(app, { alreadyUsed: '3' }),
    await addPeriodCard(app, '2027-01-01', '2027-12-31', { alreadyUsed: '3' }),
  ];
  for (const id of ids) {
    await logVisit(app, id);
    expect(costPerVisit(app.card(id), '2027-03-02').soFar).toBe(7500);
    await close(app, id, '100');
    expect(costPerVisit(app.card(id), '2027-03-02').soFar).toBe(5000);
  }
});

test('what a card held is lost in the month of its expiry, once that has passed', async () => {
  const app = await startApp();
  const id = await addCard(app, { expiresAt: '2027-03-31' });
  await logVisit(app, id, { usedUnits: '6' });
  await app.comeBack('2027-03-31T23:59Z');
  expect(await lostIn(app, '2027-03')).toBe(0);
  await app.comeBack('2027-04-01T00:00Z');
  expect(await lostIn(app, '2027-03')).toBe(12000);
  expect(await lostIn(app, '2027-04')).toBe(0);
});

test('a card that expired and was then closed is lost once, less the refund', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...SINCE_JANUARY, expiresAt: '2027-02-28' });
  await close(app, id, '50');
  expect((await stats(app)).money).toMatchObject([
    { lost: 25000, refunded: 5000 },
  ]);
  expect(await lostIn(app, '2027-02')).toBe(25000);
});

test('a refund above the cost of the balance loses nothing', async () => {
  const app = await startApp();
  const id = await addCard(app, SINCE_JANUARY);
  await visitOn(app, id, ['2027-01-02'], { usedUnits: '9' });
  await close(app, id, '100');
  expect((await stats(app)).money).toMatchObject([
    { lost: 0, refunded: 10000 },
  ]);
});

test('a period card loses the days after its closing, and nothing by running its term', async () => {
  const app = await startApp();
  await addPeriodCard(app, '2027-01-01', '2027-01-31');
  const id = await addPeriodCard(app, '2027-03-01', '2027-03-10', {
    paidAmount: '100',
  });
  await close(app, id, '30');
  expect((await stats(app)).money).toMatchObject([{ lost: 5000 }]);
});
