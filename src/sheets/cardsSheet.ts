import { t } from '../i18n';
import { balanceOf, hasBalance, spentFrom } from '../rules/balance';
import { categoryName } from '../rules/categories';
import { expiryOf, runningTerms } from '../rules/validity';
import type { Units } from '../types/records';
import type { CardTotals } from '../types/views';
import { addDays, earlier, later } from '../utils/days';
import type { DecimalMark } from '../utils/numbers';
import { joinRows, writeRow } from './csv';
import { FIELDS, labelOf, type Cells } from './fields';
import { moneyFigure, unitsFigure } from './figures';
import { guard } from './guard';
import { inSlices, type Breathe } from './slices';
import { purchasesFor, unitCap } from './totals';
import { wordsFor } from './vocabulary';

/** From the first term's start to the last one's end, or to the day that the card was closed. */
const termOf = (card: CardTotals, purchases: number) => {
  const terms = runningTerms(card);
  const [termStart, end] = [terms[0]?.firstDay, terms.at(-1)?.lastDay];
  if (!termStart || !end) return {};
  const shortest = addDays(termStart, 2 * purchases - 1);
  return {
    termStart,
    termEnd: earlier(end, later(shortest, card.closure?.day ?? end)),
  };
};

/** A card's whole life as one purchase that leaves the same balance. */
const cellsOf = (card: CardTotals, mark: DecimalMark): Partial<Cells> => {
  const figure = (units: Units) => unitsFigure(card, units, mark);
  const ifAny = (units: Units) => (units ? figure(units) : '');
  const used = Math.max(0, spentFrom(card));
  // What the store has credited beyond all that was used counts as bonus.
  const bonus = card.bonus + used - spentFrom(card);
  const purchases = purchasesFor(card, {
    paidAmount: card.paid,
    addedUnits: card.added,
    bonusUnits: bonus,
  });
  const parts = Math.max(purchases, Math.ceil(used / unitCap(card)));
  return {
    storeName: guard(card.storeName),
    serviceName: guard(card.serviceName),
    category: guard(categoryName(card)),
    kind: t(`kinds.${card.kind}`),
    openedAt: card.openedAt,
    paidAmount: moneyFigure(card.paid, card.currency, mark),
    currency: card.currency,
    expiresAt: expiryOf(card) ?? '',
    alreadyUsed: ifAny(used),
    balance: hasBalance(card) ? figure(balanceOf(card)) : '',
    memberNumber: guard(card.memberNumber),
    note: guard(card.note),
    archived: card.archivedAt === null ? '' : wordsFor(t, 'yes')[0],
    parts: parts > 1 ? String(parts) : '',
    ...(card.kind === 'count' && {
      totalVisits: figure(card.added),
      bonusVisits: ifAny(bonus),
    }),
    ...(card.kind === 'value' && {
      faceValue: figure(card.added),
      bonusValue: ifAny(bonus),
    }),
    ...termOf(card, purchases),
  };
};

export const cardsSheet = async (
  cards: CardTotals[],
  mark: DecimalMark,
  breathe: Breathe,
) => {
  const all = await inSlices(cards, breathe, card => cellsOf(card, mark));
  const needsParts = all.some(({ parts }) => parts);
  const fields = FIELDS.filter(field => field !== 'parts' || needsParts);
  const rows = await inSlices(all, breathe, cells =>
    writeRow(
      fields.map(field => cells[field] ?? ''),
      mark,
    ),
  );
  return joinRows([writeRow(fields.map(labelOf), mark), ...rows]);
};
