import { MINUTE_MS } from '../../src/utils/days';
import type { Draft } from './draft';

const HOUR_MS = 60 * MINUTE_MS;

/** Running low, with a habit that gives a suggestion. */
const nails = ({ openCard, at }: Draft) => {
  const card = openCard(
    -123,
    {
      storeName: 'Juniper Nail Bar',
      serviceName: 'Gel manicure',
      category: 'nails',
      kind: 'count',
    },
    { paidAmount: 380_00, addedUnits: 10, bonusUnits: 1 },
  );
  const specialist = 'Mia';
  for (const on of [-123, -108, -94, -80, -65, -51, -37]) {
    card.visit(on, '17:30', { specialist, rating: on < -100 ? 4 : 5 });
  }
  card.receipt(card.visit(-23, '17:30', { specialist, rating: 4 }));
  const booking = card.book(at(-9, '17:30'), {
    specialist,
    source: 'suggestion',
  });
  card.receipt(
    card.visit(-9, '17:30', {
      specialist,
      rating: 5,
      notes: 'Short almond, shade 214',
      bookingId: booking.id,
    }),
  );
};

/** Topped up once, with a booking to come. */
const lashes = ({ openCard, at }: Draft) => {
  const card = openCard(
    -144,
    {
      storeName: 'Fern & Feather',
      serviceName: 'Lash refill',
      category: 'lashes',
      kind: 'value',
    },
    { paidAmount: 300_00, addedUnits: 300_00, bonusUnits: 45_00 },
  );
  const specialist = 'Noor';
  card.topUp(-60, {
    paidAmount: 300_00,
    addedUnits: 300_00,
    bonusUnits: 60_00,
    note: 'Anniversary offer',
  });
  for (const on of [-144, -123, -102, -81, -60, -39]) {
    card.visit(on, '11:00', { specialist, usedUnits: 60_00 });
  }
  card.receipt(
    card.visit(-18, '11:00', { specialist, usedUnits: 65_00, rating: 5 }),
  );
  card.book(at(3, '11:00'), {
    specialist,
    reminderOffsetMin: 24 * 60,
    note: 'Ask about a lighter curl',
  });
};

/** Unused for a while, so money is at risk. */
const facials = ({ openCard, at, day }: Draft) => {
  const card = openCard(
    -200,
    {
      storeName: 'Halcyon Skin Studio',
      serviceName: 'Facial',
      category: 'beauty',
      kind: 'count',
      expiresAt: day(100),
    },
    { paidAmount: 680_00, addedUnits: 8 },
  );
  const specialist = 'Elena';
  for (const on of [-200, -72])
    card.visit(on, '14:00', { specialist, rating: 4 });
  const missed = card.book(at(-30, '14:00'), { specialist, outcome: 'missed' });
  card.adjust(-30, { reason: 'noShow', units: -1, bookingId: missed.id });
};

/** A member number, and a booking that asks "Did you go?". */
const gym = ({ openCard, day, now }: Draft) => {
  const card = openCard(
    -150,
    {
      storeName: 'Ironbark Fitness',
      serviceName: 'Annual membership',
      category: 'gym',
      kind: 'period',
      memberNumber: '4417 2093',
      note: 'Guest pass on Fridays',
      dismissedAfter: day(-3),
    },
    { paidAmount: 540_00, termStart: day(-150), termEnd: day(214) },
  );
  for (let week = -146; week < -3; week += 7) {
    card.visit(week, '18:15');
    card.visit(week + 3, '07:30');
  }
  card.book((Math.floor(now.at / HOUR_MS) - 2) * HOUR_MS, {
    specialist: 'Theo',
    note: 'Strength class',
  });
};

/** Ending soon, with weekly bookings. */
const swimming = ({ openCard, at, day }: Draft) => {
  const card = openCard(
    -65,
    {
      storeName: 'Otter Lane Pool',
      serviceName: 'Swim lessons',
      category: 'swim',
      kind: 'count',
      expiresAt: day(25),
    },
    { paidAmount: 264_00, addedUnits: 12 },
  );
  const specialist = 'Sam';
  for (const on of [-65, -61, -54, -47, -40, -33, -26, -19, -5]) {
    card.visit(on, '09:30', { specialist });
  }
  card.book(at(-12, '09:30'), { specialist, outcome: 'cancelled' });
  for (const on of [2, 9]) card.book(at(on, '09:30'), { specialist });
};

/** Paused, in a category of the user's own, and partly used before it was entered. */
const yoga = ({ openCard, day }: Draft) => {
  const card = openCard(
    -70,
    {
      storeName: 'Slow River Yoga',
      serviceName: 'Class pass',
      category: 'other',
      customCategory: 'Yoga',
      kind: 'count',
      expiresAt: day(200),
    },
    { paidAmount: 300_00, addedUnits: 20 },
  );
  card.adjust(-70, { reason: 'alreadyUsed', units: -3 });
  for (let on = -64; on < -10; on += 7)
    card.visit(on, '19:00', { specialist: 'Priya' });
  card.pause(-10, 17);
};

/** In a second currency, with a suggestion that is due now. */
const footCare = ({ openCard }: Draft) => {
  const card = openCard(
    -140,
    {
      storeName: 'Passo Leve',
      serviceName: 'Pedicure',
      category: 'footcare',
      kind: 'value',
      currency: 'EUR',
    },
    { paidAmount: 250_00, addedUnits: 250_00, bonusUnits: 25_00 },
  );
  for (const on of [-140, -106, -71, -36]) {
    card.visit(on, '16:00', {
      specialist: 'Inês',
      usedUnits: 35_00,
      rating: 5,
    });
  }
  card.adjust(-36, { reason: 'matched', units: -12_00, note: 'Foot cream' });
};

export const ACTIVE_CARDS = [
  nails,
  lashes,
  facials,
  gym,
  swimming,
  yoga,
  footCare,
];
