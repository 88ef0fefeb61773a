import { App } from './support/app';
import { expect, test } from './support/appTest';
import { comeBackAt, NAILS, startWith } from './support/steps';

test.describe('in Los Angeles', () => {
  test.use({
    timezoneId: 'America/Los_Angeles',
    now: '2027-06-29T23:50-07:00',
  });

  test('a card counts down at midnight, and expires while the app sleeps', async ({
    app,
    page,
  }) => {
    await startWith(app, { ...NAILS, 'Expiry date': '2027-06-30' });
    await app.tap('Back');
    await expect(app.row('Juniper')).toContainText('1 day left');
    await page.clock.fastForward('10:00');
    await expect(app.row('Juniper')).toContainText('Last day');

    await comeBackAt(app, '2027-07-01T00:05-07:00');
    await expect(app.heading('No active cards')).toBeVisible();
    await app.goTo('Expired / Used up');
    await expect(app.row('Juniper')).toContainText('Ended 30 June');
  });
});

test('a second tab says that the data is in use, and opens it once the first has closed', async ({
  app,
  page,
  context,
}) => {
  await startWith(app, NAILS);
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await second.heading('Your data could not be opened').waitFor();
  await expect(second.text('Stampwell is open only once')).toBeVisible();

  await page.close();
  await second.tap('Try again');
  await expect(second.row('Juniper')).toContainText('11 visits left');
});
