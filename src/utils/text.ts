import { groupBy } from './lists';

// iOS cuts stored text at a NUL, half a surrogate pair is not valid UTF-8, and
// the others have no place in what a person types.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\x00-\x08\x0e-\x1f\x7f\u200b\ud800-\udfff\ufeff]/gu;

export const cleanNote = (text: string) =>
  text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();

export const cleanName = (text: string) =>
  cleanNote(text).replace(/\s+/g, ' ').normalize();

/** Equal for names that differ only in letter case or spacing. */
export const matchKey = (name: string) =>
  name.trim().replace(/\s+/g, ' ').toLowerCase();

/** The first spelling of each name. */
export const distinctNames = (names: string[]) =>
  [...groupBy(names, matchKey).values()].map(([name]) => name);

export const withoutAccents = (text: string) =>
  text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');

/** Lets "cafe" find "Café". */
export const searchKey = (text: string) => withoutAccents(matchKey(text));

export const fitsIn = (text: string, characters: number) =>
  text.length <= characters || [...text].length <= characters;

export const joinParts = (...parts: (string | null | undefined | false)[]) =>
  parts.filter(Boolean).join(' · ');
