import { cardsIn, GERMANY, preview, reasonsIn, sheetOf, US } from './reading';

const paid = (amounts: string[], delimiter?: string, Currency = '') =>
  sheetOf(
    amounts.map(amount => ({ 'Amount paid': amount, Currency })),
    delimiter,
  );

describe.each([US, GERMANY])('on a phone in $locale', phone => {
  test.each([
    [',', ['1,250']],
    [';', ['1.250']],
    [',', ['1.250', '12,50']],
    [';', ['1,250', '12.50']],
    ['\t', ['1.250', '1.000.000']],
    ['\t', ['1,250', '1,000.5']],
    [';', ['1\u00a0250,00 €']],
    [';', ["CHF 1'250.00"]],
  ])(
    'with %j between cells, %j starts with 1250',
    async (delimiter, amounts) => {
      const [first] = await cardsIn(paid(amounts, delimiter), {}, phone);
      expect(first?.paidAmount).toBe(125000);
    },
  );

  test('a third decimal is not taken for thousands', async () => {
    expect(await reasonsIn(paid(['33.333', '12.5']), {}, phone)).toEqual([
      expect.stringMatching(/^2: .*at most 2 decimals/),
    ]);
  });
});

test.each([
  ['the delimiter and the phone disagree', paid(['7.125'], ';', 'KWD')],
  ['the other cells disagree', paid(['7.125', '1.5', '1,5'], ',', 'KWD')],
])('asks for the decimal mark when %s', async (_, sheet) => {
  expect(await preview(sheet)).toMatchObject({
    cards: [],
    questions: { decimalMark: { line: 2, text: '7.125' } },
  });
  expect((await cardsIn(sheet, { decimalMark: '.' }))[0]?.paidAmount).toBe(
    7125,
  );
  expect((await cardsIn(sheet, { decimalMark: ',' }))[0]?.paidAmount).toBe(
    7_125_000,
  );
});

test.each([
  ['80', '', 'USD', 8000],
  ['$80', '', 'USD', 8000],
  ['€80', '', 'EUR', 8000],
  ['£80', '', 'GBP', 8000],
  ['HK$80', '', 'HKD', 8000],
  ['80 jpy', '', 'JPY', 80],
  ['$80', 'cad', 'CAD', 8000],
  ['¥8,000', 'JPY', 'JPY', 8000],
  ['80', '€', 'EUR', 8000],
])(
  '%s with the Currency cell %j is in %s',
  async (amount, cell, currency, paidAmount) => {
    expect(await cardsIn(paid([amount], ',', cell))).toMatchObject([
      { currency, paidAmount },
    ]);
  },
);

test.each([
  ['€80', 'USD', 'not in the row’s currency, USD'],
  ['¥80', '', 'Several currencies use this sign'],
  ['80', 'money', 'Use a currency code'],
  ['-80', '', 'cannot be negative'],
  ['1000000.01', '', 'The most is $1,000,000.00'],
  ['1.25E+03', '', 'cut this number short'],
])('%s with the Currency cell %j is refused', async (amount, cell, reason) => {
  expect(await reasonsIn(paid([amount], ',', cell))).toEqual([
    expect.stringContaining(reason),
  ]);
});

test('the chosen currency settles a shared sign, and leaves a clear one alone', async () => {
  expect(
    await cardsIn(paid(['¥80', '80', '€80']), { currency: 'CNY' }),
  ).toMatchObject([
    { currency: 'CNY' },
    { currency: 'CNY' },
    { currency: 'EUR' },
  ]);
  expect((await preview(paid(['¥80']))).needsCurrency).toBe(true);
  expect((await preview(paid(['€80']))).needsCurrency).toBe(false);
});
