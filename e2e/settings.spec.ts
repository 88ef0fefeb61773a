import { expect, test } from './support/appTest';
import { photoFiles } from './support/files';
import { expectPending } from './support/reminders';
import { addCard, LASHES, leaveFor, startWith } from './support/steps';

test.describe('on a British phone', () => {
  test.use({ locale: 'en-GB' });

  test('the currency starts as the phone’s, and a change is for new cards only', async ({
    app,
  }) => {
    await startWith(app, { ...LASHES, 'Amount paid': '45.60' });
    await leaveFor(app, 'Settings');
    await expect(app.row('Currency')).toContainText('GBP');
    await app.row('Currency').click();
    await app.dialog.getByRole('textbox', { name: 'Search' }).fill('yen');
    await app.radio('JPY').click();
    await expect(app.row('Currency')).toContainText('JPY');

    await app.restart();
    await addCard(app, { ...LASHES, Store: 'Kiku', 'Amount paid': '8000' });
    await app.tap('Back');
    await expect(app.row('Kiku')).toContainText('¥8,000 left');
    await expect(app.row('Fern')).toContainText('£45.60 left');
  });
});

test('the theme follows the phone until one is chosen', async ({
  app,
  page,
}) => {
  const [onLight, onDark] = ['rgb(51, 51, 51)', 'rgb(255, 255, 255)'];
  await app.open();
  await app.goTo('Settings');
  await expect(app.heading('Settings')).toHaveCSS('color', onLight);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.heading('Settings')).toHaveCSS('color', onDark);

  await app.row('Theme').click();
  await app.radio('Light').click();
  await expect(app.heading('Settings')).toHaveCSS('color', onLight);
  await app.restart();
  await expect(app.heading('No cards yet')).toHaveCSS('color', onLight);
});

test('Delete all data removes every card, photo, reminder and setting', async ({
  app,
}) => {
  await app.open('sample=demo');
  await app.goTo('Bookings', 'Stats', 'Settings');
  await app.fill({ Currency: 'EUR' });
  await app.row('Delete all data').click();
  await app.answer('Cancel');
  expect(await photoFiles(app)).not.toEqual([]);
  await expectPending(app).not.toEqual([]);

  await app.row('Delete all data').click();
  await app.answer('Delete');
  await expect(app.row('Currency')).toContainText('USD');
  await expect.poll(() => photoFiles(app)).toEqual([]);
  await expectPending(app).toEqual([]);
  await app.goTo('Bookings');
  await expect(app.heading('Nothing booked')).toBeVisible();
  await app.goTo('Stats');
  await expect(app.heading('Log visits to see statistics')).toBeVisible();
  await app.restart();
  await expect(app.heading('No cards yet')).toBeVisible();
});
