import { expect, test } from './support/appTest';
import { expectPending } from './support/reminders';
import {
  book,
  comeBackAt,
  deleteShown,
  leaveFor,
  NAILS,
  startWith,
} from './support/steps';

test('a first booking leads through adding a card, and can be edited and deleted', async ({
  app,
}) => {
  await app.open();
  await app.goTo('Bookings');
  await app.tap('New booking');
  await app.answer('Add card');
  await app.save(NAILS);
  await app.tap('Back');

  await app.tap('New booking');
  await app.save({
    Date: '2027-03-05',
    Specialist: 'Mia',
    Reminder: '1 day before',
    Note: 'French tips',
  });
  await expectPending(app).toEqual(['2027-03-04 10:00 Manicure at Juniper']);
  await app
    .row('Juniper Manicure · Mia Fri 5 Mar, 10:00 AM French tips')
    .click();
  await app.save({
    Time: '16:30',
    Reminder: 'Custom',
    'How long before': '45',
    Unit: 'Minutes',
  });
  await expect(app.row('Juniper')).toContainText('Fri 5 Mar, 4:30 PM');
  await expectPending(app).toEqual(['2027-03-05 15:45 Manicure at Juniper']);

  await app.row('Juniper').click();
  await expect(app.field('How long before')).toHaveValue('45');
  await deleteShown(app);
  await expect(app.heading('Nothing booked')).toBeVisible();
  await expectPending(app).toEqual([]);
});

test('a weekly booking keeps its time across a clock change', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await app.tap('Book');
  await app.toggle('Repeat weekly').click();
  await app.save({ 'Number of weeks': '3' });
  await expect(app.row('Next booking')).toContainText('Wed 3 Mar');
  await leaveFor(app, 'Bookings');
  await expect(app.row('Juniper')).toContainText([
    'Wed 3 Mar, 10:00 AM',
    'Wed 10 Mar, 10:00 AM',
    'Wed 17 Mar, 10:00 AM',
  ]);
  await expectPending(app).toEqual(
    ['03', '10', '17'].map(day => `2027-03-${day} 09:00 Manicure at Juniper`),
  );
});

test('the form warns of a passed reminder and of a date after the card ends', async ({
  app,
}) => {
  await startWith(app, { ...NAILS, 'Expiry date': '2027-03-05' });
  await app.tap('Book');
  const passed = app.text('The reminder time has already passed');
  await app.fill({ Reminder: '1 day before' });
  await expect(passed).toBeVisible();

  await app.fill({ Date: '2027-03-06' });
  await expect(app.text('past the card’s last day, 5 March')).toBeVisible();
  await expect(passed).toBeHidden();
  await app.save();
  await expect(app.row('Next booking')).toContainText('Sat 6 Mar');
});

test.describe('a booking for tomorrow at 10:00', () => {
  test.beforeEach(async ({ app }) => {
    await startWith(app, NAILS);
    await book(app);
    await leaveFor(app, 'Bookings');
  });

  test('is cancelled by button or by swipe, with its reminder', async ({
    app,
  }) => {
    await app.tap('Cancel booking');
    await expectPending(app).toEqual([]);
    await app.tap('Undo');
    await expectPending(app).toHaveLength(1);

    await app.swipe(app.row('Juniper'), -160);
    await expect(app.heading('Nothing booked')).toBeVisible();
    await expectPending(app).toEqual([]);
    await app.goTo('Past');
    await expect(app.row('Juniper')).toContainText('Cancelled');
  });

  test('is completed by swipe, and reopened by deleting its visit', async ({
    app,
  }) => {
    await app.swipe(app.row('Juniper'), 160);
    await expect(app.heading('Log visit')).toBeVisible();
    await app.save();
    await expectPending(app).toEqual([]);
    await app.goTo('Past');
    await app.row('Juniper').click();
    await deleteShown(app);
    await expect(app.heading('No past bookings')).toBeVisible();
    await app.goTo('Upcoming');
    await expect(app.button('Complete')).toBeVisible();
    await expectPending(app).toHaveLength(1);
  });

  test('is cancelled from its form, and comes back when it is moved', async ({
    app,
  }) => {
    await app.row('Juniper').click();
    await expect(app.heading('Edit booking')).toBeVisible();
    await app.tap('Cancel booking');
    await app.goTo('Past');
    await app.row('Juniper').click();
    await app.fill({ Date: '2027-03-09' });
    await expect(app.text('Cancelled', true)).toBeVisible();
    await app.save();
    await app.goTo('Upcoming');
    await expect(app.row('Juniper')).toContainText('Tue 9 Mar');
    await expectPending(app).toEqual(['2027-03-09 09:00 Manicure at Juniper']);
  });

  test('is completed by a Check in on its day', async ({ app }) => {
    await comeBackAt(app, '2027-03-03T09:50-05:00');
    await app.goTo('Cards');
    await app.tap('Check in');
    await app.goTo('Bookings', 'Past');
    await expect(app.row('Juniper')).toContainText('Completed');
  });

  test('asks “Did you go?”, and a charged no-show is no visit', async ({
    app,
  }) => {
    await comeBackAt(app, '2027-03-03T12:00-05:00');
    await expect(app.row('Juniper')).toContainText('Did you go?');
    await app.tap('I missed it');
    await app.answer('I was charged');
    await expect(app.field('Charge')).toHaveValue('1');
    await app.save();
    await app.goTo('Past');
    await expect(app.row('Juniper')).toContainText(/Missed.*Charged/);
    await expect(app.button('I was charged')).toBeHidden();

    await app.goTo('Stats');
    await expect(app.labelled('Visits')).toHaveText('Visits0');
    await app.row('Juniper Manicure 10 visits left').click();
    await expect(app.row('Charged no-show')).toContainText('−1 visit');
  });

  test('is missed after 24 hours, and can still be completed', async ({
    app,
    page,
  }) => {
    await comeBackAt(app, '2027-03-04T09:55-05:00');
    await expect(app.row('Juniper')).toContainText('Did you go?');
    await page.clock.fastForward('06:00');
    await expect(app.heading('Nothing booked')).toBeVisible();
    await app.goTo('Past');
    await expect(app.row('Juniper')).toContainText('Missed');

    await app.tap('Complete');
    await expect(app.button('Date')).toContainText('3 Mar 2027');
    await app.save();
    await expect(app.row('Juniper')).toContainText('Completed');
  });
});
