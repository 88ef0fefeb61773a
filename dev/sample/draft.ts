import type {
  Adjustment,
  Booking,
  Card,
  Records,
  TopUp,
  Visit,
} from '../../src/types/records';
import type { Now, TimeOfDay } from '../../src/types/time';
import { addDays, DAY_MS, instantOf } from '../../src/utils/days';
import { createRandom } from './random';

export type Rows = { [Table in keyof Records]: Records[Table][] };

/** A photo that is still to be drawn. */
export interface Receipt {
  id: string;
  card: Card;
  visit: Visit;
}

type CardFacts = Pick<Card, 'storeName' | 'serviceName' | 'category' | 'kind'> &
  Partial<Card>;

/** Collects a sample's rows. Each `on` counts days from today, so -1 is yesterday. */
export const createDraft = (now: Now) => {
  const random = createRandom();
  const rows: Rows = {
    cards: [],
    topUps: [],
    bookings: [],
    visits: [],
    photos: [],
    adjustments: [],
    pauses: [],
  };
  const receipts: Receipt[] = [];
  const day = (on: number) => addDays(now.today, on);
  const at = (on: number, time: TimeOfDay = '08:00') =>
    instantOf(day(on), time, now.zone);

  const add = <Table extends keyof Rows>(table: Table, row: Records[Table]) => {
    rows[table].push(row);
    return row;
  };

  const historyOf = (card: Card) => {
    const entry = (createdAt: number) => ({
      id: random.id(),
      cardId: card.id,
      createdAt: Math.min(now.at, createdAt),
    });
    return {
      topUp: (on: number, facts: Partial<TopUp>) =>
        add('topUps', {
          ...entry(at(on)),
          day: day(on),
          paidAmount: 0,
          addedUnits: 0,
          bonusUnits: 0,
          termStart: null,
          termEnd: null,
          isOpening: 0,
          note: null,
          ...facts,
        }),
      visit: (on: number, time: TimeOfDay, facts: Partial<Visit> = {}) => {
        const visitedAt = at(on, time);
        return add('visits', {
          ...entry(visitedAt),
          visitedAt,
          utcOffsetMin: now.zone(visitedAt),
          day: day(on),
          specialist: null,
          usedUnits: 1,
          rating: null,
          notes: null,
          bookingId: null,
          ...facts,
        });
      },
      receipt: (visit: Visit) =>
        receipts.push({ id: random.id(), card, visit }),
      book: (scheduledAt: number, facts: Partial<Booking> = {}) => {
        const made = entry(Math.max(card.createdAt, scheduledAt - 7 * DAY_MS));
        return add('bookings', {
          ...made,
          scheduledAt,
          specialist: null,
          reminderOffsetMin: 60,
          notificationId: `booking-${made.id}`,
          note: null,
          outcome: null,
          source: 'user',
          ...facts,
        });
      },
      adjust: (
        on: number,
        facts: Pick<Adjustment, 'reason' | 'units'> & Partial<Adjustment>,
      ) =>
        add('adjustments', {
          ...entry(at(on, '20:00')),
          day: day(on),
          refundAmount: 0,
          note: null,
          bookingId: null,
          ...facts,
        }),
      pause: (from: number, to: number) =>
        add('pauses', {
          ...entry(at(from)),
          firstDay: day(from),
          lastDay: day(to),
          movesExpiry: 1,
        }),
    };
  };

  const openCard = (on: number, facts: CardFacts, purchase: Partial<TopUp>) => {
    const history = historyOf(
      add('cards', {
        id: random.id(),
        customCategory: null,
        currency: 'USD',
        openedAt: day(on),
        expiresAt: null,
        memberNumber: null,
        note: null,
        dismissedAfter: null,
        archivedAt: null,
        createdAt: at(on),
        updatedAt: facts.archivedAt ?? at(on),
        ...facts,
      }),
    );
    history.topUp(on, { ...purchase, isOpening: 1 });
    return history;
  };

  return { now, random, rows, receipts, day, at, openCard };
};

export type Draft = ReturnType<typeof createDraft>;
