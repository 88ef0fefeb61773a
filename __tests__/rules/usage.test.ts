import { checkIn } from '../../src/store/visits';
import {
  addPeriodCard,
  addValueCard,
  close,
  pause,
  visitOn,
} from '../store/actions';
import { shown } from '../store/readings';
import { startApp } from '../support/app';
import { addCard, logVisit, topUp } from '../support/builders';

test.each([
  ['1', '10', '91%'],
  ['', '11', '100%'],
])(
  '10 visits with a bonus of %j and %s used show %s',
  async (bonusVisits, usedUnits, usage) => {
    const app = await startApp();
    const id = await addCard(app, { bonusVisits });
    await logVisit(app, id, { usedUnits }, { confirmed: true });
    expect(shown(app, id).usage).toBe(usage);
  },
);

test.each(['100', '150'])(
  '30.00 of 100.00 paid and 20.00 bonus is 25%%, at a face value of %s',
  async faceValue => {
    const app = await startApp();
    const id = await addValueCard(app, '100', { faceValue, bonusValue: '20' });
    await logVisit(app, id, { usedUnits: '30' });
    expect(shown(app, id).usage).toBe('25%');
  },
);

test('a value card with nothing paid and no bonus has no rate', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '0', { faceValue: '50' });
  expect(shown(app, id).usage).toBe('—');
});

test('104 visits in a 365-day term are 2.0 a week, however long ago it ended', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-01-01', '2027-12-31');
  await Promise.all(
    Array.from({ length: 104 }, () => app.store.dispatch(checkIn(id))),
  );
  for (const time of ['2028-01-01T12:00Z', '2037-01-01T12:00Z']) {
    await app.comeBack(time);
    expect(shown(app, id).usage).toBe('2.0 a week');
  }
});

test('the weeks stop when a card is closed', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-02-17', '2027-12-31', {
    alreadyUsed: '6',
  });
  await close(app, id);
  await app.comeBack('2027-09-01T12:00Z');
  expect(shown(app, id).usage).toBe('3.0 a week');
});

test('less than a week counts as one', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-02-28', '2027-12-31');
  await visitOn(app, id, ['2027-02-28', '2027-03-02']);
  expect(shown(app, id).usage).toBe('2.0 a week');
});

test('a period that has not started has no rate', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-03-03', '2027-12-31', {
    openedAt: '2027-03-01',
  });
  expect(shown(app, id)).toMatchObject({
    usage: '—',
    remaining: 'Starts 3 March',
  });
});

test('elapsed weeks include today, and leave out pauses and gaps between terms', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-01-01', '2027-01-14');
  await pause(app, id, '2027-01-05', '2027-01-14');
  await topUp(app, id, { termStart: '2027-02-24', termEnd: '2027-03-23' });
  await visitOn(app, id, Array(9).fill('2027-01-02'));
  // 14 days of the first term and 7 of the second.
  expect(shown(app, id).usage).toBe('3.0 a week');
});
