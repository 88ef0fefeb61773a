import fc from 'fast-check';
import { CURRENCIES, currencyOf } from '../../src/config/currencies';
import { createFormat } from '../../src/i18n/format';
import { parseMoney } from '../../src/utils/money';

describe.each(['.', ','] as const)(
  'on a phone whose decimal mark is "%s"',
  mark => {
    test.each([
      ['12,50', 'EUR', 1250],
      ['7.25', 'EUR', 725],
      ['2500', 'EUR', 250000],
      [' 19.99 ', 'USD', 1999],
      ['$1,250.50', 'USD', 125050],
      ['1.250,50 €', 'EUR', 125050],
      ['1\u202f250,50', 'EUR', 125050],
      ["CHF 1'250.50", 'CHF', 125050],
      ['1,000,000', 'USD', 100000000],
      ['₹1,25,000', 'INR', 12500000],
      ['Rs.500', 'INR', 50000],
      ['$.50', 'USD', 50],
      ['5.', 'USD', 500],
      ['0', 'USD', 0],
      ['1.15', 'USD', 115],
      ['8.2', 'USD', 820],
      ['12.5000', 'USD', 1250],
      ['١٢٫٥٠', 'USD', 1250],
      ['१२.५०', 'INR', 1250],
      ['１２．５０元', 'CNY', 1250],
      ['8000', 'JPY', 8000],
      ['8000.00', 'JPY', 8000],
      ['0.250', 'KWD', 250],
      ['0,250', 'KWD', 250],
    ])('%j in %s is %d minor units', (typed, currency, minor) => {
      expect(parseMoney(typed, currency, mark)).toBe(minor);
    });

    test.each([
      '',
      '.',
      '$',
      'ten',
      '1e3',
      '0x10',
      '5k',
      '1.2.3',
      '1,2,3',
      '12 50',
      '1.000.00',
      '10+1',
      '5-',
      '½',
      'Infinity',
    ])('%j is not a number', typed => {
      expect(parseMoney(typed, 'USD', mark)).toBe('notNumber');
    });

    test.each(['-5', '−5', '-$5', '$-5', '(5.00)'])('%j is negative', typed => {
      expect(parseMoney(typed, 'USD', mark)).toBe('negative');
    });

    test.each([
      ['1.2345', 'USD'],
      ['0.001', 'USD'],
      ['1,000.005', 'USD'],
      ['80.5', 'JPY'],
      ['7.1255', 'KWD'],
    ])('%j in %s is never rounded', (typed, currency) => {
      expect(parseMoney(typed, currency, mark)).toBe('decimals');
    });
  },
);

test.each([
  ['1,250', 'USD', 125000, 'decimals'],
  ['1.250', 'USD', 'decimals', 125000],
  ['7.125', 'KWD', 7125, 7125000],
  ['8,000', 'JPY', 8000, 'decimals'],
  ['1500,000', 'VND', 1500000, 'decimals'],
  ['1000.000', 'USD', 'decimals', 100000000],
  ['0.250', 'USD', 'decimals', 'decimals'],
])(
  'one mark before three digits, %j in %s, is read the locale’s way',
  (typed, currency, withPoint, withComma) => {
    expect(parseMoney(typed, currency, '.')).toBe(withPoint);
    expect(parseMoney(typed, currency, ',')).toBe(withComma);
  },
);

test('decimal places are those of ISO 4217, also where phones have others', () => {
  const codes = ['USD', 'JPY', 'KWD', 'HUF', 'IDR', 'COP', 'IQD', 'CLP'];
  expect(codes.map(code => currencyOf(code).digits)).toEqual([
    2, 0, 3, 2, 2, 2, 3, 0,
  ]);
});

describe('any amount up to the cap reads back the same', () => {
  const formats = fc.constantFrom(
    ...[
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'es-ES',
      'pt-BR',
      'sv-SE',
      'zh-CN',
      'ar-EG',
      'fa-IR',
      'bn-BD',
    ].map(tag => createFormat('en', tag, false, '2027')),
  );
  const amounts = fc
    .constantFrom(...CURRENCIES.values())
    .chain(currency =>
      fc.tuple(
        fc.constant(currency),
        fc.oneof(fc.nat(99_999), fc.nat(currency.cap)),
      ),
    );
  const settings = { seed: 1, numRuns: 2000 };

  test('as a form fills it in', () => {
    fc.assert(
      fc.property(formats, amounts, (format, [{ code }, amount]) => {
        const typed = format.typedMoney(amount, code);
        expect(parseMoney(typed, code, format.decimalMark)).toBe(amount);
      }),
      settings,
    );
  });

  test('in the locale’s own digits and grouping, with its code', () => {
    fc.assert(
      fc.property(formats, amounts, (format, [{ code, digits }, amount]) => {
        const typed = `${format.number(amount / 10 ** digits, digits)} ${code}`;
        expect(parseMoney(typed, code, format.decimalMark)).toBe(amount);
      }),
      settings,
    );
  });
});
