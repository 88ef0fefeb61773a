import { newTopUpForm, previewTopUp } from '../../src/rules/forms/topUp';
import { deleteTopUp } from '../../src/store/topUps';
import type { TopUpForm } from '../../src/types/forms';
import { startApp } from '../support/app';
import { addCard, logVisit, topUp } from '../support/builders';
import {
  addPeriodCard,
  addValueCard,
  editTopUp,
  SINCE_JANUARY,
} from './actions';
import { fieldErrors, refusalOf, shown } from './readings';

const TEN_MORE = { paidAmount: '300', addedUnits: '10' };

test('owing 1, then a top-up of 10, leaves 9', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await logVisit(app, id, { usedUnits: '11' }, { confirmed: true });
  await topUp(app, id, TEN_MORE);
  expect(shown(app, id)).toMatchObject({ balance: 9, status: 'active' });
});

test('an expired card asks for a new expiry, and is then active', async () => {
  const app = await startApp();
  const id = await addCard(app, { ...SINCE_JANUARY, expiresAt: '2027-03-01' });
  expect(await fieldErrors(topUp(app, id, TEN_MORE))).toHaveProperty(
    'expiresAt',
  );
  await topUp(app, id, { ...TEN_MORE, expiresAt: '2027-09-30' });
  await topUp(app, id, TEN_MORE);
  expect(shown(app, id)).toMatchObject({
    balance: 30,
    status: 'active',
    lastDay: '2027-09-30',
  });
});

test.each(['', ' '])(
  'an added value of %j is the amount paid, in the preview too',
  async addedUnits => {
    const app = await startApp();
    const id = await addValueCard(app, '20');
    const form = {
      ...newTopUpForm(app.card(id), '2027-03-02', app.format()),
      paidAmount: '100',
      bonusUnits: '20',
      addedUnits,
    };
    expect(previewTopUp(form, app.card(id), undefined, app.format())).toBe(
      14000,
    );
    await topUp(app, id, form);
    expect(shown(app, id).balance).toBe(14000);
  },
);

test('a top-up can be edited and deleted, but not the opening purchase', async () => {
  const app = await startApp();
  const id = await addCard(app);
  await topUp(app, id, TEN_MORE);
  const [opening, later] = await app.rows('topUps');
  await editTopUp(app, later!.id, { addedUnits: '5', bonusUnits: '1' });
  expect(shown(app, id).balance).toBe(16);
  await app.run(deleteTopUp(later!.id));
  await refusalOf(app.run(deleteTopUp(opening!.id)));
  await refusalOf(editTopUp(app, opening!.id, { addedUnits: '5' }));
  expect(await app.rows('topUps')).toEqual([opening]);
  expect(shown(app, id).balance).toBe(10);
});

test.each<[keyof TopUpForm, string, string, string]>([
  ['addedUnits', '999', '999', '1000'],
  ['addedUnits', 'add something', '1', '0'],
  ['paidAmount', '$1,000,000.00', '1000000', '1000000.01'],
  ['note', '1,000', 'x'.repeat(1000), 'x'.repeat(1001)],
  ['day', '1 January', '2027-01-01', '2026-12-31'],
  ['expiresAt', '2 March', '2027-03-02', '2027-03-01'],
])(
  '%s is taken up to its limit, and past it the error says "%s"',
  async (field, reason, within, past) => {
    const app = await startApp();
    const id = await addCard(app, SINCE_JANUARY);
    await topUp(app, id, { ...TEN_MORE, [field]: within });
    expect(
      await fieldErrors(topUp(app, id, { ...TEN_MORE, [field]: past })),
    ).toEqual({ [field]: expect.stringContaining(reason) });
  },
);

test.each([
  [
    'the day after the old term',
    '2027-03-01',
    '2027-03-31',
    '2027-04-01',
    '2027-04-30',
  ],
  [
    'today if that has passed',
    '2027-01-01',
    '2027-01-31',
    '2027-03-02',
    '2027-04-01',
  ],
])('a renewal starts %s', async (_, from, to, termStart, termEnd) => {
  const app = await startApp();
  const id = await addPeriodCard(app, from, to);
  await topUp(app, id);
  expect((await app.rows('topUps'))[1]).toMatchObject({
    termStart,
    termEnd,
    paidAmount: 30000,
  });
  expect(shown(app, id)).toMatchObject({ status: 'active', lastDay: termEnd });
});

test('terms do not overlap', async () => {
  const app = await startApp();
  const id = await addPeriodCard(app, '2027-03-01', '2027-03-31');
  expect(
    await fieldErrors(topUp(app, id, { termStart: '2027-03-31' })),
  ).toHaveProperty('termStart');
});
