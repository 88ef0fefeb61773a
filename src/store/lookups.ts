import type { Thunk } from '.';
import { readBooking } from '../database/bookings';
import { readSpecialists } from '../database/cards';
import { readPhotos } from '../database/photos';
import { findRow } from '../database/tables';
import type { Sql } from '../types/sql';
import { distinctNames, matchKey } from '../utils/text';
import { selectCards } from './selectors';

// What one screen reads for itself, and no other needs to see.

const lookUp =
  <Found>(read: (sql: Sql) => Promise<Found>): Thunk<Promise<Found>> =>
  (_, __, { db }) =>
    db.read(read);

export const findTopUp = (id: string) =>
  lookUp(sql => findRow(sql, 'topUps', id));

export const findBooking = (id: string) => lookUp(sql => readBooking(sql, id));

export const findVisit = (id: string) =>
  lookUp(async sql => {
    const visit = await findRow(sql, 'visits', id);
    return visit && { ...visit, photos: await readPhotos(sql, [id]) };
  });

/** Those whom the user has seen at a store, the most recent first. */
export const findSpecialists =
  (storeName: string): Thunk<Promise<string[]>> =>
  async (_, getState, { db }) => {
    const store = matchKey(storeName);
    const ids = selectCards(getState())
      .filter(card => matchKey(card.storeName) === store)
      .map(({ id }) => id);
    return distinctNames(await db.read(sql => readSpecialists(sql, ids)));
  };
