import { expect, type Page } from '@playwright/test';
import type { Day, TimeOfDay } from '../../src/types/time';

/** Matches a name that starts with this label, as every control's does. */
export const startingWith = (label: string) =>
  new RegExp(`^${label.replace(/[^\p{L}\p{N}\s]/gu, '\\$&')}`);

const pick = async (page: Page, label: string, value: string) => {
  await page.getByRole('button', { name: startingWith(label) }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: label }).fill(value);
  const done = dialog.getByRole('button', { name: 'Done' });
  await done.click();
  await expect(done).toBeHidden();
};

export const setDate = (page: Page, label: string, day: Day) =>
  pick(page, label, day);

export const setTime = (page: Page, time: TimeOfDay) =>
  pick(page, 'Time', time);
