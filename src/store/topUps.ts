import { setExpiry } from '../database/cards';
import { deleteRow, insertRows, updateRow } from '../database/tables';
import { t } from '../i18n';
import { readTopUpForm } from '../rules/forms/topUp';
import type { TopUpForm } from '../types/forms';
import { newId } from '../utils/ids';
import { Refusal } from '../utils/refusal';
import { change, type Change } from './change';

const laterTopUp = async ({ row }: Change, id: string) => {
  const topUp = await row('topUps', id);
  if (topUp.isOpening) throw new Refusal(t('invalid.openingStays'));
  return topUp;
};

export const saveTopUp = (
  form: TopUpForm,
  { cardId, topUpId }: { cardId: string; topUpId?: string },
) =>
  change(async tools => {
    const { sql, now, format, card } = tools;
    const before = topUpId ? await laterTopUp(tools, topUpId) : undefined;
    const { topUp, expiresAt } = readTopUpForm(
      form,
      card(cardId),
      topUpId,
      format,
    );
    if (before) {
      await updateRow(sql, 'topUps', before.id, topUp);
    } else {
      await insertRows(sql, 'topUps', [
        { ...topUp, id: newId(), cardId, isOpening: 0, createdAt: now.at },
      ]);
    }
    if (expiresAt) await setExpiry(sql, cardId, expiresAt);
  });

export const deleteTopUp = (topUpId: string) =>
  change(async tools => {
    await deleteRow(tools.sql, 'topUps', (await laterTopUp(tools, topUpId)).id);
  });
