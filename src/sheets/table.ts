import { LIMITS } from '../config/limits';
import { t } from '../i18n';
import { Refusal } from '../utils/refusal';
import { cleanName } from '../utils/text';
import { decode, parseRows, type Row } from './csv';
import { readHeading, type Field } from './fields';
import { lookUp } from './vocabulary';

export interface Column {
  index: number;
  heading: string;
  /** What its heading says that it holds. */
  field: Field | null;
  /** The currency in its heading. */
  sign: string | undefined;
  example: string;
}

export interface Table {
  delimiter: string;
  /** Those that have something in them. */
  columns: Column[];
  rows: (Row & { isRagged: boolean })[];
}

const DELIMITERS = [',', ';', '\t'];

/** How far down the column names are looked for. */
const HEAD = { rows: 50, characters: 50_000 };

const filledCells = ({ cells }: Row) => cells.filter(cell => cell.trim());

/** A card has an amount, and a row of column names has none. */
const hasFigure = ({ cells }: Row) =>
  cells.some(cell => /^\s*[^\d\s]{0,3}\s?\d/.test(cell));

const fieldsIn = ({ cells }: Row) =>
  cells.map(cell => cell && readHeading(cell).field);

/** One alone may be a coincidence, such as a store named Balance. */
const labelCount = (row: Row) => {
  const { size } = new Set(fieldsIn(row).filter(Boolean));
  return size > 1 ? size : 0;
};

/**
 * The row and the delimiter that give the most labels, or failing that the
 * most cells. Papa's own guess is thrown by title rows and decimal commas.
 */
const findHeader = (text: string) => {
  const head = text.slice(0, HEAD.characters);
  const [best] = DELIMITERS.flatMap(delimiter =>
    parseRows(head, delimiter, HEAD.rows).map(row => ({
      delimiter,
      row,
      labels: labelCount(row),
      width: filledCells(row).length,
    })),
  )
    .filter(
      ({ row, labels, width }) => labels || (width > 2 && !hasFigure(row)),
    )
    .sort((a, b) => b.labels - a.labels || b.width - a.width);
  return best;
};

const historyColumn = lookUp(['entry', 'change'], (translate, name) =>
  translate(`sheets.columns.${name}`),
);

const isHeader = (row: Row) => !hasFigure(row) && labelCount(row) > 2;

/** Leaves out titles and repeats of the header. Another header would make the columns mean something else. */
const rowsUnder = (header: Row, all: Row[]) => {
  const layout = String(fieldsIn(header));
  return all.filter(row => {
    const { line } = row;
    if (row.hasBadQuotes) throw new Refusal(t('sheets.file.quotes', { line }));
    if (!isHeader(row)) return line > header.line;
    if (String(fieldsIn(row)) === layout) return false;
    throw new Refusal(
      t('sheets.file.secondTable', { line: Math.max(line, header.line) }),
    );
  });
};

const columnsOf = (header: Row, rows: Row[]): Column[] => {
  const examples = header.cells.map(() => '');
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (examples[index] === '') examples[index] = cleanName(cell);
    });
  }
  return examples.flatMap((example, index) => {
    const heading = cleanName(header.cells[index] ?? '');
    return example
      ? [{ index, heading, example, ...readHeading(heading) }]
      : [];
  });
};

export const checkSheetSize = (bytes: number) => {
  if (bytes <= LIMITS.sheetBytes) return;
  const most = LIMITS.sheetBytes / 1_000_000;
  throw new Refusal(t('sheets.file.tooLarge', { most }));
};

/** A file's columns and rows, or a Refusal that says what is wrong with the whole of it. */
export const readTable = (bytes: Uint8Array): Table => {
  checkSheetSize(bytes.length);
  const text = decode(bytes);
  // Plain letters in UTF-16 pass for UTF-8, with a NUL beside each.
  if (text.slice(0, 2).includes('\0'))
    throw new Refusal(t('sheets.file.notText'));
  const found = findHeader(text);
  if (!found) {
    throw new Refusal(
      t(text.trim() ? 'sheets.file.noHeader' : 'sheets.file.empty'),
    );
  }
  const { delimiter, row: header } = found;
  if (header.cells.filter(historyColumn).length > 1) {
    throw new Refusal(t('sheets.file.history'));
  }

  const most = LIMITS.sheetRows;
  const all = parseRows(text, delimiter, HEAD.rows + most + 1);
  if (all.filter(({ line }) => line > header.line).length > most) {
    throw new Refusal(t('sheets.file.tooManyRows', { most }));
  }
  const rows = rowsUnder(header, all);
  if (rows.length === 0) throw new Refusal(t('sheets.file.empty'));

  // Spare empty cells are harmless on every row. On some rows, they show that cells have shifted.
  const width = header.cells.length;
  const shortest = rows.reduce(
    (least, { cells }) => Math.min(least, cells.length),
    Infinity,
  );
  const isRagged = ({ cells }: Row) =>
    cells.length > Math.max(width, shortest) ||
    cells.slice(width).some(cell => cell.trim());
  return {
    delimiter,
    columns: columnsOf(header, rows),
    rows: rows.map(row => ({ ...row, isRagged: isRagged(row) })),
  };
};
