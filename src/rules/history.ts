import { t } from '../i18n';
import type { Format } from '../i18n/format';
import type { Units } from '../types/records';
import type { Day } from '../types/time';
import type { CardTotals, Entry } from '../types/views';
import { later, timeAt } from '../utils/days';
import { sumOf } from '../utils/math';
import { joinParts } from '../utils/text';
import { balanceOf, hasBalance } from './balance';
import {
  endText,
  namesOf,
  remainingText,
  unitsLeftText,
  unitsText,
  type Denomination,
} from './cardWording';

/** Each entry, the oldest first, with the balance after it. */
export const withBalances = <Line extends Entry>(
  oldestFirst: Line[],
  before: Units = 0,
) => {
  let balance = before;
  return oldestFirst.map(entry => ({
    entry,
    balance: (balance += entry.units),
  }));
};

/** The balance after each of a card's latest entries, and today. */
export const balancePoints = (
  card: CardTotals,
  newestFirst: Entry[],
  today: Day,
) => {
  const changes = newestFirst.filter(({ units }) => units !== 0).reverse();
  const before = balanceOf(card) - sumOf(changes, ({ units }) => units);
  const points = withBalances(changes, before).map(({ entry, balance }) => ({
    day: entry.day,
    balance,
  }));
  const last = points.at(-1);
  return last ? [...points, { ...last, day: later(last.day, today) }] : [];
};

export const entryTitle = (card: Denomination, { kind }: Pick<Entry, 'kind'>) =>
  t(`entries.${kind === 'topUp' && !hasBalance(card) ? 'renewal' : kind}`);

/** "+11 visits" or "−$12.50"; null if the entry leaves the balance alone. */
export const entryChange = (
  card: Denomination,
  entry: Entry,
  format: Format,
) => {
  if (entry.units === 0) return null;
  if (hasBalance(card)) {
    return (entry.units > 0 ? '+' : '') + unitsText(card, entry.units, format);
  }
  return entry.kind === 'visit' ? null : unitsText(card, -entry.units, format);
};

/** What an entry holds besides its day, its change and its note. */
export const entryFacts = (
  card: Denomination,
  entry: Entry,
  format: Format,
) => {
  const { kind, firstDay, lastDay, utcOffsetMin } = entry;
  const amount = () => ({ amount: format.money(entry.amount, card.currency) });
  return joinParts(
    utcOffsetMin !== null && format.time(timeAt(entry.at, utcOffsetMin)),
    entry.specialist,
    (kind === 'opening' || kind === 'topUp') && t('entries.paid', amount()),
    kind === 'closed' && t('entries.refunded', amount()),
    entry.bonusUnits > 0 &&
      t('entries.bonus', { amount: unitsText(card, entry.bonusUnits, format) }),
    firstDay &&
      lastDay &&
      t('common.dayRange', {
        from: format.fullDay(firstDay),
        to: format.fullDay(lastDay),
      }),
  );
};

/** A card's whole history as plain text, with a running balance. */
export const statementOf = (
  card: CardTotals,
  oldestFirst: Entry[],
  today: Day,
  format: Format,
) => {
  const history = withBalances(oldestFirst);
  const lines = history.map(({ entry, balance }) =>
    joinParts(
      format.fullDay(entry.day),
      entryTitle(card, entry),
      entryFacts(card, entry, format),
      // A visit's notes are private, and the statement is for the store.
      entry.kind !== 'visit' && entry.note?.replace(/\n/g, ' '),
      entryChange(card, entry, format),
      hasBalance(card) &&
        t('statement.balance', { amount: unitsText(card, balance, format) }),
    ),
  );
  const heading = [
    t('statement.title', namesOf(card)),
    card.memberNumber && t('statement.member', { number: card.memberNumber }),
    t('statement.asOf', { day: format.fullDay(today) }),
    endText(card, today, { ...format, day: format.fullDay }),
  ];
  const total = hasBalance(card)
    ? unitsLeftText(card, history.at(-1)?.balance ?? 0, format)
    : remainingText(card, today, format);
  return [...heading.filter(Boolean), '', ...lines, '', total].join('\n');
};
