import { LIMITS } from '../../src/config/limits';
import {
  CARD_KINDS,
  CATEGORIES,
  type Category,
  type TopUp,
} from '../../src/types/records';
import type { Draft } from './draft';

/** How many of each thing a sample has in all. They are dealt evenly to its cards. */
export interface Shape {
  cards: number;
  /** One for each card, unless given. */
  stores?: number;
  /** Opening purchases included, so never fewer than the cards. */
  topUps?: number;
  visits?: number;
  /** Of 300 KB, one on each of the latest visits. */
  photos?: number;
  futureBookings?: number;
  /** Each completed by one of the latest visits. */
  pastBookings?: number;
}

export const SHAPES = {
  usual: {
    cards: 30,
    topUps: 150,
    visits: 2000,
    photos: 200,
    futureBookings: 10,
    pastBookings: 100,
  },
  large: {
    cards: 300,
    topUps: 1500,
    visits: 20_000,
    photos: 2000,
    futureBookings: 100,
    pastBookings: 1000,
  },
} satisfies Record<string, Shape>;

const STORE_WORDS = ['Alder', 'Birch', 'Clover', 'Dune', 'Ember', 'Fable'];
const STORE_KINDS = ['Studio', 'House', 'Club', 'Rooms', 'Corner'];
const SPECIALISTS = ['Mia', 'Noor', 'Theo', 'Sam', 'Priya'];
const SERVICES: Record<Category, string> = {
  nails: 'Manicure',
  lashes: 'Lash refill',
  beauty: 'Facial',
  gym: 'Training',
  swim: 'Swim lessons',
  footcare: 'Pedicure',
  other: 'Massage',
};
const PRICE = 30_00;
const LONGEST_HISTORY_DAYS = 3650;

const cycle = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length]!;

const storeNameOf = (index: number) => {
  const round = Math.floor(index / (STORE_WORDS.length * STORE_KINDS.length));
  const name = `${cycle(STORE_WORDS, index)} ${cycle(STORE_KINDS, index)}`;
  return round === 0 ? name : `${name} ${round + 1}`;
};

/** Card 0 is an active count card. Of each ten, one has expired and one is archived. */
const draftCard = (draft: Draft, shape: Shape, index: number) => {
  const { at, day, random } = draft;
  const shareOf = (total = 0) =>
    Math.floor((total + shape.cards - 1 - index) / shape.cards);
  const visits = shareOf(shape.visits);
  const topUps = Math.max(
    1,
    shape.topUps ? shareOf(shape.topUps) : Math.ceil(visits / 100),
  );
  const kind = cycle(CARD_KINDS, index);
  const category = cycle(CATEGORIES, index);
  const hasEnded = index % 10 >= 8;

  const historyDays = Math.max(
    2 * topUps,
    Math.min(LONGEST_HISTORY_DAYS, visits * (7 + random.below(15))),
  );
  const lastVisit = -1 - random.below(20) - (hasEnded ? 60 : 0);
  const opened = lastVisit - historyDays;
  const end = hasEnded ? lastVisit + 30 : 20 + random.below(300);
  const along = (step: number, steps: number) =>
    opened + Math.floor((historyDays * step) / steps);

  const visitsBought = Math.min(
    LIMITS.visitsPerEntry,
    Math.ceil(visits / topUps) + 4,
  );
  const unitsPerVisit = kind === 'value' ? PRICE : 1;
  const purchase = (step: number): Partial<TopUp> => ({
    paidAmount: visitsBought * PRICE,
    ...(kind === 'period'
      ? {
          termStart: day(along(step, topUps)),
          termEnd: day(step === topUps - 1 ? end : along(step + 1, topUps) - 1),
        }
      : {
          addedUnits: visitsBought * unitsPerVisit,
          bonusUnits: unitsPerVisit,
        }),
  });

  const card = draft.openCard(
    opened,
    {
      storeName: storeNameOf(index % (shape.stores ?? shape.cards)),
      serviceName: SERVICES[category],
      category,
      kind,
      expiresAt: kind !== 'period' && index % 2 === 0 ? day(end) : null,
      archivedAt: index % 10 === 9 ? at(end) : null,
    },
    purchase(0),
  );
  for (let step = 1; step < topUps; step++)
    card.topUp(along(step, topUps), purchase(step));

  for (let step = 1; step <= visits; step++) {
    const on = along(step, visits);
    const time = `${10 + random.below(9)}:${random.below(6)}0`;
    const specialist = cycle(SPECIALISTS, index + random.below(2));
    const isAmongLatest = (total?: number) => visits - step < shareOf(total);
    const visit = card.visit(on, time, {
      specialist,
      usedUnits: unitsPerVisit,
      rating: cycle([null, 5, 4, 5, 3], random.below(5)),
      notes: step % 8 === 0 ? 'Same as last time, and a little shorter' : null,
      bookingId: isAmongLatest(shape.pastBookings)
        ? card.book(at(on, time), { specialist }).id
        : null,
    });
    if (isAmongLatest(shape.photos)) card.receipt(visit);
  }

  const firstBooking = 1 + random.below(14);
  for (let week = 0; week < shareOf(shape.futureBookings); week++) {
    card.book(at(firstBooking + 7 * week, '11:00'), {
      specialist: cycle(SPECIALISTS, index),
    });
  }
};

export const draftShape = (draft: Draft, shape: Shape) => {
  for (let index = 0; index < shape.cards; index++)
    draftCard(draft, shape, index);
};
