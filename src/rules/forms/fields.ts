import { z } from 'zod';
import { currencyOf } from '../../config/currencies';
import { LIMITS } from '../../config/limits';
import { t } from '../../i18n';
import type { Format } from '../../i18n/format';
import type { Units } from '../../types/records';
import { isDay } from '../../utils/days';
import { parseMoney } from '../../utils/money';
import { parseScaled } from '../../utils/numbers';
import { Refusal } from '../../utils/refusal';
import { cleanName, cleanNote, fitsIn } from '../../utils/text';
import type { Denomination } from '../cardWording';

/** Turns typed text into a value, or calls `refuse` with the reason. */
type Reader<Value> = (text: string, refuse: (reason: string) => never) => Value;

const field = <Value>(read: Reader<Value>) =>
  z.string().transform((input, { issues }) =>
    read(cleanNote(input), message => {
      issues.push({ code: 'custom', message, input });
      return z.NEVER;
    }),
  );

export const required = <Value>(read: Reader<Value>) =>
  field((text, refuse) =>
    text ? read(text, refuse) : refuse(t('invalid.required')),
  );

export const optional = <Value>(read: Reader<Value>) =>
  field((text, refuse) => (text ? read(text, refuse) : null));

/** For a field that the form is not showing. */
export const unused = z.unknown().transform(() => null);

const textUpTo =
  (most: number): Reader<string> =>
  (text, refuse) =>
    fitsIn(text, most) ? text : refuse(t('invalid.tooLong', { most }));

export const name: Reader<string> = (text, refuse) =>
  textUpTo(LIMITS.nameLength)(cleanName(text), refuse);

export const note = textUpTo(LIMITS.noteLength);

export const isAllowedDay = (text: string) =>
  isDay(text) && text >= LIMITS.earliestDay && text <= LIMITS.latestDay;

export const day: Reader<string> = (text, refuse) =>
  isAllowedDay(text)
    ? text
    : refuse(
        t('invalid.day', {
          from: LIMITS.earliestDay.slice(0, 4),
          to: LIMITS.latestDay.slice(0, 4),
        }),
      );

export const time: Reader<string> = (text, refuse) =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(text) ? text : refuse(t('invalid.time'));

export const wholeNumber =
  (least: number, most: number, format: Format): Reader<number> =>
  (text, refuse) => {
    const value = parseScaled(text, 0, format.decimalMark);
    return typeof value === 'number' && value >= least && value <= most
      ? value
      : refuse(t('invalid.wholeNumber', { least, most: format.number(most) }));
  };

export const money =
  (currency: string, format: Format): Reader<number> =>
  (text, refuse) => {
    const { digits, cap } = currencyOf(currency);
    const amount = parseMoney(text, currency, format.decimalMark);
    switch (amount) {
      case 'notNumber':
        return refuse(
          t('invalid.amount', { example: format.typedMoney(1250, currency) }),
        );
      case 'negative':
        return refuse(t('invalid.negative'));
      case 'decimals':
        return refuse(
          digits === 0
            ? t('invalid.noDecimals', { currency })
            : t('invalid.decimals', { currency, most: digits }),
        );
      default:
        return amount <= cap
          ? amount
          : refuse(t('invalid.overCap', { cap: format.money(cap, currency) }));
    }
  };

/** Money on a value card, and visits on the others. */
export const units = (
  card: Denomination,
  fewestVisits: number,
  format: Format,
) =>
  card.kind === 'value'
    ? money(card.currency, format)
    : wholeNumber(fewestVisits, LIMITS.visitsPerEntry, format);

/** The text that `units` reads back as the same amount. */
export const typedUnits = (
  card: Denomination,
  amount: Units,
  format: Format,
) =>
  card.kind === 'value'
    ? format.typedMoney(amount, card.currency)
    : String(amount);

/** For a preview: a field's value, null if it is empty and undefined if it is wrong. */
export const peek = <Value>(read: Reader<Value>, text: string) =>
  optional(read).safeParse(text).data;

/** The form's values, or a Refusal that names each wrong field. */
export const readForm = <Values>(schema: z.ZodType<Values>, form: object) => {
  const result = schema.safeParse(form);
  if (result.success) return result.data;
  const fields = Object.fromEntries(
    result.error.issues.map(({ path, message }) => [path[0], message]),
  );
  throw new Refusal(t('invalid.form'), { fields });
};
