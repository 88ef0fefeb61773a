import { translatorFor } from '../../src/i18n';
import { FIELDS, labelIn, readHeading } from '../../src/sheets/fields';
import { LANGUAGES } from '../../src/types/settings';
import { cardsIn, reasonsIn, sheetOf } from './reading';

const NO_VISITS = { 'Total visits': '' };
const TERM = { 'Start date': '2027-01-01', 'End date': '2027-12-31' };

test.each<[Record<string, string>, object]>([
  [{}, { kind: 'count', category: 'other', customCategory: null }],
  [
    { 'Total visits': '0', 'Face value': '350' },
    { kind: 'value', addedUnits: 35000 },
  ],
  [
    { ...NO_VISITS, Kind: 'VALUE' },
    { kind: 'value', addedUnits: 30000 },
  ],
  [
    { 'Total visits': 'Unlimited', ...TERM },
    { kind: 'period', openedAt: '2027-01-01', expiresAt: null },
  ],
  [TERM, { kind: 'count', openedAt: '2027-01-01', expiresAt: '2027-12-31' }],
  [
    {
      ...NO_VISITS,
      Kind: 'Period',
      'Opening date': '2027-01-01',
      'Expiry date': '2027-12-31',
    },
    { termStart: '2027-01-01', termEnd: '2027-12-31', expiresAt: null },
  ],
  [
    { 'Expiry date': 'never', 'Bonus value': ' $-  ', 'Face value': '0.00' },
    { kind: 'count', expiresAt: null },
  ],
  [{ Category: 'foot-care' }, { category: 'footcare', customCategory: null }],
  [
    { Category: 'Dog grooming' },
    { category: 'other', customCategory: 'Dog grooming' },
  ],
  [
    { 'Member number': '00123', Notes: '-' },
    { memberNumber: '00123', note: '-' },
  ],
  [{ Store: "'Tis Nails" }, { storeName: "'Tis Nails" }],
  [{ Store: 'Total' }, { storeName: 'Total' }],
  [
    { Store: 'Store', Service: 'Service', Note: 'Note' },
    { storeName: 'Store' },
  ],
  [{ Balance: '6' }, { alreadyUsed: 4 }],
  [{ Balance: '-1' }, { alreadyUsed: 11 }],
  [{ Archived: 'TRUE' }, { archived: true }],
  [{ 'Total visits': '1500', Parts: '2' }, { addedUnits: 1500 }],
])('%j is read as %j', async (typed, card) => {
  expect(await cardsIn(sheetOf([typed]))).toMatchObject([card]);
});

test.each<[Record<string, string>, string]>([
  [NO_VISITS, 'Kind: Fill it in'],
  [{ Kind: 'Gel' }, 'Kind “Gel”: Use one of: Count, Value, Period.'],
  [{ Kind: 'Value' }, 'Total visits “10”: A Value card has no place'],
  [{ 'Face value': '350' }, 'Face value “350”: A Count card has no place'],
  [
    { ...TERM, 'Expiry date': '2028-01-31' },
    'End date “2027-12-31”: A Count card',
  ],
  [{ 'Total visits': '1000' }, 'from 1 to 999'],
  [{ 'Total visits': '1999', Parts: '2' }, 'from 1 to 999'],
  [{ 'Already used': '$4' }, 'Already used “$4”: Enter a whole number'],
  [{ Category: 'x'.repeat(61) }, '…”: Use at most 60 characters.'],
  [{ 'Member number': '1.23457E+15' }, 'cut this number short'],
  [{ Balance: '11' }, 'at most 10 visits'],
  [{ Balance: '5', 'Already used': '4' }, 'The other cells leave 6 visits.'],
  [{ Archived: '{{x}}' }, 'Archived “{{x}}”: Use one of'],
  [{ ...NO_VISITS, Service: '', 'Amount paid': '' }, 'This is not a card'],
])('%j is refused', async (typed, reason) => {
  expect(await reasonsIn(sheetOf([typed, {}]))).toEqual([
    expect.stringContaining(reason),
  ]);
});

test.each(LANGUAGES)('labels in %s are understood', async language => {
  const t = translatorFor(language);
  expect(FIELDS.map(field => readHeading(labelIn(t, field)).field)).toEqual(
    FIELDS,
  );
  const fields = [
    'storeName',
    'serviceName',
    'paidAmount',
    'kind',
    'category',
  ] as const;
  const sheet = `${fields.map(field => t(`fields.${field}`))}\nA,B,5,${t('kinds.value')},${t('categories.swim')}`;
  expect(await cardsIn(sheet)).toMatchObject([
    { kind: 'value', category: 'swim' },
  ]);
});
