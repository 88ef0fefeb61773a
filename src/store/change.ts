import type { Thunk } from '.';
import { readCardTotals } from '../database/cardTotals';
import { findRow, updateRow, type Table } from '../database/tables';
import { t } from '../i18n';
import type { Format } from '../i18n/format';
import { balanceOf, hasBalance } from '../rules/balance';
import type { Records } from '../types/records';
import type { Sql } from '../types/sql';
import type { Now } from '../types/time';
import type { CardTotals } from '../types/views';
import { nowOn } from '../utils/days';
import { quietly } from '../utils/promises';
import { Refusal } from '../utils/refusal';
import { tick } from './clock';
import { syncReminders } from './reminders';
import { selectFormat } from './selectors';
import { cardsChanged } from './slices/cards';

export interface Change {
  sql: Sql;
  now: Now;
  format: Format;
  /** Marks a card as changed, as do `card` and `row`. */
  touch(cardId: string): void;
  /** A card as it was before this change. */
  card(id: string): CardTotals;
  row<Name extends Exclude<Table, 'cards'>>(
    table: Name,
    id: string,
  ): Promise<Records[Name]>;
}

/** Reads the changed cards. A closed one keeps a balance of zero whatever has changed. */
const settle = async (sql: Sql, now: Now, ids: string[]) => {
  const cards = await readCardTotals(sql, now, ids);
  let corrected = false;
  for (const card of cards) {
    if (!card.closure || !hasBalance(card) || balanceOf(card) === 0) continue;
    const units = card.closure.units - balanceOf(card);
    await updateRow(sql, 'adjustments', card.closure.id, { units });
    corrected = true;
  }
  return {
    ids,
    cards: corrected ? await readCardTotals(sql, now, ids) : cards,
  };
};

const existing = <Found>(found: Found | undefined) => {
  if (!found) throw new Refusal(t('common.gone'));
  return found;
};

/** One user action: one transaction, then its cards redrawn, and later the reminders. */
export const change =
  <Result>(work: (tools: Change) => Promise<Result>): Thunk<Promise<Result>> =>
  async (dispatch, getState, { db, clock, phone }) => {
    const transaction = async (sql: Sql) => {
      const now = nowOn(clock);
      const touched = new Set<string>();
      const result = await work({
        sql,
        now,
        format: selectFormat(getState()),
        touch: id => touched.add(id),
        card: id => {
          touched.add(id);
          return existing(getState().cards[id]);
        },
        row: async (table, id) => {
          const found = existing(await findRow(sql, table, id));
          if ('cardId' in found) touched.add(found.cardId);
          return found;
        },
      });
      return { result, changed: await settle(sql, now, [...touched]) };
    };
    const { result } = await db.write(transaction, ({ changed }) =>
      dispatch(cardsChanged(changed)),
    );

    const followUp = async () => {
      await phone.afterPaint();
      await dispatch(tick());
      await dispatch(syncReminders({ mayAsk: true }));
    };
    quietly(followUp());
    return result;
  };
