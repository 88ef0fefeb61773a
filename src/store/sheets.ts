import type { Thunk } from '.';
import { checkCapacity } from '../database/capacity';
import { readCardTotals } from '../database/cardTotals';
import { readAllHistory } from '../database/entries';
import { insertCards } from '../database/cards';
import { t } from '../i18n';
import { cardRows, rowCountOf } from '../sheets/cardRows';
import { cardsSheet } from '../sheets/cardsSheet';
import { historySheet } from '../sheets/historySheet';
import { previewOf, type Choices, type Preview } from '../sheets/preview';
import type { SheetCard } from '../sheets/row';
import { inSlices } from '../sheets/slices';
import { checkSheetSize, readTable, type Table } from '../sheets/table';
import type { Sql } from '../types/sql';
import { nowOn } from '../utils/days';
import { newId } from '../utils/ids';
import { sortBy } from '../utils/lists';
import { sumOf } from '../utils/math';
import { quietly } from '../utils/promises';
import { Refusal } from '../utils/refusal';
import { change } from './change';
import {
  selectCards,
  selectCurrency,
  selectFormat,
  selectToday,
} from './selectors';

/** Resolves to the path of a copy in the scratch folder, or to null if the user backs out. */
export const pickSheet =
  (): Thunk<Promise<string | null>> =>
  async (_, __, { files, scratch, sharing, outings }) => {
    const picked = await outings.during(() => sharing.pickFile());
    if (!picked) return null;
    try {
      checkSheetSize((await files.size(picked)) ?? 0);
      const path = await scratch.pathFor(`${newId()}.csv`);
      await files.move(picked, path);
      return path;
    } finally {
      await quietly(files.remove(picked));
    }
  };

export const openSheet =
  (path: string): Thunk<Promise<Table>> =>
  async (_, __, { files }) =>
    readTable(await files.readBytes(path));

const checkRoomFor = (sql: Sql, cards: SheetCard[]) =>
  checkCapacity(sql, { rowCount: sumOf(cards, rowCountOf) });

export interface SheetPreview extends Preview {
  /** Names the limit that the import would pass. */
  noRoom: string | null;
}

/** Writes nothing. */
export const previewSheet =
  (
    table: Table,
    choices: Choices = {},
    signal?: AbortSignal,
  ): Thunk<Promise<SheetPreview>> =>
  async (_, getState, { db, phone }) => {
    const state = getState();
    const preview = await previewOf(table, choices, {
      format: selectFormat(state),
      today: selectToday(state),
      currency: selectCurrency(state),
      cards: selectCards(state),
      breathe: async () => {
        await phone.afterPaint();
        if (signal?.aborted) throw new Error('The preview is no longer wanted');
      },
    });
    try {
      await db.read(sql => checkRoomFor(sql, preview.cards));
      return { ...preview, noRoom: null };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ...preview, noRoom: error.message };
    }
  };

/** Adds all the cards or none. */
export const importCards =
  (cards: SheetCard[]): Thunk =>
  (dispatch, _, { phone }) =>
    dispatch(
      change(async ({ sql, now, touch }) => {
        await checkRoomFor(sql, cards);
        const rows = await inSlices(cards, phone.afterPaint, each =>
          cardRows(each, now),
        );
        rows.forEach(({ card }) => touch(card.id));
        await insertCards(sql, rows);
      }),
    );

/** The share sheet takes one file, so it opens twice: for the cards, then for the history. */
export const exportSheets =
  (): Thunk =>
  async (
    _,
    getState,
    { db, clock, files, phone, scratch, sharing, outings },
  ) => {
    const now = nowOn(clock);
    const [unsorted, history] = await db.read(
      async sql =>
        [await readCardTotals(sql, now), await readAllHistory(sql)] as const,
    );
    if (unsorted.length === 0) throw new Refusal(t('sheets.nothingToExport'));
    const cards = sortBy(unsorted, card => `${card.pair}\n${card.openedAt}`);
    const mark = selectFormat(getState()).decimalMark;

    const save = async (name: string, text: string) => {
      const path = await scratch.pathFor(`Stampwell-${name}-${now.today}.csv`);
      await files.writeText(path, text);
      return path;
    };
    const paths = [
      await save('cards', await cardsSheet(cards, mark, phone.afterPaint)),
      await save(
        'history',
        await historySheet(cards, history, mark, phone.afterPaint),
      ),
    ];
    for (const path of paths) {
      await outings.during(() => sharing.shareFile(path, 'csv'));
    }
  };
