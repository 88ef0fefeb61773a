import { expect, test } from './support/appTest';
import { attachPhotos, chooseFiles, sharedBy } from './support/files';
import {
  book,
  chooseUnderMore,
  leaveFor,
  NAILS,
  startWith,
} from './support/steps';

test('no request leaves the app’s own address during a whole journey', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  const note = (request: { url(): string }) =>
    origins.add(new URL(request.url()).origin);
  context.on('request', note);
  page.on('websocket', note);

  await startWith(app, NAILS);
  await app.tap('Log visit');
  await attachPhotos(app, 1);
  await app.save();
  await app.tap('Photo 1');
  await app.tap('Back');
  await app.tap('Top up');
  await app.save({ 'Amount paid': '30', 'Added visits': '1' });
  await book(app);
  await sharedBy(app, () => chooseUnderMore(app, 'Share statement'));
  await leaveFor(app, 'Bookings');
  await app.tap('Complete');
  await app.save();

  await app.goTo('Settings');
  await sharedBy(app, () => app.row('Export spreadsheets').click());
  await app.row('Back up now').click();
  await expect(app.row('Back up now')).toContainText('Last backup');
  await chooseFiles(app, 'Import spreadsheet', 'docs/sample-cards.csv');
  await app.tap('Import 3 cards');
  await app.goTo('Settings');
  await app.row('Restore From').click();
  await app.answer('Restore');
  await expect(app.toast).toContainText('Backup restored');
  await app.row('About').click();
  await expect(app.text('No ads, no analytics')).toBeVisible();
  await app.restart();
  await app.goTo('Stats');
  await expect(app.labelled('Total paid')).toContainText('$330.00');

  expect([...origins]).toEqual([baseURL]);
});
