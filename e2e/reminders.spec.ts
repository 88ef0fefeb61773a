import { expect, test } from './support/appTest';
import { setParameter } from './support/phone';
import {
  expectPending,
  tapNotification,
  WITH_PANEL,
} from './support/reminders';
import { book, leaveFor, NAILS, startWith } from './support/steps';

const SUGGESTION = 'Time to book Gel manicure at Juniper Nail Bar?';
const suggestion = expect.stringContaining(SUGGESTION);
const expiryAlert = expect.stringContaining('ends in 7 days');

test('a suggestion can be dismissed, or booked as usual', async ({ app }) => {
  await app.open('sample=demo');
  await app.goTo('Bookings');
  await expectPending(app).toContainEqual(suggestion);
  await app.tap('Dismiss, Juniper Nail Bar');
  await expect(app.row('Juniper')).toBeHidden();
  await expectPending(app).not.toContainEqual(suggestion);
  await app.tap('Undo');

  await app.tap('Book, Juniper Nail Bar');
  await app.save();
  await expect(app.row('Juniper')).toHaveAccessibleName(
    'Juniper Nail Bar Gel manicure · Mia Sun 7 Mar, 5:30 PM',
  );
  await expectPending(app).not.toContainEqual(suggestion);
});

test('reminders follow the lead time and their switches', async ({ app }) => {
  await app.open('sample=demo');
  await expectPending(app).toContain(`2027-03-05 10:00 ${SUGGESTION}`);
  await app.goTo('Settings');
  await app.row('Lead time').click();
  await app.radio('3 days before').click();
  await expectPending(app).toContain(`2027-03-04 10:00 ${SUGGESTION}`);

  await app.toggle('Smart reminders').click();
  await expectPending(app).not.toContainEqual(suggestion);
  await expectPending(app).toContainEqual(expiryAlert);
  await app.toggle('Expiry alerts').click();
  await expectPending(app).not.toContainEqual(expiryAlert);

  await app.restart();
  await app.goTo('Settings');
  await expect(app.toggle('Smart reminders')).not.toBeChecked();
  await expect(app.row('Lead time 3 days before')).toBeDisabled();
});

test('reminders appear once permission is granted later', async ({
  app,
  page,
}) => {
  await startWith(app, NAILS, 'notifications=denied');
  await book(app);
  await leaveFor(app, 'Settings');
  await expect(app.row('Notifications')).toContainText('Off');

  await setParameter(page, 'notifications', '');
  await expect(app.row('Notifications')).toContainText('Allowed');
  await expectPending(app).toEqual(['2027-03-03 09:00 Manicure at Juniper']);
  await app.goTo('Bookings');
  await expect(app.row('Juniper')).toBeVisible();
  await expect(app.text('Notifications off')).toBeHidden();
});

test.describe('tapping a notification', () => {
  test.use(WITH_PANEL);

  test('opens its booking, the suggested booking, or the card that is ending', async ({
    app,
  }) => {
    await app.open('sample=demo');
    await tapNotification(app, 'Lash refill at Fern & Feather');
    await expect(app.field('Note')).toHaveValue('Ask about a lighter curl');
    await app.tap('Back');

    await tapNotification(app, SUGGESTION);
    await expect(app.heading('New booking')).toBeVisible();
    await expect(app.button('Date')).toContainText('7 Mar 2027');
    await app.fill({ Note: 'Not yet saved' });

    await tapNotification(
      app,
      'Swim lessons at Otter Lane Pool ends in 7 days',
    );
    await expect(app.heading('Otter Lane Pool')).toBeVisible();
    await app.tap('Back');
    await expect(app.field('Note')).toHaveValue('Not yet saved');
  });

  test('before the app has started opens its booking once it has', async ({
    app,
    page,
  }) => {
    await app.open('sample=demo');
    await expectPending(app).toContainEqual(suggestion);
    // A failed start holds the screens back, as a cold start does for a moment.
    await page.goto('/?fail=sql.open');
    await tapNotification(app, 'Lash refill at Fern & Feather');
    await setParameter(page, 'fail', '');
    await app.tap('Try again');
    await expect(app.field('Note')).toHaveValue('Ask about a lighter curl');
    await app.tap('Back');
    await expect(app.heading('Cards')).toBeVisible();
  });
});
