import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { LIMITS } from '../../src/config/limits';
import { COLUMNS, TABLES, type Table } from '../../src/database/tables';
import { Refusal } from '../../src/utils/refusal';
import { startApp, startWithSample } from '../support/app';
import { DAMAGED, expectRefused, FOREIGN } from './refusals';
import {
  dataOf,
  restoreFile,
  saveFile,
  startWithData,
  takeApart,
  yes,
  type Parts,
} from './support';

jest.setTimeout(120_000);

const set = (table: Table, changes: object) => (parts: Parts) =>
  parts.editRows(table, rows =>
    rows.forEach(row => Object.assign(row, changes)),
  );

const withCards = (bytes: Buffer) => (parts: Parts) =>
  (parts.entries[1]!.bytes = bytes);

test.each<[string, (parts: Parts) => unknown, string?]>([
  [
    'a newer schema',
    ({ manifest }) =>
      Object.assign(manifest, { schemaVersion: 2, counts: 'new' }),
    'newer version',
  ],
  [
    'another format',
    ({ manifest }) => Object.assign(manifest, { format: 'other' }),
    FOREIGN,
  ],
  [
    'too many rows',
    ({ manifest }) => (manifest.counts.visits = LIMITS.rows),
    '100,000 records',
  ],
  [
    'too many photos',
    ({ manifest }) => (manifest.counts.photos = LIMITS.photos + 1),
    '6,000 photos',
  ],
  ['a wrong count', ({ manifest }) => manifest.counts.visits++],
  ['no settings', ({ entries }) => entries.shift()],
  ['an entry twice', ({ entries }) => entries.push(entries.at(-1)!)],
  [
    'an entry outside its folder',
    ({ entries }) => (entries.at(-1)!.name = 'photos/../../stampwell.db'),
  ],
  [
    'a photo without a row',
    ({ entries }) => (entries.at(-1)!.name = 'photos/2027-01-01_nobody.jpg'),
  ],
  ['rows that are not gzip', withCards(Buffer.from('[]'))],
  ['rows that are not JSON', withCards(gzipSync('[['))],
  ['rows that inflate too far', withCards(gzipSync(' '.repeat(2_000_000)))],
  ['too long a chunk', withCards(gzipSync(randomBytes(100_000)))],
  ['a column too many', set('cards', { extra: 1 })],
  ['an unknown currency', set('cards', { currency: 'ZZZ' })],
  ['too long a name', set('cards', { storeName: 'x'.repeat(61) })],
  ['a day that does not exist', set('visits', { day: '2027-02-30' })],
  ['a time beyond the calendar', set('bookings', { scheduledAt: 9e15 })],
  ['a fraction of a cent', set('topUps', { paidAmount: 1.5 })],
  ['a visit without a card', set('visits', { cardId: 'nobody' })],
  ['a card without its opening purchase', set('topUps', { isOpening: 0 })],
  [
    'a term on a count card',
    set('topUps', { termStart: '2027-01-01', termEnd: '2027-02-01' }),
  ],
  ['a period card without a term', set('cards', { kind: 'period' })],
  [
    'one id twice',
    ({ editRows }) => editRows('visits', rows => rows.push(rows[0]!)),
  ],
  [
    'two opening purchases',
    ({ editRows }) =>
      editRows('topUps', rows => rows.push({ ...rows[0], id: 'second' })),
  ],
])(
  'a well-sealed bundle with %s is refused',
  async (...[, edit, message = DAMAGED]) => {
    const app = await startWithData();
    const parts = takeApart(app, await saveFile(app));
    edit(parts);
    await expectRefused(app, await parts.seal(), message);
  },
);

test('a photo’s path and size are never taken from its row', async () => {
  const app = await startWithData();
  const parts = takeApart(app, await saveFile(app));
  set('photos', { path: '../escaped.jpg', bytes: 1 })(parts);

  const fresh = await startApp();
  await restoreFile(fresh, await parts.seal());

  expect(existsSync(`${fresh.device.folder}/escaped.jpg`)).toBe(false);
  expect(await dataOf(fresh)).toEqual(await dataOf(app));
});

test('whatever passes the checks, the database and the next start accept', async () => {
  const app = await startWithSample('demo');
  const good = await saveFile(app);
  const cells = TABLES.flatMap(table =>
    COLUMNS[table].map(column => ({ table, column })),
  );
  const values = [
    null,
    0,
    1,
    -1,
    2 ** 53 - 1,
    '',
    'x',
    'closed',
    '1990-01-01',
    '2099-12-31',
    [],
    true,
  ];
  const outcomes = new Set<boolean>();

  const isSettledBeforeAsking = async (
    { table, column }: (typeof cells)[number],
    pick: number,
    value: unknown,
  ) => {
    const parts = takeApart(app, good);
    parts.editRows(table, rows => {
      const neighbour = rows[(pick + 1) % rows.length]!;
      rows[pick % rows.length]![column] =
        value === undefined ? neighbour[column] : value;
    });
    const mayRestore = jest.fn(yes);
    const result = await restoreFile(app, await parts.seal(), {
      mayRestore,
    }).catch(error => error);
    const asked = mayRestore.mock.calls.length > 0;
    outcomes.add(asked);
    expect(result).toEqual(asked ? true : expect.any(Refusal));
    if (asked) await app.restart();
    expect(app.state().app.ready).toBe(true);
  };
  const anyValue = fc.option(fc.constantFrom<unknown>(...values), {
    nil: undefined,
    freq: 3,
  });
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.constantFrom(...cells)),
      fc.nat(),
      anyValue,
      isSettledBeforeAsking,
    ),
    { seed: 5, numRuns: 80 },
  );
  expect(outcomes.size).toBe(2);
});
