import type {
  AdjustmentReason,
  Booking,
  Card,
  Minor,
  Pause,
  Photo,
  TopUp,
  Units,
  Visit,
} from './records';
import type { Day, DayRange, Instant } from './time';

export interface Term extends DayRange {
  topUpId: string;
  price: Minor;
}

/** A card with the sums and the last few facts of its history: all that the rules need. */
export interface CardTotals extends Card {
  /** The same for all cards of one store and service. */
  pair: string;
  paid: Minor;
  added: Units;
  bonus: Units;
  /** By visits. */
  used: Units;
  adjusted: Units;
  visitCount: number;
  /** Whether it has an entry that the card form does not hold. */
  hasHistory: 0 | 1;
  opening: Pick<
    TopUp,
    'id' | 'paidAmount' | 'addedUnits' | 'bonusUnits' | 'termStart' | 'termEnd'
  >;
  alreadyUsed: { day: Day; units: Units } | null;
  closure: { id: string; day: Day; units: Units; refundAmount: Minor } | null;
  /** As bought, the earliest first, as are the pauses. */
  terms: Term[];
  pauses: Pick<Pause, 'id' | 'firstDay' | 'lastDay' | 'movesExpiry'>[];
  lastVisit: Pick<Visit, 'visitedAt' | 'utcOffsetMin' | 'specialist'> | null;
  /** The last days with a visit, the latest first, as are the charges. */
  recentDays: Day[];
  recentCharges: Units[];
  /** What visits used in the days that set the pace. */
  recentUse: Units;
  /** The first and the last of the bookings that are still scheduled. */
  nextBooking: Pick<Booking, 'id' | 'scheduledAt'> | null;
  bookedUntil: Instant | null;
}

export type PhotoView = Pick<Photo, 'id' | 'path' | 'width' | 'height'>;

/** A line of a card's history. */
export interface Entry {
  kind: 'opening' | 'topUp' | 'visit' | 'pause' | AdjustmentReason;
  id: string;
  cardId: string;
  day: Day;
  /** Orders a day's entries. For a visit, it is the visit's time. */
  at: Instant;
  /** What it adds to the balance. */
  units: Units;
  bonusUnits: Units;
  /** Paid for a top-up, or refunded on closing. */
  amount: Minor;
  note: string | null;
  /** Of a term or a pause. */
  firstDay: Day | null;
  lastDay: Day | null;
  utcOffsetMin: number | null;
  specialist: string | null;
  rating: number | null;
}

export interface TimelineEntry extends Entry {
  photos: PhotoView[];
}

export interface BookingView extends Booking {
  visitId: string | null;
  /** Whether the store charged for it as a no-show. */
  charged: 0 | 1;
}

export interface PageRange {
  offset: number;
  limit: number;
}

/** What happened in a period, by card. */
export interface Activity {
  /** `month` is YYYY-MM. */
  payments: { cardId: string; month: string; paid: Minor }[];
  visits: { cardId: string; count: number }[];
}
