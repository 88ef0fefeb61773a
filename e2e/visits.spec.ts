import { expect, test } from './support/appTest';
import {
  deleteEntry,
  LASHES,
  logVisit,
  NAILS,
  startWith,
} from './support/steps';

test('Check in logs one visit with the last specialist, and Undo takes it back', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await logVisit(app, { Specialist: 'Mia' });
  await app.tap('Back');
  await app.tap('Check in');
  await expect(app.row('Juniper')).toContainText('9 visits left');
  await app.tap('Undo');
  await expect(app.row('Juniper')).toContainText('10 visits left');

  await app.button('Check in').dblclick();
  await app.row('Juniper Manicure 9 visits left').click();
  await expect(app.row('Visit')).toContainText(['Mia', 'Mia']);
  await expect(app.row('Visit')).toHaveCount(2);
});

test('Check in on a value card opens the form with the last amount', async ({
  app,
}) => {
  await startWith(app, LASHES);
  await logVisit(app, { 'Amount used': '32.5', Specialist: 'Noor' });
  await app.tap('Back');
  await app.tap('Check in');
  await expect(app.field('Amount used')).toHaveValue('32.50');
  await expect(app.field('Specialist')).toHaveValue('Noor');
  await expect(app.text('After saving: $35.00 left')).toBeVisible();
  await app.save();
  await expect(app.row('Fern')).toContainText('$35.00 left');
});

test('editing and deleting a visit work the balance out again', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await logVisit(app);
  await app.row('Visit').click();
  await app.radio('4 stars').click();
  await app.save({ 'Visits used': '3', Time: '09:15', Notes: 'With friends' });
  await expect(app.text('8 visits left')).toBeVisible();
  await expect(app.row('Visit')).toHaveAccessibleName(
    'Visit Tue 2 Mar −3 visits 9:15 AM 4 stars With friends',
  );

  await deleteEntry(app, 'Visit');
  await expect(app.text('11 visits left', true)).toBeVisible();
  await expect(app.row('Visit')).toBeHidden();
});

test('a visit in the future can be booked instead', async ({ app }) => {
  await startWith(app, NAILS);
  await app.tap('Log visit');
  await app.fill({
    Date: '2027-03-09',
    Time: '15:30',
    Specialist: 'Mia',
    Notes: 'French tips',
  });
  await app.tap('Save');
  await app.answer('Cancel');
  await expect(app.errorAt('Date')).toHaveText(
    'A visit cannot be in the future.',
  );

  await app.tap('Save');
  await app.answer('Book it instead');
  await expect(app.field('Note')).toHaveValue('French tips');
  await expect(app.field('Specialist')).toHaveValue('Mia');
  await app.save();
  await expect(app.row('Next booking')).toContainText('Tue 9 Mar, 3:30 PM');
  await expect(app.text('11 visits left')).toBeVisible();
});

test('a visit before the opening date offers to move that date', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await app.tap('Log visit');
  await app.fill({ Date: '2027-02-20' });
  await app.tap('Save');
  await app.answer('Cancel');
  await expect(app.errorAt('Date')).toContainText('opened on 2 March');

  await app.tap('Save');
  await app.answer('Move opening date');
  await expect(app.row('Visit')).toContainText('Sat 20 Feb');
  await expect(app.row('Opening purchase')).toContainText('Sat 20 Feb');
});

test('among hundreds of cards, a form’s card is found by searching', async ({
  app,
  page,
}) => {
  test.slow();
  await startWith(
    app,
    { ...NAILS, Store: 'Zinnia' },
    'sample=large&photos=none',
  );
  await app.tap('Book');
  const findCard = async (store: string) => {
    await page.getByRole('button', { name: /^Card,/ }).click();
    const dialog = page.getByRole('dialog');
    await dialog.getByRole('textbox', { name: 'Search' }).fill(store);
    await dialog.getByRole('radio', { name: store }).first().click();
    await expect(page.getByRole('button', { name: /^Card,/ })).toContainText(
      store,
    );
  };
  await findCard('Dune');
  await findCard('Zinnia');
  await app.tap('Save');
  await expect(app.row('Next booking')).toBeVisible();
});
