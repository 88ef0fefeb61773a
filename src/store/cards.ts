import type { Thunk } from '.';
import { cancelBookingsAfter } from '../database/bookings';
import {
  insertCards,
  readFirstEntryDay,
  replaceAlreadyUsed,
  setExpiry,
} from '../database/cards';
import { deleteRow, updateRow } from '../database/tables';
import { balanceOf } from '../rules/balance';
import {
  checkCardEdit,
  previewCard,
  readCardForm,
  type CardInput,
} from '../rules/forms/card';
import { alreadyUsedRows, newCardRows } from '../rules/newCard';
import { expiryOf } from '../rules/validity';
import { overdraftWarning } from '../rules/visitWarning';
import type { CardForm } from '../types/forms';
import type { CardTotals } from '../types/views';
import { Refusal } from '../utils/refusal';
import { change, type Change } from './change';
import { thenSweep } from './photos';

const add = async ({ sql, now, touch }: Change, input: CardInput) => {
  const rows = newCardRows(input, now);
  await insertCards(sql, [{ ...rows, topUps: [rows.opening] }]);
  touch(rows.card.id);
  return rows.card.id;
};

const edit = async (
  { sql, now, format }: Change,
  before: CardTotals,
  input: CardInput,
) => {
  const { id } = before;
  checkCardEdit(before, input, await readFirstEntryDay(sql, id), format);
  // The form shows the expiry as the pauses have moved it.
  const keepsExpiry =
    input.card.expiresAt === expiryOf(before) &&
    (before.expiresAt ?? '') >= input.card.openedAt;
  const expiresAt = keepsExpiry ? before.expiresAt : input.card.expiresAt;
  await updateRow(sql, 'cards', id, {
    ...input.card,
    expiresAt,
    updatedAt: now.at,
  });
  if (!keepsExpiry) await setExpiry(sql, id, expiresAt);
  await updateRow(sql, 'topUps', before.opening.id, input.opening);
  const alreadyUsed = alreadyUsedRows(
    { ...before, ...input.card },
    input.alreadyUsed,
    now,
  );
  // Its day was that of the zone where the card was added.
  const kept = input.card.openedAt === before.openedAt && before.alreadyUsed;
  await replaceAlreadyUsed(
    sql,
    id,
    alreadyUsed.map(row => (kept ? { ...row, day: kept.day } : row)),
  );
  return id;
};

/** Adds a card, or edits the one named. Resolves to its id. */
export const saveCard = (
  form: CardForm,
  { cardId, confirmed }: { cardId?: string; confirmed?: boolean } = {},
) =>
  change(async tools => {
    const { format } = tools;
    const before = cardId ? tools.card(cardId) : undefined;
    const input = readCardForm(form, format);
    const from = before ? balanceOf(before) : 0;
    const to = previewCard(form, before, format)?.balance ?? 0;
    const warning = !confirmed && overdraftWarning(form, { from, to }, format);
    if (warning) throw new Refusal(warning, { remedy: 'confirm' });

    return before ? edit(tools, before, input) : add(tools, input);
  });

export const archive = async (
  { sql, now, card }: Change,
  cardId: string,
  cancelBookings: boolean,
) => {
  const archivedAt = card(cardId).archivedAt ?? now.at;
  await updateRow(sql, 'cards', cardId, { archivedAt, updatedAt: now.at });
  if (cancelBookings) await cancelBookingsAfter(sql, cardId, now.at);
};

export const archiveCard = (cardId: string, { cancelBookings = false } = {}) =>
  change(tools => archive(tools, cardId, cancelBookings));

/** A closed card is opened again: its closing entry, refund included, is removed. */
export const unarchive = async ({ sql, now, card }: Change, cardId: string) => {
  const { closure } = card(cardId);
  if (closure) await deleteRow(sql, 'adjustments', closure.id);
  await updateRow(sql, 'cards', cardId, {
    archivedAt: null,
    updatedAt: now.at,
  });
};

export const unarchiveCard = (cardId: string) =>
  change(tools => unarchive(tools, cardId));

export const deleteCard = (cardId: string): Thunk =>
  thenSweep(
    change(({ sql, card }) => deleteRow(sql, 'cards', card(cardId).id)),
  );
