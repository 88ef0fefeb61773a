import { filterOf } from '../../src/rules/cardList';
import { isUnused } from '../../src/rules/status';
import { archiveCard, unarchiveCard } from '../../src/store/cards';
import {
  addPeriodCard,
  addValueCard,
  editCard,
  pause,
  SINCE_JANUARY,
  visitOn,
} from '../store/actions';
import { shown } from '../store/readings';
import { startApp, type App } from '../support/app';
import { addCard, logVisit } from '../support/builders';

test('the status is the first that fits: archived, used up, expired, active', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...SINCE_JANUARY, totalVisits: '5' });
  const standing = () => [
    shown(app, id).status,
    filterOf(app.card(id), app.now().today),
    ...shown(app, id).flags,
  ];
  expect(standing()).toEqual(['active', 'active']);
  await editCard(app, id, { expiresAt: '2027-03-01' });
  expect(standing()).toEqual(['expired', 'ended', 'expired']);
  await logVisit(app, id, { usedUnits: '5' }, { confirmed: true });
  expect(standing()).toEqual(['usedUp', 'ended', 'usedUp']);
  await logVisit(app, id, {}, { confirmed: true });
  await app.run(archiveCard(id));
  expect(standing()).toEqual(['archived', 'archived', 'archived']);
  await app.run(unarchiveCard(id));
  expect(standing()).toEqual(['usedUp', 'ended', 'owing']);
});

test.each([
  ['2027-03-04', 'active', '2 days left'],
  ['2027-03-03', 'active', '1 day left'],
  ['2027-03-02', 'active', 'Last day'],
  ['2027-03-01', 'expired', 'No days left'],
])(
  'on 2 March, a term through %s is %s and reads "%s"',
  async (end, status, remaining) => {
    const app = await startApp();
    const id = await addPeriodCard(app, '2027-01-01', end);
    expect(shown(app, id)).toMatchObject({ status, remaining });
  },
);

test.each([
  ['2027-04-30', '2027-06-30'],
  ['2027-06-30', '2027-04-30'],
])(
  'of a term end on %s and an expiry on %s, the earlier counts',
  async (end, expiresAt) => {
    const app = await startApp();
    const id = await addPeriodCard(app, '2027-01-01', end, { expiresAt });
    expect(shown(app, id).lastDay).toBe('2027-04-30');
  },
);

test('a count card is ending soon in its last 30 days', async () => {
  const app = await startApp();
  const id = await addCard(app, { expiresAt: '2027-04-02' });
  expect(shown(app, id).flags).toEqual([]);
  await app.comeBack('2027-03-03T00:00Z');
  expect(shown(app, id).flags).toEqual(['endingSoon']);
});

test('a count card is running low at 2 visits', async () => {
  const app = await startApp();
  const id = await addCard(app, { totalVisits: '3' });
  expect(shown(app, id).flags).toEqual([]);
  await logVisit(app, id);
  expect(shown(app, id).flags).toEqual(['runningLow']);
});

test('a value card is running low below two of its usual charges', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '125');
  for (const usedUnits of ['30', '30', '5'])
    await logVisit(app, id, { usedUnits });
  expect(shown(app, id)).toMatchObject({ balance: 6000, flags: [] });
  await editCard(app, id, { faceValue: '124.99' });
  expect(shown(app, id).flags).toEqual(['runningLow']);
});

describe('an unused card', () => {
  const unused = (app: App, id: string) =>
    isUnused(app.card(id), app.now().today);

  test('has no visits, or none for 60 days', async () => {
    const app = await startApp();
    const id = await addCard(app, SINCE_JANUARY);
    expect(unused(app, id)).toBe(true);
    await visitOn(app, id, ['2027-01-01']);
    expect(unused(app, id)).toBe(true);
    await visitOn(app, id, ['2027-01-02']);
    expect(unused(app, id)).toBe(false);
  });

  test('is not expired, archived or paused', async () => {
    const app = await startApp();
    const expired = await addCard(app, {
      ...SINCE_JANUARY,
      expiresAt: '2027-03-01',
    });
    const archived = await addCard(app);
    const paused = await addCard(app);
    await app.run(archiveCard(archived));
    await pause(app, paused, '2027-03-02', '2027-03-02');
    expect([expired, archived, paused].filter(id => unused(app, id))).toEqual(
      [],
    );
  });
});
