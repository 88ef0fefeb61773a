import type { Day, DayRange } from '../types/time';
import type { Activity, CardTotals } from '../types/views';
import { periodAround, type CalendarUnit } from '../utils/calendar';
import { includes } from '../utils/days';
import { groupBy, sortBy } from '../utils/lists';
import { sumOf } from '../utils/math';
import { categoryKey, type Categorised } from './categories';
import { lossOf } from './worth';

export type StatsSpan = CalendarUnit | 'all';

const ALL_TIME = { firstDay: '0000-01-01', lastDay: '9999-12-31' };

export const periodOf = (span: StatsSpan, day: Day): DayRange =>
  span === 'all' ? ALL_TIME : periodAround(day, span);

export interface CategoryTotal extends Categorised {
  key: string;
  total: number;
}

interface Figure {
  card: CardTotals;
  value: number;
}

const totalOf = (figures: Figure[]) => sumOf(figures, ({ value }) => value);

const byCategory = (figures: Figure[]): CategoryTotal[] => {
  const groups = [...groupBy(figures, ({ card }) => categoryKey(card))];
  const totals = sortBy(groups, ([key]) => key).map(([key, group]) => {
    const { category, customCategory } = group[0].card;
    return { key, category, customCategory, total: totalOf(group) };
  });
  return sortBy(totals, ({ total }) => -total);
};

const byMonth = (payments: (Figure & { month: string })[]) =>
  sortBy([...groupBy(payments, ({ month }) => month)], ([month]) => month).map(
    ([month, group]) => ({ month, total: totalOf(group) }),
  );

/** A period's figures. Each currency has its own; nothing is converted. */
export const statsOf = (
  cards: Record<string, CardTotals>,
  activity: Activity,
  period: DayRange,
  today: Day,
) => {
  const withCard = <Row extends { cardId: string }>(
    row: Row,
    value: number,
  ) => {
    const card = cards[row.cardId];
    return card ? { ...row, card, value } : [];
  };
  const inPeriod = (
    eventOf: (card: CardTotals) => { day: Day; amount: number } | null,
  ) =>
    Object.values(cards).flatMap(card => {
      const event = eventOf(card);
      const counts = event && event.amount > 0 && includes(period, event.day);
      return counts ? { card, value: event.amount } : [];
    });

  const payments = activity.payments.flatMap(row => withCard(row, row.paid));
  const visits = activity.visits.flatMap(row => withCard(row, row.count));
  const losses = inPeriod(card => lossOf(card, today));
  const refunds = inPeriod(
    ({ closure }) =>
      closure && { day: closure.day, amount: closure.refundAmount },
  );
  const currencies = new Set(
    [...payments, ...losses, ...refunds].map(({ card }) => card.currency),
  );

  return {
    visits: totalOf(visits),
    visitsByCategory: byCategory(visits),
    money: [...currencies].sort().map(currency => {
      const isInCurrency = ({ card }: Figure) => card.currency === currency;
      const paid = payments.filter(isInCurrency);
      return {
        currency,
        paid: totalOf(paid),
        paidByCategory: byCategory(paid),
        paidByMonth: byMonth(paid),
        lost: totalOf(losses.filter(isInCurrency)),
        refunded: totalOf(refunds.filter(isInCurrency)),
      };
    }),
  };
};

export type Stats = ReturnType<typeof statsOf>;
