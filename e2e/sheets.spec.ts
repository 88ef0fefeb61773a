import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import type { Download, Page } from '@playwright/test';
import { startingWith } from './support/fields';
import { expect, test } from './support/test';

const button = (page: Page, label: string) =>
  page.getByRole('button', { name: startingWith(label) });

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

const choose = async (
  page: Page,
  sheet: string | Buffer,
  label = 'Import spreadsheet',
) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({
    name: 'cards.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheet),
  });
};

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-03-02T17:00Z');
  await page.goto('/');
});

test('cards are imported, exported and imported again with the same balances', async ({
  page,
}) => {
  await choose(page, readFileSync('docs/sample-cards.csv'));
  await expect(page.getByText('7 visits left')).toBeVisible();
  await button(page, 'Import 3 cards').dblclick();
  await button(page, 'Check in, Juniper Nail Bar').click();
  const expectBalances = async () => {
    await expect(button(page, 'Juniper Nail Bar')).toContainText(
      '6 visits left',
    );
    await expect(button(page, 'Harbor Spa')).toContainText('$1,365.25 left');
    await expect(button(page, 'Northside Gym')).toContainText('304 days left');
  };
  await expectBalances();

  const downloads: Download[] = [];
  page.on('download', download => downloads.push(download));
  await openTab(page, 'Settings');
  await button(page, 'Export spreadsheets').click();
  await expect
    .poll(() => downloads.map(each => each.suggestedFilename()))
    .toEqual([
      'Stampwell-cards-2027-03-02.csv',
      'Stampwell-history-2027-03-02.csv',
    ]);
  const exported = readFileSync(await downloads[0]!.path());

  await choose(page, exported);
  await expect(page.getByText('Skipped: 3')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Import', exact: true }),
  ).toBeDisabled();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await button(page, 'Delete all data').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await openTab(page, 'Cards');
  await expect(
    page.getByRole('heading', { name: 'No cards yet' }),
  ).toBeVisible();
  await choose(page, exported);
  await button(page, 'Import 3 cards').click();
  await expectBalances();
});

test('the preview takes a column’s meaning and the order of dates, and names bad rows', async ({
  page,
}) => {
  await choose(
    page,
    [
      'My passes',
      'Salon;Service;Opening date;Amount paid;Total visits',
      'Juniper;Manicure;01/02/2027;1.250,50 €;10',
      'Blue Lane;Lessons;03/01/2027;lots;6',
    ].join('\r\n'),
  );
  await expect(page.getByText('No column holds “Store”')).toBeVisible();
  await page
    .getByRole('combobox', { name: 'Salon' })
    .selectOption({ label: 'Store' });
  await page.getByRole('radio', { name: '1 Feb 2027' }).click();
  await expect(page.getByText('Line 4')).toBeVisible();
  await expect(
    page.getByText('Amount paid “lots”: Enter an amount'),
  ).toBeVisible();
  await expect(page.getByText('Paid €1,250.50 on 1 Feb 2027')).toBeVisible();

  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  expect(violations).toEqual([]);
  await button(page, 'Import 1 card').click();
  await expect(button(page, 'Juniper')).toContainText('10 visits left');
});

test('another encoding is refused, and another file can be chosen', async ({
  page,
}) => {
  const sheet = 'Store,Service,Amount paid,Total visits\nCafé,Facial,80,2';
  await choose(page, Buffer.from(sheet, 'latin1'));
  await expect(page.getByText('save it as “CSV UTF-8”')).toBeVisible();
  await choose(page, sheet, 'Choose another file');
  await expect(button(page, 'Import 1 card')).toBeEnabled();
});
