import type { TFunction } from 'i18next';
import { translatorFor } from '../i18n';
import type en from '../i18n/en';
import { CARD_KINDS, CATEGORIES } from '../types/records';
import { LANGUAGES } from '../types/settings';
import { cleanNote, searchKey } from '../utils/text';

/** Equal for "Foot care", "FOOTCARE" and "foot-care.". */
export const wordKey = (text: string) =>
  searchKey(cleanNote(text)).replace(/[\s_.:*-]/g, '');

/** Finds a value by its own name, or by its label in any of the app's languages. */
export const lookUp = <Value extends string>(
  values: readonly Value[],
  labelOf: (t: TFunction, value: Value) => string,
) => {
  const known = new Map(values.map(value => [wordKey(value), value]));
  for (const language of LANGUAGES) {
    const t = translatorFor(language);
    values.forEach(value => known.set(wordKey(labelOf(t, value)), value));
  }
  return (text: string) => known.get(wordKey(text));
};

export const kindNamed = lookUp(CARD_KINDS, (t, kind) => t(`kinds.${kind}`));

export const categoryNamed = lookUp(CATEGORIES, (t, category) =>
  t(`categories.${category}`),
);

type Words = keyof typeof en.sheets.words;

export const wordsFor = (t: TFunction, words: Words) =>
  t(`sheets.words.${words}`).split(/[,，、]\s*/);

const meaning = (words: Words, ...more: string[]) => {
  const known = new Set(
    LANGUAGES.flatMap(language => wordsFor(translatorFor(language), words))
      .concat(more)
      .map(wordKey),
  );
  return (text: string) => known.has(wordKey(text));
};

export const meansYes = meaning('yes', '1');
export const meansNo = meaning('no', '0');
export const meansNothing = meaning('nothing');
export const meansTotal = meaning('total');
