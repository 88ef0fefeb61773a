import type { State, Thunk } from '.';
import { readBookings } from '../database/bookings';
import { readTimeline } from '../database/entries';
import type { Sql } from '../types/sql';
import type { Instant } from '../types/time';
import type { PageRange } from '../types/views';
import {
  listLoaded,
  type ListKey,
  type LoadedList,
  type RowOf,
} from './slices/lists';

export const PAGE_SIZE = 30;

export const timelineKey = (cardId: string) => `timeline/${cardId}` as const;

const readPage = (
  sql: Sql,
  key: ListKey,
  at: Instant,
  range: PageRange,
): Promise<RowOf<ListKey>[]> =>
  key === 'upcoming' || key === 'past'
    ? readBookings(sql, key, at, range)
    : readTimeline(sql, key.slice(timelineKey('').length), range);

export const selectList = <Key extends ListKey>(state: State, key: Key) =>
  state.lists[key] as LoadedList<RowOf<Key>> | undefined;

/** Reads a list again, as far as it has been read, and with `more` a page further. */
export const loadList =
  (key: ListKey, { more = false } = {}): Thunk =>
  (dispatch, getState, { db, clock }) =>
    db.read(async sql => {
      const { lists, app } = getState();
      const before = lists[key];
      const shown = before?.rows ?? [];
      const wanted = Math.max(PAGE_SIZE, shown.length + (more ? PAGE_SIZE : 0));
      // After a change, the rows so far may no longer line up with the next page.
      const goesOn = more && before?.revision === app.revision;
      const kept = goesOn ? shown : [];
      const at = goesOn ? before.at : clock.now();
      const limit = wanted - kept.length;
      const page = await readPage(sql, key, at, {
        offset: kept.length,
        limit: limit + 1,
      });
      const rows = [...kept, ...page.slice(0, limit)];
      const list = {
        rows,
        hasMore: page.length > limit,
        revision: app.revision,
        at,
      };
      dispatch(listLoaded({ key, list }));
    });
