import type { Thunk } from '.';
import { readHistory } from '../database/entries';
import { statementOf } from '../rules/history';
import { selectFormat } from './selectors';

/** Android passes shared text between apps in a buffer of 1 MB, and crashes well before it is full. */
const LONGEST_SHARED_TEXT = 50_000;

export const shareStatement =
  (cardId: string): Thunk =>
  async (_, getState, { db, files, scratch, sharing, outings }) => {
    const history = await db.read(sql => readHistory(sql, cardId));
    const state = getState();
    const card = state.cards[cardId];
    if (!card) return;
    const text = statementOf(
      card,
      history,
      state.clock.today,
      selectFormat(state),
    );
    if (text.length <= LONGEST_SHARED_TEXT) {
      return outings.during(() => sharing.shareText(text));
    }
    const path = await scratch.pathFor('statement.txt');
    await files.writeText(path, text);
    await outings.during(() => sharing.shareFile(path, 'txt'));
  };
