import { LANGUAGES, type Language, type Preferences } from '../types/settings';

const languageIn = (tag: string) =>
  LANGUAGES.find(language => language === tag.split('-')[0]);

export const languageFor = (
  choice: Preferences['language'],
  phoneTags: string[],
): Language =>
  choice === 'system'
    ? (phoneTags.map(languageIn).find(Boolean) ?? 'en')
    : choice;

/** Numbers follow the phone, even in a language that the app does not speak. */
export const numberLocaleFor = (
  choice: Preferences['language'],
  [phoneTag = 'en']: string[],
) => {
  if (choice === 'system') return phoneTag;
  const region = /-([A-Z]{2}|\d{3})\b/.exec(phoneTag)?.[0] ?? '';
  return choice + region;
};
