import { covers } from './time';
import { of, sum, type Card, type Data, type Day } from './world';

const expiryOf = (data: Data, card: Card) => {
  if (card.expires === null) return Infinity;
  const pauses = of(card, data.pauses).filter(pause => pause.movesExpiry);
  let end = card.expires;
  for (let day = card.opened; day <= end; day++) if (covers(pauses, day)) end++;
  return end;
};

/** Each term gets as many unpaused days as were bought, and no day serves twice. */
const termsOf = (data: Data, card: Card) => {
  const pauses = of(card, data.pauses);
  let day = 0;
  return of(card, data.purchases)
    .flatMap(({ term, paid }) => (term ? { ...term, paid } : []))
    .sort((a, b) => a.from - b.from)
    .map(({ from, to, paid }) => {
      const days: Day[] = [];
      for (day = Math.max(day, from); days.length <= to - from; day++) {
        if (!covers(pauses, day)) days.push(day);
      }
      return { paid, days };
    });
};

const halfUp = (value: number) => Math.round(value + 1e-9);

/** All that follows from a card's records on a day. A card with no end has Infinity. */
export const standingOf = (data: Data, card: Card, today: Day) => {
  const isPeriod = card.kind === 'period';
  const purchases = of(card, data.purchases);
  const visits = of(card, data.visits);
  const adjustments = of(card, data.adjustments);
  const closure = adjustments.find(({ reason }) => reason === 'closed');
  const paid = sum(purchases.map(each => each.paid));
  const bonus = sum(purchases.map(each => each.bonus));
  const received = sum(purchases.map(each => each.added)) + bonus;
  const held =
    received -
    sum(visits.map(each => each.used)) +
    sum(adjustments.map(each => each.units));
  const balance = closure && !isPeriod ? 0 : held;

  const terms = termsOf(data, card);
  const termDays = terms.flatMap(({ days }) => days);
  const expiry = expiryOf(data, card);
  const lastDay = Math.min(expiry, termDays.at(-1) ?? Infinity);
  const status =
    (card.archived && 'archived') ||
    (!isPeriod && balance <= 0 && 'usedUp') ||
    (today > lastDay && 'expired') ||
    'active';
  const paused = covers(of(card, data.pauses), today);
  const usable = status === 'active' && !paused;

  const worth = (units: number, after: Day) =>
    halfUp(
      isPeriod
        ? sum(
            terms.map(
              term =>
                (term.paid * term.days.filter(day => day > after).length) /
                term.days.length,
            ),
          )
        : received && (paid * Math.max(0, units)) / received,
    );
  const endedOn = Math.min(
    today > lastDay ? lastDay : Infinity,
    closure?.day ?? Infinity,
  );
  const lost =
    endedOn === Infinity ? 0 : worth(held, endedOn) - (closure?.refund ?? 0);

  const spent = Math.max(0, received - balance);
  const until = Math.min(today, endedOn);
  const elapsed = termDays.filter(day => day <= until).length;
  const total = { count: received, value: paid + bonus, period: elapsed }[
    card.kind
  ];
  const usage = isPeriod
    ? { perWeek: halfUp((70 * spent) / Math.max(7, total)) / 10 }
    : { percent: Math.min(100, halfUp((100 * spent) / total)) };

  return {
    card,
    paid,
    balance,
    closure,
    termDays,
    expiry,
    lastDay,
    status,
    paused,
    usable,
    unused: usable && visits.every(({ day }) => today - day >= 60),
    usage: total === 0 ? null : usage,
    prepaidLeft: worth(balance, today),
    loss: lost > 0 ? { day: endedOn, amount: lost } : null,
  };
};
