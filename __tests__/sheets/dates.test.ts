import type { Choices } from '../../src/sheets/preview';
import { cardsIn, preview, reasonsIn, sheetOf } from './reading';

const opened = (...dates: string[]) =>
  sheetOf(dates.map(date => ({ 'Opening date': date })));

const daysIn = async (sheet: string, choices?: Choices) =>
  (await cardsIn(sheet, choices)).map(card => card.openedAt);

test.each([
  '2026-03-21',
  '2026/3/21',
  '20260321',
  '2026. 3. 21.',
  '2026年3月21日',
  '21/03/2026',
  '3/21/2026',
  '21.03.26',
  '3/21/26',
  '21 Mar 2026',
  '21-MAR-26',
  'March 21st, 2026',
  'Saturday, March 21, 2026',
  '21 de marzo de 2026',
  '२१ मार्च २०२६',
  '2026-03-21 00:00:00',
  '2026-03-21T00:00:00.000Z',
  '3/21/2026 12:00 AM',
  '2026-03-21T23:30:00-08:00',
])('%s is 21 March 2026', async date => {
  expect(await daysIn(opened(date))).toEqual(['2026-03-21']);
});

test.each([
  '2027-02-30',
  '31/31/2026',
  'Mar-27',
  '21/03',
  'soon',
  'after 21/03/2026',
  '2026-03-20T23:00:00Z',
  '46102',
  '21/03/1926',
])('%s is refused', async date => {
  expect(await reasonsIn(opened(date))).toEqual([
    expect.stringContaining(`2: Opening date “${date}”`),
  ]);
});

test('one date settles the order for the whole sheet', async () => {
  expect(await daysIn(opened('01/02/2027', '13/01/2027'))).toEqual([
    '2027-02-01',
    '2027-01-13',
  ]);
  expect(
    await daysIn(
      sheetOf([{ 'Opening date': '01/02/2027', 'Expiry date': '12/31/2027' }]),
    ),
  ).toEqual(['2027-01-02']);
});

test('when nothing settles it, the user is asked', async () => {
  const sheet = opened('01/01/2027', '01/02/2027');
  expect(await preview(sheet)).toMatchObject({
    cards: [],
    questions: { dateOrder: { line: 3, text: '01/02/2027' } },
  });
  expect(await daysIn(sheet, { dateOrder: 'dayFirst' })).toEqual([
    '2027-01-01',
    '2027-02-01',
  ]);
  expect(await daysIn(sheet, { dateOrder: 'monthFirst' })).toEqual([
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('there is no question where the order makes no difference', async () => {
  expect(await daysIn(opened('02/02/2027'))).toEqual(['2027-02-02']);
});

test('a short year that may come first is not taken for the day', async () => {
  const sheet = opened('26-11-27', '27-03-01');
  expect(await daysIn(sheet)).toEqual([]);
  expect(await daysIn(sheet, { dateOrder: 'yearFirst' })).toEqual([
    '2026-11-27',
    '2027-03-01',
  ]);
});

test('where dates contradict each other, the unclear ones are refused', async () => {
  expect(
    await reasonsIn(opened('13/01/2027', '01/02/2027', '01/14/2027')),
  ).toEqual([
    expect.stringMatching(/^3: Opening date “01\/02\/2027”: Lines 2 and 4 /),
  ]);
});

test('without an opening date, a card opens today or on its earliest past date', async () => {
  const sheet = sheetOf([
    { 'Expiry date': '2027-12-31' },
    { 'Expiry date': '2026-06-30' },
    { 'Start date': '2027-01-05' },
  ]);
  expect(await daysIn(sheet)).toEqual([
    '2027-03-02',
    '2026-06-30',
    '2027-01-05',
  ]);
});
