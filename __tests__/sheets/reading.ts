import { createFormat } from '../../src/i18n/format';
import { previewOf, type Choices } from '../../src/sheets/preview';
import { readTable } from '../../src/sheets/table';

export const US = { locale: 'en-US', currency: 'USD' };
export const GERMANY = { locale: 'de-DE', currency: 'EUR' };

/** On an empty phone, on 2 March 2027. */
export const preview = async (
  sheet: string | Uint8Array,
  choices: Choices = {},
  phone = US,
) =>
  previewOf(readTable(Buffer.from(sheet)), choices, {
    format: createFormat('en', phone.locale, true, '2027'),
    today: '2027-03-02',
    currency: phone.currency,
    cards: [],
    breathe: async () => {},
  });

/** Each card as one flat object. Fails if a row is refused. */
export const cardsIn = async (...sheet: Parameters<typeof preview>) => {
  const { cards, badRows, columnProblems } = await preview(...sheet);
  expect([...columnProblems, ...badRows]).toEqual([]);
  return cards.map(({ card, opening, alreadyUsed, archived }) => ({
    ...card,
    ...opening,
    alreadyUsed,
    archived,
  }));
};

export const reasonsIn = async (...sheet: Parameters<typeof preview>) =>
  (await preview(...sheet)).badRows.flatMap(({ line, reasons }) =>
    reasons.map(reason => `${line}: ${reason}`),
  );

const USUAL = {
  Store: 'Juniper',
  Service: 'Manicure',
  'Amount paid': '300',
  'Total visits': '10',
};

/** Rows of 10 visits for 300, with these cells typed over. */
export const sheetOf = (typed: Record<string, string>[], delimiter = ',') => {
  const rows = typed.map((cells): Record<string, string> => ({
    ...USUAL,
    ...cells,
  }));
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return [
    headings,
    ...rows.map(row => headings.map(name => `"${row[name] ?? ''}"`)),
  ]
    .map(cells => cells.join(delimiter))
    .join('\n');
};
