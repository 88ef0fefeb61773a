import { deleteRow, insertRows, updateRow } from '../database/tables';
import { readPauseForm } from '../rules/forms/pause';
import type { PauseForm } from '../types/forms';
import { addDays, earlier } from '../utils/days';
import { newId } from '../utils/ids';
import { change } from './change';

export const addPause = (form: PauseForm, cardId: string) =>
  change(async ({ sql, now, format, card }) => {
    const pause = readPauseForm(form, card(cardId), format);
    const id = newId();
    await insertRows(sql, 'pauses', [
      { ...pause, id, cardId, movesExpiry: 1, createdAt: now.at },
    ]);
    return id;
  });

/** The card can be used again today, so a pause that has not had a whole day is dropped. */
export const endPause = (pauseId: string) =>
  change(async ({ sql, now, row }) => {
    const pause = await row('pauses', pauseId);
    const lastDay = earlier(pause.lastDay, addDays(now.today, -1));
    if (lastDay < pause.firstDay) await deleteRow(sql, 'pauses', pauseId);
    else await updateRow(sql, 'pauses', pauseId, { lastDay });
  });

export const deletePause = (pauseId: string) =>
  change(async ({ sql, row }) => {
    await deleteRow(sql, 'pauses', (await row('pauses', pauseId)).id);
  });
