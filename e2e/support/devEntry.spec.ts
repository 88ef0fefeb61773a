import type { Page } from '@playwright/test';
import { setDate, setTime, startingWith } from './fields';
import { pendingNotifications, setParameter } from './phone';
import { expect, test } from './test';

const button = (page: Page, label: string) =>
  page.getByRole('button', { name: startingWith(label) });

test('a sample survives a reload, and notifications follow the permission', async ({
  page,
}) => {
  await page.goto('/?sample=demo&notifications=denied');
  await expect(button(page, 'Juniper Nail Bar')).toBeVisible();
  await expect(page).toHaveURL('/?notifications=denied');
  await page.reload();
  await expect(button(page, 'Juniper Nail Bar')).toBeVisible();
  expect(await pendingNotifications(page)).toEqual([]);

  await setParameter(page, 'notifications', '');
  await expect.poll(() => pendingNotifications(page)).not.toEqual([]);
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel loads a sample and fires a reminder', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('No cards yet')).toBeVisible();
    await button(page, 'Demo').click();
    await button(page, 'Erase and load').click();
    await button(page, 'Fire: Time to book Gel manicure').click();

    await expect(button(page, 'Time')).toContainText('5:30');
    await setDate(page, 'Date', '2090-06-15');
    await setTime(page, '09:45');
    await expect(button(page, 'Date')).toContainText('2090');
    await expect(button(page, 'Time')).toContainText('9:45');
  });
});
