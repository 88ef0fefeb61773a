import { forecastText } from '../../src/rules/cardWording';
import { forecastOf } from '../../src/rules/forecast';
import { costPerVisit } from '../../src/rules/worth';
import { archiveCard } from '../../src/store/cards';
import { selectWorth } from '../../src/store/selectors';
import {
  addPeriodCard,
  addValueCard,
  adjust,
  pause,
  visitOn,
} from '../store/actions';
import { shown } from '../store/readings';
import { startApp, type App } from '../support/app';
import { addCard } from '../support/builders';

const HALF_YEAR = { openedAt: '2027-01-01', expiresAt: '2027-06-30' };

const forecast = (app: App, id: string) =>
  forecastOf(app.card(id), app.now().today);
const sentence = (app: App, id: string) =>
  forecastText(app.card(id), forecast(app, id)!, app.format());

const addCountExample = async (app: App) => {
  const id = await addCard(app, { ...HALF_YEAR, bonusVisits: '1' });
  await visitOn(app, id, ['2027-01-01', '2027-02-10']);
  return id;
};

const addValueExample = async (app: App) => {
  const id = await addValueCard(app, '500', {
    ...HALF_YEAR,
    bonusValue: '100',
  });
  await visitOn(app, id, ['2027-02-10'], { usedUnits: '120' });
  return id;
};

test('300.00 for 10 + 1 visits, with 2 used by 2 March', async () => {
  const app = await startApp();
  const id = await addCountExample(app);
  expect(shown(app, id).prepaidLeft).toBe(24545);
  expect(costPerVisit(app.card(id), app.now().today)).toEqual({
    soFar: 15000,
    ifAllUsed: 2727,
  });
  expect(forecast(app, id)).toMatchObject({ left: 5, atRisk: 13636 });
  expect(sentence(app, id)).toBe(
    'At your pace, 5 visits ($136.36) will be left on 30 June. Go every 13 days to use them all.',
  );
});

test('500.00 for 500.00 + 100.00, with 120.00 used by 2 March', async () => {
  const app = await startApp();
  const id = await addValueExample(app);
  expect(shown(app, id).prepaidLeft).toBe(40000);
  expect(costPerVisit(app.card(id), app.now().today)).toEqual({
    soFar: null,
    ifAllUsed: null,
  });
  expect(forecast(app, id)).toMatchObject({ left: 24000, atRisk: 20000 });
  expect(sentence(app, id)).toContain('Use $28.00 a week');
});

test.each([
  ['2027-03-31', 'Go every 2 days'],
  ['2027-03-12', 'Go every day'],
  ['2027-03-10', 'Even a visit a day would not use them all'],
])(
  'with 10 visits to use by %s, the advice is "%s"',
  async (expiresAt, advice) => {
    const app = await startApp();
    const id = await addCard(app, { ...HALF_YEAR, expiresAt });
    expect(sentence(app, id)).toContain(advice);
  },
);

test('the summary adds up the active cards of each currency', async () => {
  const app = await startApp();
  await addCountExample(app);
  await addValueExample(app);
  await addValueCard(app, '80', { currency: 'EUR' });
  await addCard(app, { ...HALF_YEAR, expiresAt: '2027-03-01' });
  await app.run(archiveCard(await addCard(app)));
  expect(selectWorth(app.state())).toEqual([
    { currency: 'EUR', left: 8000, atRisk: 0 },
    { currency: 'USD', left: 64545, atRisk: 33636 },
  ]);
});

test('there is no forecast under 14 days', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...HALF_YEAR, openedAt: '2027-02-17' });
  expect(forecast(app, id)).toBeNull();
  await app.comeBack('2027-03-03T00:00Z');
  expect(forecast(app, id)).toMatchObject({ left: 10, atRisk: 30000 });
});

test('there is none without an expiry, or for a period card', async () => {
  const app = await startApp();
  expect(
    forecast(app, await addCard(app, { ...HALF_YEAR, expiresAt: '' })),
  ).toBeNull();
  expect(
    forecast(
      app,
      await addPeriodCard(app, '2027-01-01', '2027-12-31', HALF_YEAR),
    ),
  ).toBeNull();
});

test('the pace is that of the last 90 days, today being the last', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '1000', {
    ...HALF_YEAR,
    openedAt: '2026-01-01',
  });
  await visitOn(app, id, ['2026-12-02'], { usedUnits: '410' });
  await visitOn(app, id, ['2026-12-03', '2027-03-02'], { usedUnits: '45' });
  // 1.00 a day for 120 days, from 500.00.
  expect(forecast(app, id)?.left).toBe(38000);
});

test('expected visits round down, and what is left is at least 0', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...HALF_YEAR, expiresAt: '2027-06-29' });
  await visitOn(app, id, ['2027-02-01']);
  // One in 60 days is 1.98 in 119.
  expect(forecast(app, id)?.left).toBe(8);
  await visitOn(app, id, ['2027-02-02'], { usedUnits: '5' });
  expect(forecast(app, id)).toMatchObject({ left: 0, atRisk: 0 });
});

test('for a card added part-used, the pace counts from the day it was added', async () => {
  const app = await startApp();
  const id = await addCard(app, {
    ...HALF_YEAR,
    totalVisits: '20',
    alreadyUsed: '4',
  });
  await visitOn(app, id, ['2027-03-01', '2027-03-02']);
  expect(forecast(app, id)).toBeNull();
  await app.comeBack('2027-03-22T12:00Z');
  // One in 20 days is 5 in 100, from 14.
  expect(forecast(app, id)?.left).toBe(9);
});

test('an adjustment lowers the balance but not the pace', async () => {
  const app = await startApp();
  const cardId = await addCountExample(app);
  await adjust(app, { reason: 'matched', cardId }, '7');
  expect(forecast(app, cardId)?.left).toBe(3);
});

test('a pause to come moves the expiry and adds no days of use', async () => {
  const app = await startApp();
  const id = await addCountExample(app);
  await pause(app, id, '2027-04-01', '2027-05-30');
  expect(forecast(app, id)).toMatchObject({ expiry: '2027-08-29', left: 5 });
});
