import { expect, test } from './support/appTest';
import { setParameter } from './support/phone';
import { LASHES, logVisit, NAILS, startWith } from './support/steps';

test.describe('the card form', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.tap('Add card');
  });

  test('gives each reason at its field, and keeps what was typed', async ({
    app,
  }) => {
    const typed = {
      Service: 'x'.repeat(61),
      'Amount paid': '1.250',
      'Total visits': '1000',
    };
    await app.fill({ ...typed, 'Expiry date': '2027-03-01' });
    await app.tap('Save');
    await expect(app.errorAt('Store')).toHaveText('This is required.');
    await expect(app.errorAt('Store')).toBeInViewport();
    await expect(app.errorAt('Service')).toContainText('at most 60 characters');
    await expect(app.errorAt('Amount paid')).toContainText(
      'at most 2 decimals',
    );
    await expect(app.errorAt('Total visits')).toContainText('from 1 to 999');
    for (const [label, text] of Object.entries(typed)) {
      await expect(app.field(label)).toHaveValue(text);
    }

    await app.fill({ Store: 'Juniper' });
    await expect(app.errorAt('Store')).toBeHidden();
    await expect(app.errorAt('Service')).toBeVisible();
    await app.fill({ ...NAILS, 'Amount paid': '1000000.01' });
    await app.tap('Save');
    await expect(app.errorAt('Amount paid')).toHaveText(
      'The most is $1,000,000.00.',
    );

    await app.fill({ 'Amount paid': '$1,250.50' });
    await app.tap('Save');
    await expect(app.errorAt('Expiry date')).toContainText(
      'before the opening date',
    );
    await expect(app.errorAt('Expiry date')).toBeInViewport();
    await app.tap('Clear Expiry date');
    await app.save();
    await expect(app.labelled('Paid')).toContainText('$1,250.50');
  });

  test('starts the face value at the price, and offers the rest as bonus', async ({
    app,
  }) => {
    await app.fill(LASHES);
    await expect(app.field('Face value')).toHaveValue('100');
    await app.fill({ 'Face value': '120', 'Amount paid': '90' });
    await expect(app.field('Face value')).toHaveValue('120');
    await expect(app.text('$30.00 more than you paid')).toBeVisible();

    await app.tap('Count it as bonus');
    await expect(app.field('Face value')).toHaveValue('90');
    await expect(app.field('Bonus value')).toHaveValue('30.00');
    await expect(app.text('After saving: $120.00 left')).toBeVisible();
    await app.save();
    await expect(app.row('Opening purchase')).toContainText('Bonus $30.00');
  });

  test('makes one card from two taps on Save', async ({ app }) => {
    await app.fill(NAILS);
    await app.button('Save').dblclick();
    await expect(app.heading('Juniper')).toBeVisible();
    await app.restart();
    await expect(app.row('Juniper')).toHaveCount(1);
  });

  test('asks before it is left, but only with changes', async ({ app }) => {
    await app.tap('Back');
    await app.tap('Add card');
    await app.fill({ Store: 'Juniper' });
    await app.tap('Back');
    await expect(app.dialog).toContainText('Discard your changes?');
    await app.answer('Cancel');
    await expect(app.field('Store')).toHaveValue('Juniper');

    await app.tap('Back');
    await app.answer('Discard');
    await expect(app.heading('No cards yet')).toBeVisible();
  });

  test('says when a save fails, and can be saved again', async ({
    app,
    page,
  }) => {
    await app.fill(NAILS);
    await setParameter(page, 'fail', 'sql.run');
    await app.tap('Save');
    await expect(page.getByRole('alert')).toContainText('nothing was changed');
    await expect(app.field('Store')).toHaveValue('Juniper');

    await setParameter(page, 'fail', '');
    await app.save();
    await app.restart();
    await expect(app.row('Juniper')).toContainText('11 visits left');
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('an amount is unchanged by leaving its field, and a point is a decimal mark too', async ({
    app,
  }) => {
    await app.open();
    await app.tap('Add card');
    await app.fill({ ...LASHES, 'Amount paid': '' });
    await app.field('Amount paid').pressSequentially('2500');
    await app.field('Store').click();
    await app.field('Amount paid').click();
    await app.save();
    await expect(app.text('2.500,00 € left')).toBeVisible();

    await logVisit(app, { 'Amount used': '7.25' });
    await expect(app.text('2.492,75 € left')).toBeVisible();
  });
});

test.describe('on a French phone', () => {
  test.use({ locale: 'fr-FR' });

  test('a comma is the decimal mark', async ({ app }) => {
    await startWith(app, { ...LASHES, 'Amount paid': '50,00' });
    await logVisit(app, { 'Amount used': '12,50' });
    await expect(app.text('37,50 € left')).toBeVisible();
    await app.row('Visit').click();
    await expect(app.field('Amount used')).toHaveValue('12,50');
  });
});
