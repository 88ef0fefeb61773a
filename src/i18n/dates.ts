import moment from 'moment';
// A release build crashes on a locale that was not imported statically.
import 'moment/locale/es';
import 'moment/locale/hi';
import 'moment/locale/zh-cn';
import type { Language } from '../types/settings';

moment.updateLocale('hi', {
  // Money and counts have Latin digits in Hindi, so dates do too.
  postformat: (text: string) => text,
  // moment misspells Thursday.
  weekdaysShort: 'रवि सोम मंगल बुध गुरु शुक्र शनि'.split(' '),
});
moment.locale('en');

export const MOMENT_LOCALES: Record<Language, string> = {
  en: 'en',
  zh: 'zh-cn',
  es: 'es',
  hi: 'hi',
};

/** Writes an ISO 8601 day or UTC time in a moment pattern. */
export const writeDate = (iso: string, pattern: string, language: Language) =>
  moment.utc(Date.parse(iso)).locale(MOMENT_LOCALES[language]).format(pattern);
