import fc from 'fast-check';
import { ianaZone } from '../../dev/node/clock';
import { periodAround, repeatFrom, shift } from '../../src/utils/calendar';
import {
  addDays,
  daysBetween,
  earliest,
  instantOf,
  isDay,
  lengthOf,
  localTime,
  sharedDays,
} from '../../src/utils/days';

const range = (firstDay: string, lastDay: string) => ({ firstDay, lastDay });

test('only a real calendar day is a day', () => {
  const texts = [
    '2028-02-29',
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-1-1',
    '2027-01-01T00:00',
    '',
  ];
  expect(texts.filter(isDay)).toEqual(['2028-02-29']);
});

test('days count across month ends, leap days and years', () => {
  expect(addDays('2027-12-31', 42)).toBe('2028-02-11');
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
  expect(daysBetween('2027-03-02', '2027-06-30')).toBe(120);
  expect(earliest(null, '2027-05-01', undefined, '2027-04-30')).toBe(
    '2027-04-30',
  );
  expect(earliest(null)).toBeNull();
});

test('a range includes both its ends', () => {
  const march = range('2027-03-01', '2027-03-31');
  expect(lengthOf(range('2027-03-01', '2027-04-11'))).toBe(42);
  expect(sharedDays(march, range('2027-03-31', '2027-04-05'))).toBe(1);
  expect(sharedDays(march, range('2027-04-03', '2027-04-05'))).toBe(0);
});

test.each([
  ['America/New_York', '2027-03-13', '10:00', '2027-03-13T15:00Z'],
  ['America/New_York', '2027-03-14', '10:00', '2027-03-14T14:00Z'],
  // The clocks skip these two, and repeat the third.
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['America/Havana', '2027-03-14', '00:00', '2027-03-14T05:00Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15Z'],
  ['Pacific/Kiritimati', '2027-01-01', '10:00', '2026-12-31T20:00Z'],
])('in %s, %s at %s is %s', (zone, day, time, utc) => {
  expect(instantOf(day, time, ianaZone(zone))).toBe(Date.parse(utc));
});

test('any time that a clock shows leads back to an instant that shows it', () => {
  const zones = [
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Chatham',
  ].map(ianaZone);
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.nat(365 * 24 * 4),
      (zone, quarters) => {
        const local = localTime(
          Date.parse('2027-01-01') + quarters * 900_000,
          zone,
        );
        expect(localTime(instantOf(local.day, local.time, zone), zone)).toEqual(
          local,
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('months and years are calendar periods, with a previous and a next', () => {
  expect(periodAround('2028-02-10', 'month')).toEqual(
    range('2028-02-01', '2028-02-29'),
  );
  expect(periodAround('2027-12-31', 'year')).toEqual(
    range('2027-01-01', '2027-12-31'),
  );
  expect(shift('2027-03-31', -1, 'month')).toBe('2027-02-28');
  expect(shift('2028-02-29', 1, 'year')).toBe('2029-02-28');
});

test.each([
  ['a month', '2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['a year', '2027-01-01', '2027-12-31', '2028-01-01', '2028-12-31'],
  ['ten days', '2027-01-01', '2027-01-10', '2027-02-25', '2027-03-06'],
])('a term of %s repeats as one', (_, from, to, firstDay, lastDay) => {
  expect(repeatFrom(firstDay, range(from, to))).toEqual({ firstDay, lastDay });
});
