import { pairOf } from '../database/cardTotals';
import { spentFrom } from '../rules/balance';
import type { CardTotals } from '../types/views';
import { groupBy } from '../utils/lists';
import type { SheetCard } from './row';

const traitsOfCard = (card: CardTotals) => ({
  base: `${card.pair}\n${card.kind}${card.currency}`,
  day: card.openedAt,
  start: card.opening.termStart,
  member: card.memberNumber,
  paid: card.paid,
  firstPaid: card.opening.paidAmount,
  used: spentFrom(card),
});
type Traits = ReturnType<typeof traitsOfCard>;

const traitsOfRow = ({ card, opening, alreadyUsed }: SheetCard): Traits => ({
  base: `${pairOf(card)}\n${card.kind}${card.currency}`,
  day: card.openedAt,
  start: opening.termStart,
  member: card.memberNumber,
  paid: opening.paidAmount,
  firstPaid: opening.paidAmount,
  used: alreadyUsed,
});

/** The closest first, so that of two similar rows the right one is skipped. */
const LIKENESSES: (keyof Traits)[][] = [
  ['day', 'member', 'start', 'paid', 'used'],
  ['day', 'member', 'start', 'firstPaid'],
  ['day', 'member'],
  ['day'],
  ['member', 'start', 'firstPaid'],
  ['start', 'firstPaid'],
];

/** The rows that the app has already. Each of its cards answers for one row at most. */
export const existingAmong = (rows: SheetCard[], cards: CardTotals[]) => {
  const found = new Set<SheetCard>();
  const free = new Set(cards.map(traitsOfCard));
  const bases = new Set([...free].map(({ base }) => base));
  const candidates = rows
    .map(row => ({ row, traits: traitsOfRow(row) }))
    .filter(({ traits }) => bases.has(traits.base));

  for (const likeness of LIKENESSES) {
    if (found.size === candidates.length) break;
    const keyOf = (traits: Traits) =>
      [traits.base, ...likeness.map(trait => traits[trait])].join('\n');
    const groups = groupBy([...free], keyOf);
    for (const { row, traits } of candidates) {
      if (found.has(row) || row.dated !== likeness.includes('day')) continue;
      const group = groups.get(keyOf(traits));
      const match = group?.at(-1);
      if (!group || !match) continue;
      if (match.member && traits.member && match.member !== traits.member)
        continue;
      group.pop();
      free.delete(match);
      found.add(row);
    }
  }
  return found;
};
