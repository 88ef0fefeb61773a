import { createFormat } from '../../src/i18n/format';
import { previewCard, readCardForm } from '../../src/rules/forms/card';
import { newCardForm } from '../../src/rules/forms/cardDrafts';
import type { CardForm } from '../../src/types/forms';
import { fieldErrors } from '../store/readings';

const format = createFormat('en', 'en-US', false, '2027');
const blank = newCardForm('2027-03-02', 'USD');
const filled = {
  ...blank,
  storeName: 'Juniper',
  serviceName: 'Manicure',
  paidAmount: '300',
  totalVisits: '10',
};
const read = async (typed: Partial<CardForm>) =>
  readCardForm({ ...filled, ...typed }, format);

test('a new count card needs only its store, service, amount paid and visits', async () => {
  expect(Object.keys(await fieldErrors(read(blank)))).toEqual([
    'storeName',
    'serviceName',
    'paidAmount',
    'totalVisits',
  ]);
});

const letters = (count: number) => 'x'.repeat(count);

test.each<[keyof CardForm, string, string, string, Partial<CardForm>]>([
  ['storeName', 'required', 'x', ' \u200b ', {}],
  ['storeName', '60', letters(60), letters(61), {}],
  ['serviceName', '60', letters(60), letters(61), {}],
  ['memberNumber', '60', letters(60), letters(61), {}],
  ['customCategory', '60', letters(60), letters(61), { category: 'other' }],
  ['note', '1,000', letters(1000), letters(1001), {}],
  ['paidAmount', 'negative', '0', '-0.01', {}],
  ['paidAmount', '2 decimals', '1.25', '1.250', {}],
  ['paidAmount', '$1,000,000.00', '1000000.00', '1000000.01', {}],
  ['paidAmount', '$1,000,000.00', '999999', '9'.repeat(400), {}],
  ['faceValue', '$1,000,000.00', '1000000', '1000000.01', { kind: 'value' }],
  ['bonusValue', '$1,000,000.00', '1000000', '1000000.01', { kind: 'value' }],
  ['totalVisits', '1 to 999', '1', '0', {}],
  ['totalVisits', '1 to 999', '999', '1000', {}],
  ['totalVisits', 'whole', '2', '2.5', {}],
  ['bonusVisits', '0 to 999', '999', '1000', {}],
  ['openedAt', '1990', '1990-01-01', '1989-12-31', {}],
  ['expiresAt', '2099', '2099-12-31', '2100-01-01', {}],
  ['expiresAt', 'opening date', '2027-03-02', '2027-03-01', {}],
  [
    'termEnd',
    'after the start',
    '2027-03-03',
    '2027-03-02',
    { kind: 'period' },
  ],
])(
  '%s is taken up to its limit, and past it the error says "%s"',
  async (field, reason, within, past, rest) => {
    await read({ ...rest, [field]: within });
    expect(await fieldErrors(read({ ...rest, [field]: past }))).toEqual({
      [field]: expect.stringContaining(reason),
    });
  },
);

test.each(['JPY', 'KRW', 'VND', 'IDR', 'COP', 'CLP', 'HUF'])(
  'the cap for %s is a thousand times as high',
  async currency => {
    await read({ currency, paidAmount: '1000000000' });
    expect(
      await fieldErrors(read({ currency, paidAmount: '1000000001' })),
    ).toEqual({
      paidAmount: expect.stringContaining('1,000,000,000'),
    });
  },
);

test.each(['', 'ABC', 'XAU'])('%j is not a currency', async currency => {
  expect(await fieldErrors(read({ currency }))).toHaveProperty('currency');
});

test('what was typed for another kind or category is left out', async () => {
  const { card, opening } = await read({
    faceValue: 'x',
    bonusValue: '5',
    termEnd: '',
    customCategory: 'Yoga',
  });
  expect(opening).toMatchObject({
    addedUnits: 10,
    bonusUnits: 0,
    termStart: null,
    termEnd: null,
  });
  expect(card.customCategory).toBeNull();
});

test('the face value starts out as the amount paid', async () => {
  expect((await read({ kind: 'value' })).opening.addedUnits).toBe(30000);
});

test('a custom name that is a built-in category means that category', async () => {
  const { card } = await read({
    category: 'other',
    customCategory: ' foot  CARE',
  });
  expect(card).toMatchObject({ category: 'footcare', customCategory: null });
});

test('the form previews the balance, and any face value above the amount paid', () => {
  const preview = (typed: Partial<CardForm>) =>
    previewCard({ ...filled, ...typed }, undefined, format);
  expect(preview({ bonusVisits: '1', alreadyUsed: '4' })).toMatchObject({
    balance: 7,
    surplus: 0,
  });
  expect(preview({ kind: 'value', faceValue: '350' })).toMatchObject({
    balance: 35000,
    surplus: 5000,
  });
  expect(preview({ bonusVisits: 'x' })).toBeNull();
});
