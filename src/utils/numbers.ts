export type DecimalMark = '.' | ',';

export type NumberProblem = 'notNumber' | 'negative' | 'decimals';

/** Arabic, Persian, Devanagari, Bengali, Thai and Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

export const latinDigits = (text: string) =>
  text.normalize('NFKC').replace(/[\u0660-\u1049]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(each => code >= each && code <= each + 9);
    return zero ? String(code - zero) : character;
  });

const ARABIC_DECIMAL_MARK = '\u066b';

/** Plain digits, one mark before the last three, or groups of three (of two in India). */
const WHOLE_PART =
  /^(?:\d*|[1-9]\d*[.,]\d{3}|[1-9]\d{0,2}([., '’\u066c])(?:(?:\d{3}\1)*|(?:\d\d\1)*)\d{3})$/;

/** 1,250 or 1.250: only the locale can say which is meant. */
const EITHER_WAY = /^\d+[.,]\d{3}$/;

const decimalMarkIn = (text: string, localMark: DecimalMark) => {
  if (text.includes(ARABIC_DECIMAL_MARK)) return ARABIC_DECIMAL_MARK;
  if (EITHER_WAY.test(text) && !text.startsWith('0')) return localMark;
  const last = text.lastIndexOf('.') > text.lastIndexOf(',') ? '.' : ',';
  return text.indexOf(last) === text.lastIndexOf(last) ? last : null;
};

/** Reads a number as a whole count of its last decimal place, with no float and no rounding. */
export const parseScaled = (
  typed: string,
  decimals: number,
  localMark: DecimalMark,
): number | NumberProblem => {
  const text = latinDigits(typed).trim();
  if (!/\d/.test(text)) return 'notNumber';
  if (/^[-−–(]/.test(text)) return 'negative';

  const mark = decimalMarkIn(text, localMark);
  const [whole = '', fraction = '', extra] = mark ? text.split(mark) : [text];
  if (extra !== undefined || !WHOLE_PART.test(whole) || /\D/.test(fraction)) {
    return 'notNumber';
  }
  // Spare zeros change nothing, unless the writer may have meant thousands.
  const spare = fraction.slice(decimals);
  if (spare && (/[1-9]/.test(spare) || EITHER_WAY.test(text)))
    return 'decimals';
  const places = fraction.slice(0, decimals).padEnd(decimals, '0');
  return Number(whole.replace(/\D/g, '') + places);
};

/** The text that `parseScaled` reads back as the same number. */
export const scaledText = (
  value: number,
  decimals: number,
  mark: DecimalMark,
) => {
  if (decimals === 0) return String(value);
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const sign = value < 0 ? '-' : '';
  return sign + digits.slice(0, -decimals) + mark + digits.slice(-decimals);
};
