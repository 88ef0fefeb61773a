import { expect, test } from './support/appTest';
import { attachPhotos, photoFiles, shownPhotos } from './support/files';
import { expectPending } from './support/reminders';
import {
  addCard,
  book,
  deleteShown,
  GYM,
  LASHES,
  leaveFor,
  logVisit,
  NAILS,
  SINCE_JANUARY,
  startWith,
} from './support/steps';

const ONE_VISIT = { ...NAILS, 'Total visits': '1', 'Bonus visits': '' };
const FORTNIGHTLY = ['2027-02-01', '2027-02-15', '2027-03-01'];

test('a count card of 10 visits and 1 bonus has 11 left', async ({ app }) => {
  await app.open();
  await expect(app.heading('No cards yet')).toBeVisible();
  await addCard(app, NAILS);
  await app.tap('Back');
  await expect(app.row('Juniper')).toContainText('11 visits left');

  await app.restart();
  await expect(app.row('Juniper')).toContainText('11 visits left');
});

test('a visit with a rating and a photo is counted, listed and viewable', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await app.tap('Log visit');
  await app.radio('5 stars').click();
  await attachPhotos(app, 1);
  await app.save();
  await expect(app.text('10 visits left')).toBeVisible();
  await expect(app.row('Visit')).toContainText('5 stars');

  await app.restart();
  await app.row('Juniper Manicure 10 visits left').click();
  await app.tap('Photo 1');
  await expect(app.heading('Photo 1 of 1')).toBeVisible();
  await expect(shownPhotos(app)).toHaveJSProperty('naturalWidth', 24);
});

test('a top-up adds its bonus to the balance, but not to spending', async ({
  app,
}) => {
  await startWith(app, { ...LASHES, 'Amount paid': '20' });
  await leaveFor(app, 'Stats');
  await expect(app.labelled('Total paid')).toContainText('$20.00');

  await app.goTo('Cards');
  await app.row('Fern').click();
  await app.tap('Top up');
  await app.save({
    'Amount paid': '100',
    'Added value': '100',
    'Bonus value': '20',
  });
  await expect(app.text('$140.00 left')).toBeVisible();
  await leaveFor(app, 'Stats');
  await expect(app.labelled('Total paid')).toContainText('$120.00');
});

test('completing a booking links it to a new visit', async ({ app }) => {
  await startWith(app, NAILS);
  await book(app, { Specialist: 'Mia' });
  await leaveFor(app, 'Bookings');
  await app.tap('Complete');
  await expect(app.field('Specialist')).toHaveValue('Mia');
  await expect(app.button('Date')).toContainText('2 Mar 2027');
  await app.save({ Notes: 'Went a day early' });
  await expect(app.heading('Nothing booked')).toBeVisible();

  await app.restart();
  await expect(app.row('Juniper')).toContainText('10 visits left');
  await app.goTo('Bookings', 'Past');
  await expect(app.row('Juniper')).toContainText('Completed');
  await app.row('Juniper').click();
  await expect(app.heading('Edit visit')).toBeVisible();
  await expect(app.field('Notes')).toHaveValue('Went a day early');
});

test('visits every 14 days suggest a booking 12 days after the last', async ({
  app,
}) => {
  await startWith(app, { ...NAILS, ...SINCE_JANUARY });
  for (const day of FORTNIGHTLY) await logVisit(app, { Date: day });
  await leaveFor(app, 'Bookings');
  await expect(app.row('Juniper')).toHaveAccessibleName(
    'Juniper Manicure Sat 13 Mar Suggested You go about every 14 days',
  );
  await expectPending(app).toEqual([
    '2027-03-13 10:00 Time to book Manicure at Juniper?',
  ]);
});

test('a card moves to Used up with its last visit', async ({ app }) => {
  await startWith(app, ONE_VISIT);
  await logVisit(app);
  await app.tap('Back');
  await expect(app.heading('No active cards')).toBeVisible();
  await app.goTo('Expired / Used up');
  await expect(app.row('Juniper')).toContainText(/0 visits left.*Used up/);
});

test('a visit on an empty card warns, and then shows as owing', async ({
  app,
}) => {
  await startWith(app, ONE_VISIT);
  await logVisit(app);
  await app.tap('Log visit');
  await app.tap('Save');
  await expect(app.dialog).toContainText('below zero, to −1 visit');
  await app.answer('Cancel');
  await app.tap('Save');
  await app.answer('Log anyway');
  await expect(app.text('Owing −1 visit', true)).toBeVisible();

  await app.restart();
  await app.goTo('Expired / Used up');
  await app.row('Juniper Manicure Owing −1 visit').click();
  await app.tap('Top up');
  await app.save({ 'Amount paid': '300', 'Added visits': '10' });
  await expect(app.text('9 visits left')).toBeVisible();
});

test('a period card that ended yesterday is expired, and gets no suggestion', async ({
  app,
}) => {
  await startWith(app, {
    ...GYM,
    ...SINCE_JANUARY,
    'Start date': '2027-01-01',
    'End date': '2027-03-01',
  });
  for (const day of FORTNIGHTLY) {
    await app.tap('Log visit');
    await app.fill({ Date: day });
    await app.tap('Save');
    await app.answer('Log anyway');
  }
  await expect(app.row('Visit')).toHaveCount(3);
  await leaveFor(app, 'Expired / Used up');
  await expect(app.row('Ironbark')).toContainText(/Expired.*Ended 1 March/);
  await app.goTo('Bookings');
  await expect(app.heading('Nothing booked')).toBeVisible();
  await expectPending(app).toEqual([]);
});

test('with notifications denied, a booking saves and says that they are off', async ({
  app,
}) => {
  await startWith(app, NAILS, 'notifications=denied');
  await book(app);
  await leaveFor(app, 'Bookings');
  await expect(app.text('Notifications off')).toBeVisible();

  await app.restart();
  await app.goTo('Bookings');
  await expect(app.row('Juniper')).toContainText('Wed 3 Mar, 10:00 AM');
  await expect(app.text('Notifications off')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
});

test('deleting a card removes its photo files, its reminders and its figures', async ({
  app,
}) => {
  await startWith(app, LASHES);
  await app.tap('Back');
  await addCard(app, NAILS);
  await app.tap('Log visit');
  await attachPhotos(app, 2);
  await app.save();
  await book(app);
  expect(await photoFiles(app)).toHaveLength(2);
  await expectPending(app).toHaveLength(1);
  await leaveFor(app, 'Stats');
  await expect(app.labelled('Total paid')).toContainText('$400.00');
  await expect(app.labelled('Visits')).toHaveText('Visits1');

  await app.row('Juniper').click();
  await deleteShown(app);
  await expect(app.labelled('Total paid')).toContainText('$100.00');
  await expect(app.labelled('Visits')).toHaveText('Visits0');
  await expect.poll(() => photoFiles(app)).toEqual([]);
  await expectPending(app).toEqual([]);

  await app.restart();
  await expect(app.row('Fern')).toBeVisible();
  await expect(app.row('Juniper')).toBeHidden();
});
