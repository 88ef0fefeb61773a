import { LIMITS } from '../../src/config/limits';
import { importCards, pickSheet } from '../../src/store/sheets';
import { startApp } from '../support/app';
import { logVisit, topUp } from '../support/builders';
import { importOn, previewOn } from './phone';
import { sheetOf } from './reading';

const DATED = { 'Opening date': '2027-01-05' };

const linesOf = (rows: { line: number }[]) => rows.map(({ line }) => line);

test('the preview writes nothing, and the import adds the good rows', async () => {
  const app = await startApp();
  const { cards, badRows } = await previewOn(
    app,
    sheetOf([{ 'Already used': '4' }, { 'Amount paid': 'lots' }]),
  );
  expect(linesOf(badRows)).toEqual([3]);
  expect(await app.rows('cards')).toEqual([]);

  await app.run(importCards(cards));
  await app.restart();
  expect(Object.values(app.state().cards)).toMatchObject([
    { paid: 30000, added: 10, adjusted: -4, visitCount: 0 },
  ]);
});

test('backing out of the file picker is no error', async () => {
  expect(await (await startApp()).run(pickSheet())).toBeNull();
});

test('an import that fails at its last table leaves nothing', async () => {
  const app = await startApp();
  const { cards } = await previewOn(
    app,
    sheetOf([{}, { 'Already used': '4' }]),
  );
  await app.run((_, __, { db }) =>
    db.write(sql =>
      sql.exec(
        `CREATE TRIGGER failing BEFORE INSERT ON adjustments BEGIN SELECT RAISE(FAIL, 'Disk full'); END`,
      ),
    ),
  );
  await expect(app.run(importCards(cards))).rejects.toMatchObject({
    message: 'Disk full',
  });
  expect(await app.rows('cards')).toEqual([]);
  expect(app.state().cards).toEqual({});
});

test('the preview foresees the limit on records', async () => {
  const app = await startApp();
  await app.run((_, __, { db }) =>
    db.write(sql =>
      sql.run('UPDATE stored SET rowCount = ?', [LIMITS.rows - 2]),
    ),
  );
  expect((await previewOn(app, sheetOf([{}]))).noRoom).toBeNull();
  const { cards, noRoom } = await previewOn(
    app,
    sheetOf([{ 'Already used': '1' }]),
  );
  expect(noRoom).toContain('at most 100,000 records');
  await expect(app.run(importCards(cards))).rejects.toThrow(noRoom!);
});

test.each([DATED, {}])(
  'a sheet with %j is skipped the second time, after its card has been used',
  async cells => {
    const app = await startApp();
    await importOn(app, sheetOf([cells]));
    const [cardId = ''] = Object.keys(app.state().cards);
    await app.comeBack('2027-04-01T12:00Z');
    await logVisit(app, cardId);
    await topUp(app, cardId, { paidAmount: '50', addedUnits: '2' });

    const again = await previewOn(
      app,
      sheetOf([
        { ...cells, Store: ' JUNIPER ' },
        { 'Opening date': '2027-02-01' },
      ]),
    );
    expect(linesOf(again.existing)).toEqual([2]);
    expect(linesOf(again.cards)).toEqual([3]);
  },
);

test('equal rows are equal cards, and each is skipped only once', async () => {
  const app = await startApp();
  const { cards } = await importOn(app, sheetOf([DATED, DATED]));
  expect(cards.map(({ sameAs }) => sameAs)).toEqual([undefined, 2]);
  expect(
    linesOf((await previewOn(app, sheetOf([DATED, DATED, DATED]))).cards),
  ).toEqual([4]);
});

test.each(['Amount paid', 'Member number', 'Already used'])(
  'of two rows that differ in %s, the right one is skipped',
  async column => {
    const app = await startApp();
    const [other, mine] = [
      { ...DATED, [column]: '1' },
      { ...DATED, [column]: '2' },
    ];
    await importOn(app, sheetOf([mine]));
    expect(
      linesOf((await previewOn(app, sheetOf([other, mine]))).existing),
    ).toEqual([3]);
  },
);

test('another member’s card is not taken for the one in the app', async () => {
  const app = await startApp();
  await importOn(app, sheetOf([{ ...DATED, 'Member number': '1' }]));
  const { existing } = await previewOn(
    app,
    sheetOf([{ ...DATED, 'Member number': '2' }]),
  );
  expect(existing).toEqual([]);
});
