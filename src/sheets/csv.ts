import Papa from 'papaparse';
import { t } from '../i18n';
import type { DecimalMark } from '../utils/numbers';
import { Refusal } from '../utils/refusal';

export interface Row {
  /** Where it starts in the file, from 1. */
  line: number;
  cells: string[];
  hasBadQuotes: boolean;
}

/** UTF-8 only. Every line of the result ends in a line feed. */
export const decode = (bytes: Uint8Array) => {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return `${text.replace(/\r\n?/g, '\n')}\n`;
  } catch {
    throw new Refusal(t('sheets.file.notText'));
  }
};

/** Papa takes a quotation mark after a space for text. Whole cells are matched, to leave their insides alone. */
const closeUpQuotes = (text: string, delimiter: string) =>
  text.includes(' "')
    ? text.replace(
        new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g'),
        '$1$2',
      )
    : text;

/** The first rows that are not empty, up to `most` of them. */
export const parseRows = (text: string, delimiter: string, most: number) => {
  const input = closeUpQuotes(text, delimiter);
  const rows: Row[] = [];
  let line = 1;
  let lineEnd = input.indexOf('\n');
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, however few rows are wanted.
    fastMode: false,
    step: ({ data: cells, errors, meta }, parser) => {
      if (cells.some(cell => cell.trim())) {
        rows.push({ line, cells, hasBadQuotes: errors.length > 0 });
      }
      if (rows.length === most) parser.abort();
      for (; lineEnd !== -1 && lineEnd < meta.cursor; line++) {
        lineEnd = input.indexOf('\n', lineEnd + 1);
      }
    },
  });
  return rows;
};

/** Where the decimal mark is a comma, spreadsheet programs expect semicolons. */
export const writeRow = (cells: string[], mark: DecimalMark) =>
  Papa.unparse([cells], {
    delimiter: mark === ',' ? ';' : ',',
    quotes: (cell: string) => /[,;\t]/.test(cell),
  });

/** Excel needs the byte-order mark to read UTF-8. */
export const joinRows = (rows: string[]) => `\ufeff${rows.join('\r\n')}\r\n`;
