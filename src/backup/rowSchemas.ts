import { z } from 'zod';
import { CURRENCIES } from '../config/currencies';
import { LIMITS } from '../config/limits';
import type { Table } from '../database/tables';
import { isAllowedDay } from '../rules/forms/fields';
import {
  ADJUSTMENT_REASONS,
  BOOKING_OUTCOMES,
  BOOKING_SOURCES,
  CARD_KINDS,
  CATEGORIES,
  type Records,
} from '../types/records';
import { isDay } from '../utils/days';
import { fitsIn } from '../utils/text';

// What came from the phone's clock was never held to the forms' years, and clocks can be wrong.
const CLOCK = { from: '1969-12-31', until: '2200-01-01' };
export const instant = z
  .int()
  .min(Date.parse(CLOCK.from))
  .max(Date.parse(CLOCK.until));
const clockDay = z
  .string()
  .refine(text => isDay(text) && text >= CLOCK.from && text <= CLOCK.until);
const typedDay = z.string().refine(isAllowedDay);

/** Half an emoji comes back from SQLite as up to three of these. */
const UNREADABLE = /\ufffd/g;

const textUpTo = (most: number) =>
  z
    .string()
    .refine(
      text =>
        text !== '' &&
        fitsIn(text.replace(UNREADABLE, ''), most) &&
        !text.includes('\0'),
    );
const name = textUpTo(LIMITS.nameLength);
const note = textUpTo(LIMITS.noteLength).nullable();

const id = z.string().regex(/^[\w-]{1,64}$/);
const flag = z.literal([0, 1]);

const HIGHEST_CAP = Math.max(...[...CURRENCIES.values()].map(({ cap }) => cap));
const amount = z.int().min(0).max(HIGHEST_CAP);

/** What each column may hold. */
export const ROW_SCHEMAS: {
  [Name in Table]: {
    [Column in keyof Records[Name]]: z.ZodType<Records[Name][Column]>;
  };
} = {
  cards: {
    id,
    storeName: name,
    serviceName: name,
    category: z.enum(CATEGORIES),
    customCategory: name.nullable(),
    kind: z.enum(CARD_KINDS),
    currency: z.enum([...CURRENCIES.keys()]),
    openedAt: clockDay,
    expiresAt: typedDay.nullable(),
    memberNumber: name.nullable(),
    note,
    dismissedAfter: clockDay.nullable(),
    archivedAt: instant.nullable(),
    createdAt: instant,
    updatedAt: instant,
  },
  topUps: {
    id,
    cardId: id,
    day: clockDay,
    paidAmount: amount,
    addedUnits: amount,
    bonusUnits: amount,
    termStart: typedDay.nullable(),
    termEnd: typedDay.nullable(),
    isOpening: flag,
    note,
    createdAt: instant,
  },
  bookings: {
    id,
    cardId: id,
    scheduledAt: instant,
    specialist: name.nullable(),
    reminderOffsetMin: z
      .int()
      .min(1)
      .max(LIMITS.reminderDays * 24 * 60)
      .nullable(),
    notificationId: id.nullable(),
    note,
    outcome: z.enum(BOOKING_OUTCOMES).nullable(),
    source: z.enum(BOOKING_SOURCES),
    createdAt: instant,
  },
  visits: {
    id,
    cardId: id,
    visitedAt: instant,
    utcOffsetMin: z
      .int()
      .min(-18 * 60)
      .max(18 * 60),
    day: clockDay,
    specialist: name.nullable(),
    usedUnits: amount,
    rating: z.literal([1, 2, 3, 4, 5, null]),
    notes: note,
    bookingId: id.nullable(),
    createdAt: instant,
  },
  photos: {
    id,
    visitId: id,
    path: z.string(),
    width: z.int().min(1),
    height: z.int().min(1),
    bytes: z.int().min(0),
    createdAt: instant,
  },
  adjustments: {
    id,
    cardId: id,
    reason: z.enum(ADJUSTMENT_REASONS),
    day: clockDay,
    // It can cancel out a balance that many top-ups built.
    units: z.int(),
    refundAmount: amount,
    note,
    bookingId: id.nullable(),
    createdAt: instant,
  },
  pauses: {
    id,
    cardId: id,
    firstDay: typedDay,
    lastDay: typedDay,
    movesExpiry: flag,
    createdAt: instant,
  },
};
