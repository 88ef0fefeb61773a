import type en from './en';

/** The plural categories that CLDR gives each language. */
interface PluralForms {
  zh: 'other';
  es: 'one' | 'many' | 'other';
  hi: 'one' | 'other';
}

type KeysFor<Key, Form extends string> = Key extends `${infer Stem}_${
  'one' | 'other'}`
  ? `${Stem}_${Form}`
  : Key;

type Translated<Texts, Form extends string> = {
  [Key in keyof Texts as KeysFor<Key, Form>]: Texts[Key] extends string
    ? string
    : Translated<Texts[Key], Form>;
};

/** The English keys, or some sections of them, with a language's own plural forms. */
export type Translation<
  Language extends keyof PluralForms,
  Section extends keyof typeof en = keyof typeof en,
> = Translated<Pick<typeof en, Section>, PluralForms[Language]>;
