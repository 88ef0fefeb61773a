import { data } from 'currency-codes';
import { LIMITS } from './limits';

/** Funds, metals and test codes, which ISO 4217 lists beside money. */
const NOT_MONEY =
  /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX))$/;

/** Their unit is worth less than about a cent. */
const SMALL_UNITS = `AMD AOA ARS BDT BIF CDF CLP COP CRC DJF DZD GNF GYD HUF IDR
  IQD IRR ISK JMD JPY KES KHR KMF KRW KZT LAK LBP LKR MGA MMK MNT MWK NGN NPR
  PKR PYG RWF SDG SOS SSP SYP TZS UGX UZS VND VUV XAF XOF XPF YER`.split(/\s+/);

/**
 * Stored amounts depend on `digits`, so they come from this pinned table and
 * not from the phone's, which changes between system versions.
 */
export const CURRENCIES = new Map(
  data
    .filter(({ code }) => !NOT_MONEY.test(code))
    .map(({ code, currency: name, digits }) => {
      const wholeUnits = LIMITS.money * (SMALL_UNITS.includes(code) ? 1000 : 1);
      return [code, { code, name, digits, cap: wholeUnits * 10 ** digits }];
    }),
);

export const FALLBACK_CURRENCY = 'USD';

export const currencyOf = (code: string) => {
  const currency = CURRENCIES.get(code);
  if (!currency) throw new Error(`Unknown currency ${code}`);
  return currency;
};
