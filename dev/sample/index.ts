import { openDatabase } from '../../src/database/open';
import { insertRows, TABLES } from '../../src/database/tables';
import type { Services } from '../../src/services';
import { nowOn } from '../../src/utils/days';
import { ACTIVE_CARDS } from './demoActive';
import { ENDED_CARDS } from './demoEnded';
import { createDraft } from './draft';
import { atFullSize, writePhotos, type DrawReceipt } from './photos';
import { draftShape, SHAPES, type Shape } from './shape';

export type Sample = 'demo' | Shape;

export const SAMPLES = { demo: 'demo', ...SHAPES } as const;

export type SampleName = keyof typeof SAMPLES;

/** For before the app starts. Resolves to false, having changed nothing, if there are cards. */
export const fillIfEmpty = async (
  {
    clock,
    files,
    openSqlite,
  }: Pick<Services, 'clock' | 'files' | 'openSqlite'>,
  sample: Sample,
  drawReceipt: DrawReceipt,
) => {
  const connection = await openSqlite();
  const db = await openDatabase(connection);
  try {
    const [anyCard] = await db.read(sql =>
      sql.all('SELECT id FROM cards LIMIT 1'),
    );
    if (anyCard) return false;

    const draft = createDraft(nowOn(clock));
    if (sample === 'demo')
      [...ACTIVE_CARDS, ...ENDED_CARDS].forEach(add => add(draft));
    else draftShape(draft, sample);

    const draw = sample === 'demo' ? drawReceipt : atFullSize(drawReceipt);
    draft.rows.photos = await writePhotos(draft.receipts, draw, files, db);
    await db.write(async sql => {
      for (const table of TABLES)
        await insertRows(sql, table, draft.rows[table]);
    });
    return true;
  } finally {
    await connection.close();
  }
};
