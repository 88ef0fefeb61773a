import { expect, test } from './support/appTest';
import { expectPending } from './support/reminders';
import {
  addCard,
  book,
  GYM,
  LASHES,
  leaveFor,
  logVisit,
  NAILS,
  startWith,
} from './support/steps';

test('the three kinds are grouped by category, each with what it has left', async ({
  app,
  page,
}) => {
  await app.open();
  for (const card of [NAILS, GYM, { ...LASHES, 'Bonus value': '20' }]) {
    await addCard(app, card);
    await app.tap('Back');
  }
  await expect(page.getByRole('main')).toMatchAriaSnapshot(`
    - heading "Nails"
    - button "Juniper Manicure 11 visits left Count"
    - heading "Lashes"
    - button "Fern Lash refill $120.00 left Value"
    - heading "Gym"
    - button "Ironbark Membership 30 days left Period Good through 1 April"
  `);
  await expect(app.labelled('Prepaid left')).toContainText('$458.06');
});

test('filters, badges and search narrow the list', async ({ app }) => {
  await app.open('sample=demo');
  await expect(app.row('Juniper')).toContainText('Running low');
  await expect(app.row('Otter Lane')).toContainText('Ending soon');
  await expect(app.row('Copper Comb')).toBeHidden();

  await app.fill({ Search: ' YOGA ' });
  await expect(app.row('Slow River')).toContainText('Paused');
  await expect(app.row('Juniper')).toBeHidden();
  await app.fill({ Search: 'sauna' });
  await expect(app.heading('Nothing matches your search')).toBeVisible();

  await app.goTo('Expired / Used up');
  await expect(app.row('Cedar Steam')).toContainText('Expired');
  await app.fill({ Search: '' });
  await expect(app.row('Copper Comb')).toContainText('Owing');
  await expect(app.row('Ironbark')).toContainText('Used up');
  await app.goTo('Archived');
  await expect(app.row('Marlowe')).toContainText('Archived');
  await expect(app.row('Cedar Steam')).toBeHidden();
});

test('a card can be edited, but its kind and currency only until it is used', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await app.tap('Edit');
  await expect(app.field('Amount paid')).toHaveValue('300.00');
  await app.save({ Kind: 'Value', Currency: 'EUR', 'Face value': '300' });
  await logVisit(app, { 'Amount used': '50' });

  await app.tap('Edit');
  await expect(app.picker('Kind')).toBeDisabled();
  await expect(app.button('Currency')).toBeDisabled();
  await app.save({
    Store: 'Willow',
    'Amount paid': '280',
    'Member number': 'A 4417',
    Note: 'Side door',
  });
  await expect(app.heading('Willow')).toBeVisible();
  await expect(app.labelled('Paid')).toContainText('€280.00');
  await expect(app.labelled('Member number')).toContainText('A 4417');
  await expect(app.text('Side door')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Willow')).toContainText('€250.00 left');
});

test('stores and specialists are suggested from earlier entries', async ({
  app,
}) => {
  await app.open('sample=demo');
  await app.tap('Add card');
  await app.fill({ ...NAILS, Store: 'jun' });
  await expect(app.button('Copper Comb')).toBeHidden();
  await app.tap('Juniper Nail Bar');
  await expect(app.field('Store')).toHaveValue('Juniper Nail Bar');
  await app.save();

  await app.tap('Log visit');
  await app.tap('Mia');
  await app.save();
  await expect(app.row('Visit')).toContainText('Mia');
});

test('archiving asks about future bookings, and can be undone', async ({
  app,
}) => {
  await startWith(app, NAILS);
  await book(app);
  await app.tap('Archive');
  await expect(app.dialog).toContainText('Cancel its bookings too?');
  await app.answer('Cancel');

  await app.tap('Archive');
  await app.answer('Keep bookings');
  await expect(app.button('Unarchive')).toBeVisible();
  await app.tap('Undo');
  await expect(app.row('Next booking')).toBeVisible();
  await expectPending(app).toHaveLength(1);

  await app.tap('Archive');
  await app.answer('Cancel bookings');
  await expectPending(app).toEqual([]);
  await leaveFor(app, 'Bookings', 'Past');
  await expect(app.row('Juniper')).toContainText('Cancelled');

  await app.goTo('Cards', 'Archived');
  await app.row('Juniper').click();
  await app.tap('Unarchive');
  await leaveFor(app, 'Active');
  await expect(app.row('Juniper')).toContainText('11 visits left');
});

test('a store’s name stays plain text in lists, search, dialogs and reminders', async ({
  app,
}) => {
  const Store = "=1+1 O'Neil; -- <b>{{x}}</b> $t(app.name) 100%";
  await startWith(app, { ...NAILS, Store });
  await expect(app.heading(Store)).toBeVisible();
  await book(app);
  await expectPending(app).toEqual([`2027-03-03 09:00 Manicure at ${Store}`]);
  await app.tap('Delete');
  await expect(app.dialog).toContainText(
    `Manicure at ${Store} will be deleted`,
  );
  await app.answer('Cancel');

  await app.restart();
  for (const Search of ['=1+1', "O'Neil; --", '<b>{{x}}</b>']) {
    await app.fill({ Search: '.*' });
    await expect(app.heading('Nothing matches your search')).toBeVisible();
    await app.fill({ Search });
    await expect(app.text(Store, true)).toBeVisible();
  }
  await app.tap('Check in');
  await expect(app.toast).toContainText(`Checked in at ${Store}`);
});

test('a long history is read a page at a time, down to its first entry', async ({
  app,
}) => {
  await app.open('sample=usual&photos=none');
  await app.fill({ Search: 'Alder Studio' });
  await app.row('Alder Studio').first().click();
  await app.row('Visit').first().hover();
  const first = app.row('Opening purchase');
  await expect(first).toBeHidden();
  await app.scrollDownTo(first);
  await expect(first).toContainText('Paid $540.00');
});
