// A spreadsheet program takes a cell that starts with an apostrophe as text.
// Text that has apostrophes there already gets one more, so the guard always comes off cleanly.

const FORMULA = String.raw`(?=['"]*[=+\-@＝＋－＠])`;

/** A program set to another separator starts a new cell after any of these. */
const CELL_START = String.raw`(^|[,;\t\r\n])`;

/** Digits that would lose leading zeros or precision, or turn into a date. */
const NOT_QUITE_NUMBER = String.raw`(?='*(?:0\d+|\d{12,}|\d+[-/.:Ee][-+/.:Ee\d]*)$)`;

const BARE = new RegExp(`${CELL_START}${FORMULA}|^${NOT_QUITE_NUMBER}`, 'g');
const GUARDED = new RegExp(
  `${CELL_START}'${FORMULA}|^'${NOT_QUITE_NUMBER}`,
  'g',
);

export const guard = (text: string | null) =>
  text ? text.trim().replace(BARE, "$1'") : '';

export const unguard = (cell: string) => cell.replace(GUARDED, '$1');
