import { CURRENCIES } from '../config/currencies';
import { t } from '../i18n';
import { splitSigns } from '../utils/money';
import { refusalAt } from '../utils/refusal';
import { wordKey } from './vocabulary';

// prettier-ignore
const CODES_BY_SIGN = new Map(Object.entries({
  '$': 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP CUP BRL BBD BMD BND BSD BZD FJD GYD JMD KYD LRD MOP NAD SBD SRD TTD XCD',
  '£': 'GBP EGP FKP GIP LBP SHP SSP SYP', '¥': 'JPY CNY', '元': 'CNY TWD HKD MOP',
  'kr': 'SEK NOK DKK ISK', 'rs': 'INR PKR LKR NPR MUR SCR', 'रु': 'INR NPR',
  'fr': 'CHF XAF XOF XPF', 'lei': 'RON MDL', 'c$': 'CAD NIO', 'a$': 'AUD',
  's$': 'SGD', 'r$': 'BRL', 'nt$': 'TWD', 'rd$': 'DOP', '€': 'EUR', 'euro': 'EUR',
  'euros': 'EUR', '₹': 'INR', '₩': 'KRW', '원': 'KRW', '円': 'JPY', 'rmb': 'CNY',
  '฿': 'THB', '₫': 'VND', 'đ': 'VND', '₱': 'PHP', '₪': 'ILS', '₺': 'TRY', 'tl': 'TRY',
  '₽': 'RUB', 'руб': 'RUB', '₴': 'UAH', 'грн': 'UAH', '₦': 'NGN', '₡': 'CRC',
  '₸': 'KZT', '₾': 'GEL', 'zł': 'PLN', 'kč': 'CZK', 'ft': 'HUF', 'лв': 'BGN',
  'sfr': 'CHF', 'r': 'ZAR', 'rp': 'IDR', 'rm': 'MYR', 's/': 'PEN',
}).map(([sign, codes]) => [wordKey(sign), codes.split(' ')]));

/** The currencies that a code or a sign may stand for. */
const codesFor = (text: string): string[] => {
  if (CURRENCIES.has(text)) return [text];
  const sign = wordKey(text);
  const listed = CODES_BY_SIGN.get(sign);
  if (listed) return listed;
  // Letters narrow a symbol down, as in "US$" or "$ CA".
  const letters = sign.replace(/[^a-z]/g, '').toUpperCase();
  if (CURRENCIES.has(letters)) return [letters];
  const ofSymbol = CODES_BY_SIGN.get(sign.replace(/[a-z]/g, '')) ?? [];
  return ofSymbol.filter(code => code.startsWith(letters));
};

/** The text, if the money parser takes it for a currency sign. */
export const signOf = (text: string) => {
  const { amount, signs } = splitSigns(`0 ${text}`);
  return amount === '0' ? signs[0] : undefined;
};

/** A row's Currency cell, or a sign beside one of its amounts. */
export interface Mention {
  field: string;
  sign: string;
}

/** The one currency that fits all that a row mentions. */
export const currencyFor = (mentions: Mention[], usual: string) => {
  let fitting: string[] | undefined;
  for (const { field, sign } of mentions) {
    const codes = codesFor(sign);
    if (codes.length === 0) {
      if (fitting) continue;
      throw refusalAt('currency', t('invalid.currency'));
    }
    const shared = fitting?.filter(code => codes.includes(code)) ?? codes;
    if (shared.length === 0) {
      const currency = mentions[0]?.sign ?? usual;
      throw refusalAt(field, t('sheets.row.otherCurrency', { currency }));
    }
    fitting = shared;
  }
  if (!fitting || fitting.includes(usual)) return usual;
  // Away from home, the other pounds are not written with a bare sign.
  const [first = usual, second] = fitting;
  if (!second || first === 'GBP') return first;
  throw refusalAt(
    mentions[0]?.field ?? 'currency',
    t('sheets.row.unclearSign'),
  );
};

/** Whether the row's currency depends on the usual one. */
export const leavesCurrencyOpen = (mentions: Mention[]) =>
  mentions.every(({ sign }) => codesFor(sign).length > 1);
