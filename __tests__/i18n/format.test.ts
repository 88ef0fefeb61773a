import { createFormat } from '../../src/i18n/format';
import { languageFor, numberLocaleFor } from '../../src/i18n/locale';

const formatIn = (tag: string, uses24HourClock = false) =>
  createFormat('en', tag, uses24HourClock, '2027');
const us = formatIn('en-US');

test.each([
  ['en-US', 125050, 'USD', '$1,250.50'],
  ['en-US', 8000, 'JPY', '¥8,000'],
  ['en-US', 12875, 'KWD', 'KWD 12.875'],
  ['en-US', 150050, 'IDR', 'IDR 1,500.50'],
  ['en-US', 999_999_999_999, 'IQD', 'IQD 999,999,999.999'],
  ['en-US', -500, 'USD', '−$5.00'],
  ['en-US', -0, 'USD', '$0.00'],
  ['fr-FR', 3750, 'EUR', '37,50 €'],
  ['de-DE', 250000, 'EUR', '2.500,00 €'],
  ['en-IN', 12500000, 'INR', '₹1,25,000.00'],
])('in %s, %d minor units of %s read %s', (tag, amount, currency, text) => {
  expect(formatIn(tag).money(amount, currency).replace(/\s/g, ' ')).toBe(text);
});

test('an amount in a field has the locale’s decimal mark and no grouping', () => {
  expect(formatIn('de-DE').typedMoney(250000, 'EUR')).toBe('2500,00');
  expect(us.typedMoney(5, 'USD')).toBe('0.05');
  expect(us.typedMoney(8000, 'JPY')).toBe('8000');
});

test('numbers have a true minus, and zero has none', () => {
  expect([
    us.number(-1),
    us.number(-0),
    us.number(2, 1),
    us.percent(91),
  ]).toEqual(['−1', '0', '2.0', '91%']);
});

test('a day names its year only if that is not this one', () => {
  expect(us.day('2027-06-30')).toBe('30 June');
  expect(us.day('2028-01-01')).toBe('1 January 2028');
  expect(us.fullDay('2027-06-30')).toBe('30 Jun 2027');
});

test('a time follows the phone’s clock setting', () => {
  const justAfterMidnight = { day: '2027-03-14', time: '00:05' };
  expect(us.dayAndTime(justAfterMidnight)).toBe('Sun 14 Mar, 12:05 AM');
  expect(formatIn('en-US', true).dayAndTime(justAfterMidnight)).toBe(
    'Sun 14 Mar, 00:05',
  );
});

test('the language is the chosen one, or else the first of the phone’s that the app speaks', () => {
  expect(languageFor('system', ['fr-FR', 'es-MX', 'en-US'])).toBe('es');
  expect(languageFor('system', ['fr-FR'])).toBe('en');
  expect(languageFor('hi', ['es-MX'])).toBe('hi');
});

test('numbers keep the phone’s region in any language', () => {
  expect(numberLocaleFor('system', ['fr-FR'])).toBe('fr-FR');
  expect(numberLocaleFor('es', ['en-US'])).toBe('es-US');
  expect(numberLocaleFor('en', ['zh-Hans-CN'])).toBe('en-CN');
});
