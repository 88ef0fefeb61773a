import { CURRENCIES, currencyOf } from '../config/currencies';
import { latinDigits, parseScaled, type DecimalMark } from './numbers';

const SYMBOL = /^[a-z]{0,3} ?[$£¥฿\u20a0-\u20c0] ?[a-z]{0,3}$/i;
const WORD =
  /^(kr|zł|kč|ft|lei|s?fr|r|rs|rp|rm|rmb|tl|s\/|euros?|руб|грн|лв|元|円|원|đ|रु)\.?$/i;

const isCurrencySign = (text: string) =>
  SYMBOL.test(text) || WORD.test(text) || CURRENCIES.has(text.toUpperCase());

// A dot belongs to the sign after a letter ("Rs.500"), but not after a symbol ("$.50").
const LEADING_SIGN = /^[^\d.,]*[a-zа-яु]\.|^[^\d.,(−–-]*/i;
const TRAILING_SIGN = /[^\d.,]{1,9}\.?$/;

/** Parts an amount from the currency signs, codes or words around it. */
export const splitSigns = (typed: string) => {
  let amount = latinDigits(typed).trim();
  const signs: string[] = [];
  for (const place of [LEADING_SIGN, TRAILING_SIGN]) {
    const sign = place.exec(amount)?.[0].trim();
    if (sign && isCurrencySign(sign)) {
      signs.push(sign);
      amount = amount.replace(place, '');
    }
  }
  return { amount, signs };
};

/** Typed money in minor units, or what is wrong with it. */
export const parseMoney = (
  typed: string,
  currency: string,
  localMark: DecimalMark,
) =>
  parseScaled(splitSigns(typed).amount, currencyOf(currency).digits, localMark);
