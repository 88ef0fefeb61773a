import { standingOf } from './standing';
import { overlap } from './time';
import {
  get,
  of,
  put,
  refuseIf,
  type Card,
  type Data,
  type Day,
  type IdOf,
  type Span,
} from './world';

type Denomination = Pick<Card, 'kind' | 'currency'>;

const whole = (value: number) => {
  refuseIf(!Number.isInteger(value) || value < 0);
  return value;
};

export const moneyOf = ({ currency }: Denomination, typed: number) =>
  whole(typed * { USD: 100, JPY: 1, KWD: 1000 }[currency]);

export const unitsOf = (card: Denomination, typed: number) =>
  card.kind === 'value' ? moneyOf(card, typed) : whole(typed);

/** Amounts are as typed, in whole units of a currency or in visits. */
export interface TypedPurchase {
  label: string;
  day: Day;
  paid: number;
  added: number;
  bonus: number;
  term: Span;
  expires: Day | null;
}

export interface TypedCard
  extends TypedPurchase, Denomination, Pick<Card, 'store' | 'category'> {
  alreadyUsed: number;
}

const putPurchase = (
  data: Data,
  card: Card,
  id: string,
  typed: TypedPurchase,
) => {
  const term = card.kind === 'period' ? typed.term : null;
  const others = of(card, data.purchases).filter(each => each.id !== id);
  refuseIf(
    term &&
      (term.to <= term.from || others.some(each => overlap(each.term!, term))),
  );
  put(data.purchases, {
    id,
    cardId: card.id,
    day: typed.day,
    paid: moneyOf(card, typed.paid),
    added: term ? 0 : unitsOf(card, typed.added),
    bonus: term ? 0 : unitsOf(card, typed.bonus),
    term,
  });
};

const setExpiry = (data: Data, card: Card, expires: Day | null) => {
  card.expires = expires;
  for (const pause of of(card, data.pauses)) pause.movesExpiry = false;
};

const editCard = (data: Data, card: Card, typed: TypedCard) => {
  for (const { id, reason } of of(card, data.adjustments)) {
    if (reason === 'alreadyUsed') data.adjustments.delete(id);
  }
  const entryDays = [
    ...of(card, data.purchases),
    ...of(card, data.visits),
    ...of(card, data.adjustments),
  ]
    .filter(({ id }) => id !== card.id)
    .map(({ day }) => day)
    .concat(of(card, data.pauses).map(({ from }) => from));
  refuseIf(entryDays.some(day => day < typed.day));
  refuseIf(
    entryDays.length &&
      (typed.kind !== card.kind || typed.currency !== card.currency),
  );
  // The form shows the expiry as pauses have moved it.
  const isAsShown = typed.expires === standingOf(data, card, 0).expiry;
  if (!isAsShown || card.expires! < typed.day)
    setExpiry(data, card, typed.expires);
  return card;
};

export const saveCard = (
  data: Data,
  typed: TypedCard,
  cardId: string | undefined,
  idOf: IdOf,
) => {
  const { store, category, kind, currency, day, expires } = typed;
  refuseIf((expires ?? day) < day || (kind === 'count' && typed.added < 1));
  const kept = cardId
    ? editCard(data, get(data.cards, cardId), typed)
    : { id: idOf(typed.label), expires, archived: false, dismissedAfter: 0 };
  const card = { ...kept, store, category, kind, currency, opened: day };
  put(data.cards, card);
  putPurchase(data, card, card.id, typed);
  if (typed.alreadyUsed === 0) return;
  put(data.adjustments, {
    id: idOf(`alreadyUsed ${card.id}`),
    cardId: card.id,
    reason: 'alreadyUsed',
    day,
    units: -unitsOf(card, typed.alreadyUsed),
    refund: 0,
    bookingId: null,
  });
};

export const saveTopUp = (
  data: Data,
  typed: TypedPurchase,
  to: { cardId: string; topUpId?: string },
  idOf: IdOf,
) => {
  const card = get(data.cards, to.cardId);
  const { closure, expiry } = standingOf(data, card, 0);
  const isPeriod = card.kind === 'period';
  const usableFrom = Math.max(typed.day, isPeriod ? typed.term.from : 0);
  refuseIf(
    typed.day < card.opened || (!isPeriod && typed.added + typed.bonus === 0),
  );
  refuseIf((typed.expires ?? (to.topUpId ? Infinity : expiry)) < usableFrom);
  refuseIf(to.topUpId ? !data.purchases.has(to.topUpId) : closure);
  putPurchase(data, card, to.topUpId ?? idOf(typed.label), typed);
  if (typed.expires) setExpiry(data, card, typed.expires);
};

export const deleteCard = (data: Data, cardId: string) => {
  const card = get(data.cards, cardId);
  for (const table of [
    data.purchases,
    data.visits,
    data.bookings,
    data.adjustments,
    data.pauses,
  ]) {
    for (const [id, row] of table) if (row.cardId === card.id) table.delete(id);
  }
  data.cards.delete(card.id);
};

export const addPause = (
  data: Data,
  cardId: string,
  span: Span,
  id: string,
) => {
  const card = get(data.cards, cardId);
  const { closure, lastDay } = standingOf(data, card, 0);
  refuseIf(
    closure ||
      span.from < card.opened ||
      span.from > lastDay ||
      span.to < span.from,
  );
  refuseIf(of(card, data.pauses).some(other => overlap(other, span)));
  put(data.pauses, { ...span, id, cardId, movesExpiry: true });
};

export const endPause = (data: Data, id: string, today: Day) => {
  const pause = get(data.pauses, id);
  pause.to = Math.min(pause.to, today - 1);
  if (pause.to < pause.from) data.pauses.delete(id);
};
