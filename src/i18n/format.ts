import { weakMapMemoize } from '@reduxjs/toolkit';
import { t, translatorFor } from '.';
import { currencyOf } from '../config/currencies';
import type { Minor } from '../types/records';
import type { Language } from '../types/settings';
import type { Day, DayRange, TimeOfDay } from '../types/time';
import { scaledText, type DecimalMark } from '../utils/numbers';
import { writeDate } from './dates';
import type en from './en';

type PatternName = keyof typeof en.patterns;

const withTrueMinus = (text: string) => text.replace('-', '−');

/** How numbers, money and dates are written for one user. */
export const createFormat = (
  language: Language,
  numberLocale: string,
  uses24HourClock: boolean,
  thisYear: string,
) => {
  // Making a NumberFormat costs about seventy uses of one.
  const numbers = weakMapMemoize(
    (digits: number, style?: 'percent' | 'currency', currency?: string) =>
      new Intl.NumberFormat(numberLocale, {
        ...(style && { style }),
        ...(currency && { currency }),
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const decimalMark: DecimalMark = numbers(1).format(0.5).includes(',')
    ? ','
    : '.';

  // Looking a pattern up costs more than writing a date in it.
  const patternOf = weakMapMemoize((name: PatternName) =>
    translatorFor(language)(`patterns.${name}`),
  );
  const date = (iso: string, pattern: PatternName) =>
    writeDate(iso, patternOf(pattern), language);
  const isThisYear = (day: Day) => day.startsWith(thisYear);
  const time = (clock: TimeOfDay) =>
    date(`2000-01-01T${clock}:00Z`, uses24HourClock ? 'time24' : 'time12');
  /** With the year only if it is not this one. */
  const nearDay = (day: Day) =>
    date(day, isThisYear(day) ? 'day' : 'dayAndYear');
  const weekday = (day: Day) =>
    date(day, isThisYear(day) ? 'weekday' : 'weekdayAndYear');

  return {
    language,
    numberLocale,
    decimalMark,
    number: (value: number, digits = 0) =>
      withTrueMinus(numbers(digits).format(value || 0)),
    percent: (percent: number) => numbers(0, 'percent').format(percent / 100),
    money: (amount: Minor, currency: string) => {
      const { digits } = currencyOf(currency);
      const money = numbers(digits, 'currency', currency);
      return withTrueMinus(money.format(amount / 10 ** digits || 0));
    },
    /** As it would be typed into a field. */
    typedMoney: (amount: Minor, currency: string) =>
      scaledText(amount, currencyOf(currency).digits, decimalMark),
    day: nearDay,
    ends: (range: DayRange) => ({
      from: nearDay(range.firstDay),
      to: nearDay(range.lastDay),
    }),
    fullDay: (day: Day) => date(day, 'fullDay'),
    month: (day: Day) => date(day, 'month'),
    monthAndYear: (day: Day) => date(day, 'monthAndYear'),
    year: (day: Day) => date(day, 'year'),
    weekday,
    time,
    dayAndTime: (local: { day: Day; time: TimeOfDay }) =>
      t('common.dayAndTime', {
        day: weekday(local.day),
        time: time(local.time),
      }),
  };
};

export type Format = ReturnType<typeof createFormat>;
