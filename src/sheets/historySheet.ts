import { weakMapMemoize } from '@reduxjs/toolkit';
import { t } from '../i18n';
import { hasBalance } from '../rules/balance';
import { categoryName } from '../rules/categories';
import { entryTitle, withBalances } from '../rules/history';
import type { CardKind, Units } from '../types/records';
import type { CardTotals, Entry } from '../types/views';
import { timeAt } from '../utils/days';
import { groupBy } from '../utils/lists';
import type { DecimalMark } from '../utils/numbers';
import { joinRows, writeRow } from './csv';
import { moneyFigure, unitsFigure } from './figures';
import { guard } from './guard';
import { inSlices, type Breathe } from './slices';

const HEADINGS = [
  'fields.storeName',
  'fields.serviceName',
  'fields.category',
  'fields.kind',
  'fields.currency',
  'fields.day',
  'fields.time',
  'sheets.columns.entry',
  'fields.paidAmount',
  'sheets.columns.refund',
  'sheets.columns.change',
  'sheets.columns.bonus',
  'sheets.columns.balance',
  'fields.firstDay',
  'fields.lastDay',
  'fields.specialist',
  'fields.rating',
  'fields.note',
] as const;

/** Card by card, the oldest entry first, each with the balance after it. */
export const historySheet = async (
  cards: CardTotals[],
  oldestFirst: Entry[],
  mark: DecimalMark,
  breathe: Breathe,
) => {
  // Looking a word up costs more than the rest of a row.
  const titleOf = weakMapMemoize((cardKind: CardKind, kind: Entry['kind']) =>
    entryTitle({ kind: cardKind, currency: '' }, { kind }),
  );
  const aboutCard = weakMapMemoize((card: CardTotals) => [
    guard(card.storeName),
    guard(card.serviceName),
    guard(categoryName(card)),
    t(`kinds.${card.kind}`),
    card.currency,
  ]);

  const byCard = groupBy(oldestFirst, ({ cardId }) => cardId);
  const lines = cards.flatMap(card =>
    withBalances(byCard.get(card.id) ?? []).map(({ entry, balance }) => ({
      card,
      entry,
      balance,
    })),
  );
  const rows = await inSlices(lines, breathe, ({ card, entry, balance }) => {
    const { kind, utcOffsetMin } = entry;
    const amount = () => moneyFigure(entry.amount, card.currency, mark);
    const figure = (units: Units) =>
      hasBalance(card) ? unitsFigure(card, units, mark) : '';
    const cells = aboutCard(card).concat(
      entry.day,
      utcOffsetMin === null ? '' : timeAt(entry.at, utcOffsetMin),
      titleOf(card.kind, kind),
      kind === 'opening' || kind === 'topUp' ? amount() : '',
      kind === 'closed' ? amount() : '',
      entry.units ? figure(entry.units) : '',
      entry.bonusUnits ? figure(entry.bonusUnits) : '',
      figure(balance),
      entry.firstDay ?? '',
      entry.lastDay ?? '',
      guard(entry.specialist),
      String(entry.rating ?? ''),
      guard(entry.note),
    );
    return writeRow(cells, mark);
  });
  return joinRows([
    writeRow(
      HEADINGS.map(key => t(key)),
      mark,
    ),
    ...rows,
  ]);
};
