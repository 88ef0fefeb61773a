import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { blankJpeg } from '../dev/node/jpeg';
import { startingWith } from './support/fields';
import { comeToFront, setParameter } from './support/phone';
import { expect, test } from './support/test';

const UNAVAILABLE = 'Cloud not available — signed out or offline';
const STORE = 'Juniper Nail Bar';

const button = (within: Page | Locator, label: string) =>
  within.getByRole('button', { name: startingWith(label) });

const answer = (page: Page, label: string) =>
  button(page.getByRole('dialog'), label).click();

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

const inSettings = async (page: Page, label: string) => {
  await openTab(page, 'Settings');
  await button(page, label).first().click();
};

const choose = async (
  page: Page,
  label: string,
  files: Parameters<Locator['setInputFiles']>[0],
) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
};

const addCard = async (page: Page) => {
  await openTab(page, 'Cards');
  await button(page, 'Add card').first().click();
  const typed = {
    Store: STORE,
    Service: 'Manicure',
    'Amount paid': '300',
    'Total visits': '10',
  };
  for (const [label, text] of Object.entries(typed)) {
    await page.getByRole('textbox', { name: startingWith(label) }).fill(text);
  }
  await button(page, 'Save').click();
  await button(page, 'Log visit').click();
  await choose(page, 'Choose photos', {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(blankJpeg('Receipt').bytes),
  });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Log visit')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
};

const expectCard = async (page: Page) => {
  await openTab(page, 'Cards');
  await expect(button(page, STORE)).toContainText('9 visits left');
};

const backUp = async (page: Page) => {
  await inSettings(page, 'Back up now');
  await expect(button(page, 'Back up now')).toContainText(
    'Last backup: Tue 2 Mar',
  );
};

const deleteAll = async (page: Page) => {
  await inSettings(page, 'Delete all data');
  await answer(page, 'Delete');
  await expect(page.getByText(/deleted$/i)).toBeVisible();
  await openTab(page, 'Cards');
  await expect(page.getByText('No cards yet')).toBeVisible();
};

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-03-02T17:00Z');
  await page.goto('/');
  await addCard(page);
});

test('back up, delete all data and restore brings back the card, its visit and its photo', async ({
  page,
}) => {
  await backUp(page);
  await deleteAll(page);
  await page.reload();

  await inSettings(page, 'Restore');
  await expect(page.getByRole('dialog')).toContainText(
    /Tue 2 Mar.*1 card.*1 visit.*1 photo.*0 cards/,
  );
  expect(
    (await new AxeBuilder({ page }).include('[role=dialog]').analyze())
      .violations,
  ).toEqual([]);
  await answer(page, 'Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  await expectCard(page);
  await button(page, STORE).click();
  await expect(button(page, 'Photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    blankJpeg('').width,
  );
});

test('offline, Back up now says so and changes nothing', async ({ page }) => {
  await setParameter(page, 'cloud', 'offline');
  await inSettings(page, 'Back up now');
  await expect(page.getByText(UNAVAILABLE, { exact: true })).toBeVisible();
  await answer(page, 'Close');

  await expect(button(page, 'Back up now')).toContainText('No backup yet');
  await expectCard(page);
});

test('an empty phone restores from a saved file, and refuses any other', async ({
  page,
}) => {
  const download = page.waitForEvent('download');
  await inSettings(page, 'Save to a file');
  expect((await download).suggestedFilename()).toBe('Stampwell-2027-03-02.tar');
  await deleteAll(page);

  await button(page, 'Restore a backup').click();
  await choose(page, 'In a file', {
    name: 'cards.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Store,Service'),
  });
  await expect(page.getByRole('dialog')).toContainText(
    'not a Stampwell backup',
  );
  await answer(page, 'Close');

  await button(page, 'Restore a backup').click();
  await choose(page, 'In a file', await (await download).path());
  await answer(page, 'Restore');
  await expectCard(page);
});

test('a new install asks before it replaces the cloud backup', async ({
  page,
}) => {
  await backUp(page);
  await deleteAll(page);
  await addCard(page);

  await inSettings(page, 'Back up now');
  await expect(page.getByRole('dialog')).toContainText('backup from Tue 2 Mar');
  await answer(page, 'Replace');
  await expect(button(page, 'Back up now')).toContainText('Last backup');
});

test('auto-backup shows its failure in Settings, and ends with the Google connection', async ({
  page,
}) => {
  const auto = page.getByRole('switch', { name: 'Auto-backup' });
  await openTab(page, 'Settings');
  await auto.click();
  await expect(button(page, 'Back up now')).toContainText('Tue 2 Mar');

  await setParameter(page, 'cloud', 'offline');
  await page.clock.setSystemTime('2027-03-10T17:00Z');
  await comeToFront(page);
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await setParameter(page, 'cloud', '');
  await comeToFront(page);
  await expect(button(page, 'Back up now')).toContainText('Wed 10 Mar');
  await expect(page.getByText(UNAVAILABLE)).toBeHidden();

  await button(page, 'Disconnect Google').click();
  await expect(auto).not.toBeChecked();
  await expect(button(page, 'Disconnect Google')).toBeHidden();
});

test('the hint stays dismissed, and later leads to a backup', async ({
  page,
}) => {
  const hint = page.getByText('Not backed up yet.');
  await button(page, 'Dismiss the backup hint').click();
  await expect(hint).toBeHidden();
  await page.reload();
  await expectCard(page);
  await expect(hint).toBeHidden();

  await page.clock.setSystemTime('2027-04-02T17:00Z');
  await comeToFront(page);
  await button(page, 'Back up').click();
  await expect(page.getByText('Backup complete')).toBeVisible();
  await expect(hint).toBeHidden();
});
