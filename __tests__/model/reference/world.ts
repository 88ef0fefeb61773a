// The reference is the product's rules written a second time, as plainly as
// possible. It imports nothing from src, and counts days one by one.

/** Days since 1970. */
export type Day = number;

export interface Span {
  from: Day;
  to: Day;
}

export interface Card {
  id: string;
  store: string;
  category: string;
  kind: 'count' | 'value' | 'period';
  currency: 'USD' | 'JPY' | 'KWD';
  opened: Day;
  expires: Day | null;
  archived: boolean;
  dismissedAfter: Day;
}

export interface Entry {
  id: string;
  cardId: string;
}

/** The opening purchase has its card's id. */
export interface Purchase extends Entry {
  day: Day;
  paid: number;
  added: number;
  bonus: number;
  term: Span | null;
}

export interface Visit extends Entry {
  at: number;
  offset: number;
  day: Day;
  used: number;
  bookingId: string | null;
  /** Digests of the files. */
  photos: string[];
}

export interface Booking extends Entry {
  at: number;
  remindMinutes: number | null;
  outcome: 'cancelled' | 'missed' | null;
}

export interface Adjustment extends Entry {
  reason: 'alreadyUsed' | 'matched' | 'noShow' | 'closed';
  day: Day;
  units: number;
  refund: number;
  bookingId: string | null;
}

export interface Pause extends Entry, Span {
  movesExpiry: boolean;
}

export const noData = () => ({
  cards: new Map<string, Card>(),
  purchases: new Map<string, Purchase>(),
  visits: new Map<string, Visit>(),
  bookings: new Map<string, Booking>(),
  adjustments: new Map<string, Adjustment>(),
  pauses: new Map<string, Pause>(),
  settings: {
    currency: null as string | null,
    smartReminders: true,
    leadDays: 2,
    expiryAlerts: true,
  },
});

export type Data = ReturnType<typeof noData>;

export const newWorld = () => ({
  data: noData(),
  cloud: null as Data | null,
  notifications: 'unasked' as 'unasked' | 'allowed' | 'denied',
});

export type World = ReturnType<typeof newWorld>;

/** The ids that the app gave to the records with a label, the earliest first. */
export type IdOf = (label: string, index?: number) => string;

export class Refused extends Error {}

export const refuseIf = (condition: unknown) => {
  if (condition) throw new Refused();
};

export const get = <Row>(table: Map<string, Row>, id: string) => {
  refuseIf(!table.has(id));
  return table.get(id)!;
};

export const put = <Row extends { id: string }>(
  table: Map<string, Row>,
  row: Row,
) => {
  table.set(row.id, row);
};

export const all = <Row>(table: Map<string, Row>) => [...table.values()];

export const of = <Row extends Entry>(
  card: { id: string },
  table: Map<string, Row>,
) => all(table).filter(row => row.cardId === card.id);

export const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
