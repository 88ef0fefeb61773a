import { expect, test } from './support/appTest';
import { watchCalls } from './support/calls';

const BACKUP_AND_SHEETS =
  /\/src\/(backup|sheets)\/|\/(papaparse|react-zlib-js|zod)\//;
const NEEDED_LATER =
  /\/screens\/(\w+Form|CardDetail|Stats)|\/i18n\/(es|hi|zh)\//;
const OTHER_TABS =
  /\/screens\/(Bookings|Stats|Settings)|\/components\/(bookings|stats|settings)\/|\/store\/(lists|stats)\./;

const among = (calls: object, files: RegExp) =>
  Object.keys(calls).filter(file => files.test(file));

test('start-up evaluates no backup or sheet code, later screen or other language', async ({
  app,
  page,
}) => {
  const callsDuring = await watchCalls(page);
  for (const parameters of ['', 'sample=demo']) {
    const calls = await callsDuring(async () => {
      await app.open(parameters);
      await app.button('Add card').waitFor();
    });
    expect(calls['/src/screens/CardsScreen.tsx']).toBeGreaterThan(0);
    expect(among(calls, BACKUP_AND_SHEETS)).toEqual([]);
    expect(among(calls, NEEDED_LATER)).toEqual([]);
  }

  const calls = await callsDuring(async () => {
    await app.tap('Back up');
    await expect(app.text('Backup complete')).toBeVisible();
  });
  expect(among(calls, BACKUP_AND_SHEETS)).toContain('/src/backup/pack.ts');
});

test('a Check in redraws one row, and the hidden tabs do no work', async ({
  app,
  page,
}) => {
  const callsDuring = await watchCalls(page);
  await app.open('sample=usual&photos=none');
  const whileShown = await callsDuring(() =>
    app.goTo('Bookings', 'Stats', 'Settings', 'Cards'),
  );
  expect(among(whileShown, OTHER_TABS)).toContain('/src/store/stats.ts');

  // At first, the list may still be drawing its further rows.
  await expect(async () => {
    const calls = await callsDuring(async () => {
      await app.tap('Check in, Alder Studio');
      await app.button('Undo').waitFor();
      await expect(app.button('Check in, Alder Studio')).toBeEnabled();
    });
    expect(calls['/src/components/ItemRow.tsx']).toBe(1);
    expect(calls['/src/screens/CardsScreen.tsx']).toBeUndefined();
    expect(among(calls, OTHER_TABS)).toEqual([]);
  }).toPass();
});
