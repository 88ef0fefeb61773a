import { COLUMNS, TABLES } from '../../src/database/tables';
import type { Sql } from '../../src/types/sql';
import { complete } from '../store/actions';
import { startApp, type App } from '../support/app';
import { addCard, book, logVisit, topUp } from '../support/builders';

const write = <Result>(app: App, work: (sql: Sql) => Promise<Result>) =>
  app.run((_, __, { db }) => db.write(work));

test('the listed columns are those of the tables', async () => {
  const app = await startApp();
  for (const table of TABLES) {
    const columns = await write(app, sql =>
      sql.all<{ name: string }>(`PRAGMA table_info(${table})`),
    );
    expect(columns.map(({ name }) => name)).toEqual(COLUMNS[table]);
  }
});

test.each([
  [`UPDATE visits SET cardId = 'none'`, 'FOREIGN KEY'],
  ['UPDATE visits SET bookingId = (SELECT id FROM bookings)', 'UNIQUE'],
  ['UPDATE topUps SET isOpening = 1', 'UNIQUE'],
  ['UPDATE topUps SET paidAmount = 1.5', 'cannot store REAL'],
  ['UPDATE topUps SET paidAmount = -1', 'CHECK'],
  ['UPDATE visits SET rating = 6', 'CHECK'],
  [`UPDATE cards SET kind = 'gift'`, 'CHECK'],
  [`UPDATE cards SET expiresAt = '2027-03-01'`, 'CHECK'],
])('the database itself refuses %s', async (statement, reason) => {
  const app = await startApp();
  const id = await addCard(app);
  await topUp(app, id, { paidAmount: '1', addedUnits: '1' });
  await logVisit(app, id);
  await complete(app, await book(app, id));
  // Foreign keys are off again on each new connection.
  await app.restart();
  await expect(write(app, sql => sql.exec(statement))).rejects.toThrow(reason);
});
