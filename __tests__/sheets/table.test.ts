import { readFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { cardsIn, GERMANY, preview, reasonsIn } from './reading';

const HEADER = 'Store,Service,Opening date,Amount paid,Total visits,Note';
const ROWS = [
  'Café Juniper,Manicure,2026-11-14,1300.50,10,"Mia, or ""Lu"""',
  'Blue Lane,Lessons,2027-01-02,240,6,',
];
const CLEAN = [HEADER, ...ROWS].join('\n');

const withDelimiter = (delimiter: string) =>
  CLEAN.replace(/,(?! )/g, delimiter);

test('the sample sheet has a card of each kind', async () => {
  expect(await cardsIn(readFileSync('docs/sample-cards.csv'))).toMatchObject([
    {
      kind: 'count',
      paidAmount: 30000,
      addedUnits: 10,
      bonusUnits: 1,
      alreadyUsed: 4,
    },
    {
      kind: 'value',
      customCategory: 'Massage',
      addedUnits: 125050,
      alreadyUsed: 8525,
    },
    { kind: 'period', termStart: '2027-01-01', termEnd: '2027-12-31' },
  ]);
});

test.each(
  Object.entries({
    'Excel in Germany':
      '\ufeffStore;Service;Opening date;Amount paid;Total visits;Note\r\n' +
      'Café Juniper;Manicure;14.11.2026;1.300,50;10;"Mia, or ""Lu"""\r\n' +
      'Blue Lane;Lessons;02.01.2027;240,00;6;\r\n;;;;;\r\n',
    tabs: withDelimiter('\t'),
    'a sep= line': `sep=;\n${withDelimiter(';')}`,
    'spaces around cells': withDelimiter(' , '),
    'old Mac line ends': CLEAN.replace(/\n/g, '\r'),
    'mixed line ends': CLEAN.replace('\n', '\r\n'),
    'capitals in the header': CLEAN.replace(HEADER, HEADER.toUpperCase()),
    'separate accents': CLEAN.normalize('NFD'),
    'title rows': `My cards, passes; and so on\nStore,all\n\n${CLEAN}`,
    'empty rows': CLEAN.replace(/\n/g, '\n,,,\n  \n'),
    'a repeated header': [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n'),
    totals: `${CLEAN}\nTotal:,,,1540.50,16,\n,,Sum,1540.50,,`,
    'a spare separator on every row': [
      HEADER,
      ...ROWS.map(row => `${row},`),
    ].join('\n'),
    'empty cells left off': CLEAN.replace(/,$/, ''),
  }),
)('%s: the same cards as the clean sheet', async (_, sheet) => {
  const clean = await cardsIn(CLEAN);
  expect(clean).toMatchObject([
    { paidAmount: 130050, note: 'Mia, or "Lu"' },
    { openedAt: '2027-01-02' },
  ]);
  expect(await cardsIn(sheet)).toEqual(clean);
  expect(await cardsIn(sheet, { currency: 'USD' }, GERMANY)).toEqual(clean);
});

test.each<[string, string | Uint8Array, string]>([
  ['Windows-1252', Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'CSV UTF-8'],
  [
    'unmarked UTF-16',
    Buffer.from(`${HEADER}\n${ROWS[1]}`, 'utf16le'),
    'CSV UTF-8',
  ],
  [
    'a workbook',
    zipSync({ 'xl/workbook.xml': Buffer.from(CLEAN) }),
    'CSV UTF-8',
  ],
  ['an empty file', '', 'no cards'],
  ['a header alone', HEADER, 'no cards'],
  ['no header', ROWS.join('\n'), 'no row of column names'],
  [
    'an unclosed quote',
    `${HEADER}\n\n"${ROWS[1]}\n${ROWS[1]}`,
    'Line 3 has a quotation mark',
  ],
  [
    'a second table',
    `${CLEAN}\n${HEADER.replace('Total visits', 'Face value')}\n${ROWS[1]}`,
    'Line 4 starts another table',
  ],
  ['over 5 MB', CLEAN.padEnd(5_000_001), 'at most 5 MB'],
  ['over 25,000 rows', HEADER + '\na'.repeat(25_001), 'at most 25,000 rows'],
])('refuses %s', (_, sheet, message) =>
  expect(preview(sheet)).rejects.toThrow(message),
);

test('line numbers count titles, empty lines and line breaks in cells', async () => {
  const sheet = `Cards\r\n\r\n${HEADER}\r\nA,B,,1,1,"x\r\ny\nz"\r\n\r\nA,B,,1,0,\r\nA,,,1,1,`;
  expect(await reasonsIn(sheet)).toEqual([
    '8: Total visits “0”: Enter a whole number from 1 to 999.',
    '9: Service: This is required.',
  ]);
});

test.each(['A,B,,1,250,10,Soon', 'A,B,,1,250,10,'])(
  'an unquoted comma does not shift the cells of %s',
  async row => {
    expect(await reasonsIn(`${CLEAN}\n${row}`)).toEqual([
      expect.stringMatching(/^4: This row has more cells/),
    ]);
  },
);

test('columns with other names wait to be assigned', async () => {
  const sheet =
    'Meine Karten\nStudio;Leistung;Preis (€);Besuche\nJuniper;Nägel;12,50;3';
  expect((await preview(sheet)).columnProblems).toHaveLength(3);
  const fields = [
    'storeName',
    'serviceName',
    'paidAmount',
    'totalVisits',
  ] as const;
  expect(await cardsIn(sheet, { fields })).toMatchObject([
    { serviceName: 'Nägel', paidAmount: 1250, currency: 'EUR', addedUnits: 3 },
  ]);
});

test('of two columns with one name, the user picks', async () => {
  const sheet = 'Store,Service,Amount paid,Total visits,amount paid\nA,B,1,2,3';
  expect(await preview(sheet)).toMatchObject({
    cards: [],
    columnProblems: [expect.stringContaining('More than one column')],
  });
  expect(await cardsIn(sheet, { fields: { 2: null } })).toMatchObject([
    { paidAmount: 300 },
  ]);
});
