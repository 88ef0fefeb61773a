import { expect, test } from './support/appTest';
import {
  addCard,
  comeBackAt,
  LASHES,
  leaveFor,
  logVisit,
  NAILS,
  SINCE_JANUARY,
  startWith,
} from './support/steps';

test('each period and each currency has its own figures', async ({ app }) => {
  const paid = app.labelled('Total paid');
  await app.open();
  await app.goTo('Stats');
  await expect(app.heading('Log visits to see statistics')).toBeVisible();
  await app.goTo('Cards');
  await addCard(app, { ...NAILS, 'Opening date': '2026-12-31' });
  await app.tap('Top up');
  await app.save({ 'Amount paid': '30', 'Added visits': '1' });
  await logVisit(app, { Date: '2027-02-28', Time: '23:30' });
  await app.tap('Back');
  await addCard(app, { ...LASHES, 'Amount paid': '80', Currency: 'EUR' });

  await leaveFor(app, 'Stats');
  await expect(paid).toContainText('$30.00');
  await expect(paid).toContainText('€80.00');
  await expect(app.labelled('Paid by category · USD')).toHaveText(
    /USDNails\$30.00$/,
  );
  await expect(app.labelled('Paid by category · EUR')).toHaveText(
    /EURLashes€80.00$/,
  );
  await expect(app.labelled('Visits')).toHaveText('Visits0');

  await app.tap('Previous');
  await expect(app.text('February 2027')).toBeVisible();
  await expect(app.labelled('Visits by category')).toContainText('Nails1');
  await app.tap('Previous');
  await expect(app.labelled('Visits')).toHaveText('Visits0');
  await expect(paid).toHaveText('Total paid$0.00');
  await app.tap('Next');
  await expect(app.labelled('Visits')).toHaveText('Visits1');

  await app.goTo('Year');
  await expect(app.labelled('Paid by month · EUR')).toContainText(
    'March€80.00',
  );
  await app.tap('Previous');
  await expect(paid).toHaveText('Total paid$300.00');
  await app.goTo('All time');
  await expect(paid).toContainText('$330.00');
  await expect(paid).toContainText('€80.00');
});

test('a card is unused from the 60th day after its last visit, and offers Book', async ({
  app,
}) => {
  await startWith(app, { ...NAILS, ...SINCE_JANUARY });
  await logVisit(app, { Date: '2027-01-02' });
  await leaveFor(app, 'Stats');
  await expect(app.row('Juniper')).toContainText('9%');
  await expect(app.heading('Unused cards')).toBeHidden();

  await comeBackAt(app, '2027-03-03T08:00-05:00');
  await expect(app.text('No visit for 60 days')).toBeVisible();
  await app.tap('Book');
  await expect(app.heading('New booking')).toBeVisible();
});

test('of 300 cards, only the rings near the window are drawn', async ({
  app,
  page,
}) => {
  test.slow();
  const rings = page.getByRole('button', { name: /(%|a week)$/ });
  await app.open('sample=large&photos=none');
  await app.goTo('Stats');
  await rings.first().hover();
  expect(await rings.count()).toBeLessThan(60);

  await app.scrollDownTo(app.row('Dune').and(rings).first());
  expect(await rings.count()).toBeLessThan(60);
});
