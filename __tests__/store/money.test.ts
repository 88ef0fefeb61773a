import { setPreferences } from '../../src/store/preferences';
import { startApp } from '../support/app';
import { logVisit } from '../support/builders';
import { addValueCard, editCard, startIn } from './actions';
import { shown, stats } from './readings';

test.each([
  ['fr-FR', 'EUR', '50,00', '12,50', 3750, '37,50\u00a0€ left'],
  ['de-DE', 'EUR', '20,00', '7.25', 1275, '12,75\u00a0€ left'],
  ['en-US', 'USD', '1,250', ' 19.99 ', 123001, '$1,230.01 left'],
  ['en-US', 'JPY', '8000', '0', 8000, '¥8,000 left'],
  ['en-US', 'KWD', '20', '7.125', 12875, 'KWD\u00a012.875 left'],
])(
  'on a %s phone, %s %j less %j is %d minor units',
  async (tag, currency, paid, usedUnits, balance, remaining) => {
    const app = await startIn(tag, currency);
    const id = await addValueCard(app, paid);
    await logVisit(app, id, { usedUnits });
    expect(shown(app, id)).toMatchObject({ balance, remaining });
  },
);

test('on a German phone, 2500 stays 2.500,00 € when its form is saved again', async () => {
  const app = await startIn('de-DE', 'EUR');
  const id = await addValueCard(app, '2500');
  await editCard(app, id, {});
  expect(shown(app, id).remaining).toBe('2.500,00\u00a0€ left');
});

test('0.30 less 0.10 and 0.20 is exactly nothing', async () => {
  const app = await startApp();
  const id = await addValueCard(app, '0.30');
  await logVisit(app, id, { usedUnits: '0.10' });
  await logVisit(app, id, { usedUnits: '0.20' });
  expect(shown(app, id)).toMatchObject({
    remaining: '$0.00 left',
    flags: ['usedUp'],
  });
});

test('the default currency is for new cards only', async () => {
  const app = await startApp();
  const dollars = await addValueCard(app, '45.60');
  await app.run(setPreferences({ currency: 'JPY' }));
  const yen = await addValueCard(app, '4560');
  await editCard(app, dollars, {});
  expect(shown(app, dollars).remaining).toBe('$45.60 left');
  expect(shown(app, yen).remaining).toBe('¥4,560 left');
});

test('€80 and $30 are two totals', async () => {
  const app = await startApp();
  await addValueCard(app, '80', { currency: 'EUR' });
  await addValueCard(app, '30');
  expect((await stats(app, 'month')).money).toMatchObject([
    { currency: 'EUR', paid: 8000 },
    { currency: 'USD', paid: 3000 },
  ]);
});

test('the largest amounts are stored and edited to the last digit', async () => {
  const app = await startIn('en-US', 'IQD');
  const id = await addValueCard(app, '1000000000');
  await editCard(app, id, { bonusValue: '999,999,999.999' });
  await logVisit(app, id, { usedUnits: '0.002' });
  expect(shown(app, id).balance).toBe(1_999_999_999_997);
});
