import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Counts } from '../database/snapshot';
import { COLUMNS, TABLES, type Table } from '../database/tables';
import type { CardKind, Records } from '../types/records';
import type { SqlValue } from '../types/sql';
import { damaged } from './problems';
import { ROW_SCHEMAS } from './rowSchemas';

/** A row's values, in column order. */
export type Values = SqlValue[];

const listOf = weakMapMemoize((schema: z.ZodType) => z.array(schema));

const hasShape = <Name extends Table>(
  table: Name,
  rows: unknown,
): rows is Values[] => {
  const columns = COLUMNS[table];
  return (
    Array.isArray(rows) &&
    rows.every(row => Array.isArray(row) && row.length === columns.length) &&
    // By column, since most repeat a few values and each needs checking only once.
    columns.every((column, index) => {
      const distinct = [...new Set(rows.map(row => row[index]))];
      return listOf(ROW_SCHEMAS[table][column]).safeParse(distinct).success;
    })
  );
};

const recordOf = <Name extends Table>(table: Name, values: Values) => {
  const record: Record<string, unknown> = {};
  COLUMNS[table].forEach((column, index) => (record[column] = values[index]));
  return record as unknown as Records[Name];
};

/** False if the key was taken already. */
const claim = (taken: Set<string>, key: string) =>
  taken.size < taken.add(key).size;

/**
 * Takes a bundle's rows in order, and refuses any that the database would
 * refuse or the app could not work with.
 */
export const createRowChecker = () => {
  const ids = Object.fromEntries(
    TABLES.map(table => [table, new Set()]),
  ) as Record<Table, Set<string>>;
  const kinds = new Map<string, CardKind>();
  const opened = new Set<string>();
  const singles = new Set<string>();
  let adjusted = 0;

  const claimBooking = (by: Table, id: string | null) =>
    id === null || (ids.bookings.has(id) && claim(singles, `${by} ${id}`));

  const fits: { [Name in Table]: (row: Records[Name]) => boolean } = {
    cards: ({ id, kind, category, customCategory, openedAt, expiresAt }) => {
      kinds.set(id, kind);
      return (
        (!customCategory || category === 'other') &&
        (expiresAt ?? openedAt) >= openedAt
      );
    },
    topUps: ({ cardId, isOpening, termStart, termEnd }) =>
      kinds.has(cardId) &&
      (!isOpening || claim(opened, cardId)) &&
      (kinds.get(cardId) === 'period'
        ? termStart !== null && termEnd !== null && termEnd > termStart
        : termStart === null && termEnd === null),
    bookings: ({ cardId }) => kinds.has(cardId),
    visits: ({ cardId, bookingId }) =>
      kinds.has(cardId) && claimBooking('visits', bookingId),
    photos: ({ visitId }) => ids.visits.has(visitId),
    adjustments: ({ cardId, reason, units, refundAmount, bookingId }) =>
      kinds.has(cardId) &&
      // SQLite's sum() fails on an overflow.
      Number.isSafeInteger((adjusted += Math.abs(units))) &&
      (refundAmount === 0 || reason === 'closed') &&
      (reason === 'matched' ||
        reason === 'noShow' ||
        claim(singles, `${reason} ${cardId}`)) &&
      claimBooking('adjustments', bookingId),
    pauses: ({ cardId, firstDay, lastDay }) =>
      kinds.has(cardId) && lastDay >= firstDay,
  };

  return {
    check: <Name extends Table>(table: Name, rows: unknown) => {
      if (!hasShape(table, rows)) throw damaged();
      for (const values of rows) {
        const record = recordOf(table, values);
        if (!claim(ids[table], record.id) || !fits[table](record))
          throw damaged();
      }
      return rows;
    },
    finish: (counts: Counts) => {
      const allCame = TABLES.every(table => ids[table].size === counts[table]);
      if (!allCame || opened.size !== counts.cards) throw damaged();
    },
  };
};
