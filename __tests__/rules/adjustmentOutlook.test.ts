import { adjustmentOutlook } from '../../src/rules/adjustmentOutlook';
import type { LaterReason } from '../../src/rules/forms/adjustment';
import { addValueCard } from '../store/actions';
import { startApp } from '../support/app';
import { logVisit } from '../support/builders';

test.each<[LaterReason, string, string | null]>([
  ['matched', '550', 'Correction: −$50.00'],
  ['noShow', '25', 'After saving: $575.00 left'],
  ['noShow', '625', 'After saving: Owing −$25.00'],
  ['closed', '350', 'Counted as lost: $250.00'],
  ['closed', '700', 'Counted as lost: $0.00'],
  ['closed', '', null],
  ['matched', 'lots', null],
])(
  'with 600.00 left of 1,000.00, %s at %j reads %j',
  async (reason, figure, outlook) => {
    const app = await startApp();
    const id = await addValueCard(app, '1000');
    await logVisit(app, id, { usedUnits: '400' });
    expect(
      adjustmentOutlook(
        figure,
        reason,
        app.card(id),
        app.now().today,
        app.format(),
      ),
    ).toBe(outlook);
  },
);
