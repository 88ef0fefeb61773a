import fc from 'fast-check';
import { deleteAllData } from '../../src/store/allData';
import { archiveCard } from '../../src/store/cards';
import { startApp, type App } from '../support/app';
import { addCard, logVisit, topUp } from '../support/builders';
import { close, editCard } from './actions';
import { figuresIn, stats, type Figure } from './readings';

const DAYS = [
  '2026-12-31',
  '2027-01-01',
  '2027-02-28',
  '2027-03-01',
  '2027-12-31',
  '2028-01-01',
  '2028-02-29',
];
const ZONES = [
  'Pacific/Kiritimati',
  'Asia/Kolkata',
  'UTC',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];
const MINOR_UNITS = { USD: 100, EUR: 100, JPY: 1, KWD: 1000 };
const OPENING_DAY = '2026-11-30';

const anyDay = fc.constantFrom(...DAYS);
/** Within 15 hours of the start of one of the days, somewhere in the world. */
const anyMoment = fc
  .tuple(anyDay, fc.integer({ min: -900, max: 900 }), fc.constantFrom(...ZONES))
  .map(([day, minutes, timeZone]) => {
    const at = Date.parse(day) + minutes * 60_000;
    return {
      at,
      timeZone,
      day: new Date(at).toLocaleDateString('sv', { timeZone }),
    };
  });
const purchase = {
  paid: fc.nat(500),
  added: fc.integer({ min: 1, max: 9 }),
  bonus: fc.nat(3),
};
const anyCard = fc.record({
  currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
  category: fc.constantFrom('Gym', 'Other', 'Yoga', 'YOGA', 'Sauna'),
  opening: fc.record({ ...purchase, day: fc.constant(OPENING_DAY) }),
  topUps: fc.array(fc.record({ ...purchase, day: anyDay }), { maxLength: 4 }),
  visits: fc.array(anyMoment, { maxLength: 5 }),
  end: fc.constantFrom('none', 'archived', 'expired', 'closed'),
  endedAt: anyMoment,
  refund: fc.nat(500),
});
type Card = typeof anyCard extends fc.Arbitrary<infer Value> ? Value : never;

const refundOf = (card: Card) =>
  card.end === 'closed' ? Math.min(card.refund, card.opening.paid) : 0;

const enter = async (app: App, card: Card) => {
  const goTo = ({ at, timeZone }: Card['endedAt']) => {
    app.device.controls.clock.setZone(timeZone);
    return app.comeBack(at);
  };
  const { paid, added, bonus } = card.opening;
  const id = await addCard(app, {
    currency: card.currency,
    category: 'other',
    customCategory: card.category,
    openedAt: OPENING_DAY,
    paidAmount: `${paid}`,
    totalVisits: `${added}`,
    bonusVisits: `${bonus}`,
  });
  for (const each of card.topUps) {
    await topUp(app, id, {
      day: each.day,
      paidAmount: `${each.paid}`,
      addedUnits: `${each.added}`,
      bonusUnits: `${each.bonus}`,
    });
  }
  for (const moment of card.visits) {
    await goTo(moment);
    await logVisit(app, id, {}, { confirmed: true });
  }
  await goTo(card.endedAt);
  if (card.end === 'archived') await app.run(archiveCard(id));
  if (card.end === 'expired')
    await editCard(app, id, { expiresAt: card.endedAt.day });
  if (card.end === 'closed') await close(app, id, `${refundOf(card)}`);
};

const totalsOf = (figures: Figure[]) => {
  const totals: Record<string, number> = {};
  for (const [name, value] of figures)
    if (value > 0) totals[name] = (totals[name] ?? 0) + value;
  return totals;
};

/** What one card adds to the period whose days start with the prefix. */
const plainFigures = (card: Card, prefix: string) => {
  const { currency } = card;
  const unit = MINOR_UNITS[currency];
  const category = card.category.toLowerCase();
  const inPeriod = ({ day }: { day: string }) => day.startsWith(prefix);
  const purchases = [card.opening, ...card.topUps];
  const visits = card.visits.filter(inPeriod).length;
  const figures: Figure[] = [
    ['visits', visits],
    [`visits ${category}`, visits],
  ];
  for (const { day, paid } of purchases.filter(inPeriod)) {
    for (const name of ['paid', category, day.slice(0, 7)])
      figures.push([`${currency} ${name}`, paid * unit]);
  }
  if (['expired', 'closed'].includes(card.end) && inPeriod(card.endedAt)) {
    const paid = purchases.reduce((sum, each) => sum + each.paid * unit, 0);
    const received = purchases.reduce(
      (sum, each) => sum + each.added + each.bonus,
      0,
    );
    const held = Math.round(
      (paid * (received - card.visits.length)) / received,
    );
    const refund = refundOf(card) * unit;
    figures.push(
      [`${currency} lost`, held - refund],
      [`${currency} refunded`, refund],
    );
  }
  return figures;
};

test('every figure is a plain sum, across month ends, zones and currencies', async () => {
  const app = await startApp();
  const property = fc.asyncProperty(
    fc.array(anyCard, { maxLength: 6 }),
    async cards => {
      await app.run(deleteAllData());
      for (const card of cards) await enter(app, card);
      await app.comeBack('2029-06-01T12:00Z');
      for (const day of [OPENING_DAY, ...DAYS]) {
        for (const period of [day.slice(0, 7), day.slice(0, 4), '']) {
          const expected = totalsOf(
            cards.flatMap(card => plainFigures(card, period)),
          );
          expect(await figuresIn(app, period)).toEqual(
            Object.entries(expected).sort(),
          );
        }
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
}, 60_000);

test('there are no figures while there is neither a payment nor a visit', async () => {
  const app = await startApp();
  const id = await addCard(app, { paidAmount: '0' });
  expect(await stats(app)).toMatchObject({ visits: 0, money: [] });
  await logVisit(app, id);
  expect(await stats(app)).toMatchObject({ visits: 1, money: [] });
});
