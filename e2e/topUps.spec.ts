import { expect, test } from './support/appTest';
import {
  deleteEntry,
  GYM,
  LASHES,
  NAILS,
  SINCE_JANUARY,
  startWith,
} from './support/steps';

test('editing and deleting a top-up work the balance out again', async ({
  app,
}) => {
  await startWith(app, LASHES);
  await app.tap('Top up');
  await app.fill({ 'Amount paid': '50', Note: 'Spring offer' });
  await expect(app.field('Added value')).toHaveValue('50');
  await expect(app.text('After saving: $150.00 left')).toBeVisible();
  await app.save();

  await app.row('Top-up').click();
  await app.save({ 'Amount paid': '45', 'Bonus value': '5' });
  await expect(app.text('$155.00 left')).toBeVisible();
  await expect(app.row('Top-up')).toContainText(
    /\+\$55.00.*Paid \$45.00.*Spring offer/,
  );

  await deleteEntry(app, 'Top-up');
  await expect(app.labelled('Paid')).toContainText('$100.00');
  await expect(app.text('$100.00 left')).toBeVisible();
  await app.row('Opening purchase').click();
  await expect(app.heading('Edit card')).toBeVisible();
});

test('Renew starts the next term the day after this one ends', async ({
  app,
}) => {
  await startWith(app, GYM);
  await app.tap('Renew');
  await expect(app.button('Start date')).toContainText('2 Apr 2027');
  await expect(app.button('End date')).toContainText('1 May 2027');
  await app.fill({ 'Start date': '2027-04-01', 'Amount paid': '65' });
  await app.tap('Save');
  await expect(app.errorAt('Start date')).toContainText('overlaps the term');

  await app.save({ 'Start date': '2027-04-02' });
  await expect(app.text('60 days left')).toBeVisible();
  await expect(app.row('Renewal')).toContainText('2 Apr 2027 – 1 May 2027');
  await expect(app.labelled('Paid')).toContainText('$125.00');
});

test('topping up an expired card asks for a new expiry, and makes it active', async ({
  app,
}) => {
  await startWith(app, {
    ...NAILS,
    ...SINCE_JANUARY,
    'Expiry date': '2027-02-28',
  });
  await expect(app.text('Expired', true)).toBeVisible();
  await app.tap('Top up');
  await app.fill({
    'Amount paid': '150',
    'Added visits': '5',
    'Bonus visits': '',
  });
  await app.tap('Save');
  await expect(app.errorAt('Expiry date')).toContainText('Set a new one');

  await app.save({ 'Expiry date': '2027-08-31' });
  await app.tap('Back');
  await expect(app.row('Juniper')).toContainText(
    /16 visits left.*Good through 31 August/,
  );
});
