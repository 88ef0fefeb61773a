import { expect, test } from './support/appTest';
import { sharedBy } from './support/files';
import { expectPending } from './support/reminders';
import {
  chooseUnderMore,
  comeBackAt,
  GYM,
  leaveFor,
  logVisit,
  NAILS,
  SINCE_JANUARY,
  startWith,
} from './support/steps';

const UNTIL_JULY = { ...NAILS, ...SINCE_JANUARY, 'Expiry date': '2027-06-30' };

test('a card says what will be left at this pace, and what that cost', async ({
  app,
  page,
}) => {
  await startWith(app, UNTIL_JULY);
  await logVisit(app, { Date: '2027-01-20' });
  await logVisit(app);
  await expect(
    app.text(
      'At your pace, 5 visits ($136.36) will be left on 30 June. Go every 13 days to use them all.',
    ),
  ).toBeVisible();
  await expect(app.labelled('Cost per visit')).toContainText(
    '$150.00 so far $27.27 if all are used',
  );
  await expect(
    page.getByRole('img', { name: '11 visits on 1 January, 9 visits now' }),
  ).toBeVisible();
  await app.tap('Back');
  await expect(app.labelled('At risk')).toContainText('$136.36');
  await expect(app.labelled('Prepaid left')).toContainText('$245.45');

  await comeBackAt(app, '2027-07-01T08:00-04:00');
  await app.goTo('Stats', 'Year');
  await expect(app.labelled('Lost to expiry')).toContainText('$245.45');
});

test('one card’s whole life', async ({ app }) => {
  await test.step('added part-used', async () => {
    await startWith(app, {
      ...UNTIL_JULY,
      'Bonus visits': '',
      'Already used': '4',
      'Member number': 'A 4417',
    });
    await expect(app.text('6 visits left')).toBeVisible();
    await expect(app.labelled('Usage rate')).toContainText('40%');
  });

  await test.step('visited', async () => {
    await logVisit(app, { Time: '09:00', Notes: 'Not for the store' });
    await expect(app.text('5 visits left')).toBeVisible();
  });

  await test.step('paused', async () => {
    await chooseUnderMore(app, 'Pause');
    await app.save({ 'First day': '2027-03-03', 'Last day': '2027-03-16' });
    await expect(app.text('Good through 14 July')).toBeVisible();
    await comeBackAt(app, '2027-03-10T12:00-05:00');
    await expect(app.labelled('Paused until')).toContainText('16 March');
  });

  await test.step('corrected', async () => {
    await comeBackAt(app, '2027-03-20T12:00-04:00');
    await expect(app.text('Paused', true)).toBeHidden();
    await chooseUnderMore(app, 'Match the store’s balance');
    await app.save({ 'Store’s balance': '4', Note: 'Their count' });
    await expect(app.text('4 visits left')).toBeVisible();
  });

  await test.step('warned', async () => {
    await expectPending(app).toEqual([
      '2027-06-14 10:00 Manicure at Juniper ends in 30 days',
      '2027-07-07 10:00 Manicure at Juniper ends in 7 days',
    ]);
    await comeBackAt(app, '2027-06-20T12:00-04:00');
    await expect(app.text('Ending soon')).toBeVisible();
    await expect(
      app.text('4 visits ($120.00) will be left on 14 July'),
    ).toBeVisible();
  });

  await test.step('closed', async () => {
    await chooseUnderMore(app, 'Close with a refund');
    await app.fill({ Refund: '90' });
    await expect(app.text('Counted as lost: $30.00')).toBeVisible();
    await app.save();
    await expect(app.text('Archived', true)).toBeVisible();
    await expectPending(app).toEqual([]);
  });

  await test.step('accounted for', async () => {
    const statement = await sharedBy(app, () =>
      chooseUnderMore(app, 'Share statement'),
    );
    expect(statement.split('\n')).toEqual([
      'Statement: Manicure at Juniper',
      'Member number A 4417',
      'As of 20 Jun 2027',
      'Closed 20 Jun 2027',
      '',
      '1 Jan 2027 · Opening purchase · Paid $300.00 · +10 visits · Balance 10 visits',
      '2 Mar 2027 · Already used · −4 visits · Balance 6 visits',
      '2 Mar 2027 · Visit · 9:00 AM · −1 visit · Balance 5 visits',
      '3 Mar 2027 · Pause · 3 Mar 2027 – 16 Mar 2027 · Balance 5 visits',
      '20 Mar 2027 · Matched to the store · Their count · −1 visit · Balance 4 visits',
      '20 Jun 2027 · Closed · Refund $90.00 · −4 visits · Balance 0 visits',
      '',
      '0 visits left',
    ]);
    await leaveFor(app, 'Stats', 'Year');
    await expect(app.labelled('Total paid')).toContainText('$300.00');
    await expect(app.labelled('Visits')).toHaveText('Visits1');
    await expect(app.labelled('Lost to expiry')).toContainText('$30.00');
    await expect(app.labelled('Refunds')).toContainText('$90.00');
  });
});

test('Buy again repeats an ended card from today, and keeps the old one', async ({
  app,
}) => {
  await startWith(app, { ...NAILS, ...SINCE_JANUARY, 'Already used': '11' });
  await app.tap('Buy again');
  await expect(app.field('Amount paid')).toHaveValue('300.00');
  await expect(app.button('Opening date')).toContainText('2 Mar 2027');
  await app.save();
  await expect(app.text('11 visits left')).toBeVisible();

  await app.restart();
  await expect(app.row('Juniper')).toContainText('11 visits left');
  await app.goTo('Expired / Used up');
  await expect(app.row('Juniper')).toContainText('Used up');
});

test('a pause can be ended early, and deleted', async ({ app }) => {
  await startWith(app, GYM);
  await chooseUnderMore(app, 'Pause');
  await app.save();
  await expect(app.text('Good through 2 May')).toBeVisible();

  await comeBackAt(app, '2027-03-12T12:00-05:00');
  await chooseUnderMore(app, 'End pause');
  await expect(app.text('Good through 11 April')).toBeVisible();
  await expect(app.text('Paused', true)).toBeHidden();

  await app.row('Pause').click();
  await app.answer('Delete');
  await expect(app.text('Good through 1 April')).toBeVisible();
});
