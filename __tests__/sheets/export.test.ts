import fc from 'fast-check';
import Papa from 'papaparse';
import { balanceOf } from '../../src/rules/balance';
import { cardFormOf } from '../../src/rules/forms/cardDrafts';
import { cardStatus } from '../../src/rules/status';
import { lastDayOf } from '../../src/rules/validity';
import { writeRow } from '../../src/sheets/csv';
import { guard, unguard } from '../../src/sheets/guard';
import { saveAdjustment } from '../../src/store/adjustments';
import { archiveCard, saveCard } from '../../src/store/cards';
import { addPause } from '../../src/store/pauses';
import { sortBy } from '../../src/utils/lists';
import { startApp, startWithSample, type App } from '../support/app';
import { addCard, logVisit, topUp } from '../support/builders';
import { newDevice } from '../support/device';
import { exportFrom, importOn, previewOn } from './phone';

const startIn = (languageTag: string) => {
  const device = newDevice();
  device.controls.phone.set({ languageTags: [languageTag] });
  return startApp(device);
};

const standingOf = (app: App) =>
  sortBy(
    Object.values(app.state().cards),
    card => card.pair + card.openedAt,
  ).map(card => ({
    texts: [
      card.storeName,
      card.serviceName,
      card.customCategory,
      card.memberNumber,
      card.note,
    ],
    sort: [
      card.category,
      card.kind,
      card.currency,
      cardStatus(card, app.now().today),
    ],
    days: [card.openedAt, card.archivedAt ? null : lastDayOf(card)],
    paid: card.paid,
    balance: balanceOf(card),
  }));

const addAwkwardCards = async (app: App) => {
  const add = (storeName: string, typed: Parameters<typeof addCard>[1] = {}) =>
    addCard(app, { storeName, openedAt: '2027-01-01', ...typed });
  const adjust = (
    cardId: string,
    reason: 'matched' | 'closed',
    figure: string,
  ) => app.run(saveAdjustment({ figure, note: '' }, { cardId, reason }));
  const pause = (cardId: string) =>
    app.run(
      addPause({ firstDay: '2027-03-01', lastDay: '2027-04-11' }, cardId),
    );

  await add('=1+1', {
    note: 'She said "hi", then\n- left',
    memberNumber: '00123',
  });
  await add("O'Neil; --", {
    category: 'other',
    customCategory: '@home',
    note: "'=x",
  });
  await add('<b>{{x}}</b>', {
    kind: 'value',
    currency: 'KWD',
    paidAmount: '7.1250',
  });
  await logVisit(
    app,
    await add('Owing', { totalVisits: '1' }),
    { usedUnits: '3' },
    { confirmed: true },
  );
  await adjust(await add('Credited'), 'matched', '12');
  await adjust(await add('Closed', { kind: 'value' }), 'closed', '100');
  await app.run(archiveCard(await add('Archived', { currency: 'JPY' })));
  await pause(await add('Paused', { expiresAt: '2027-12-31' }));

  const many = await add('Many visits', {
    totalVisits: '999',
    alreadyUsed: '999',
  });
  await topUp(app, many, {
    paidAmount: '1',
    addedUnits: '998',
    bonusUnits: '5',
  });
  await logVisit(app, many);
  const rich = await add('Much value', {
    kind: 'value',
    paidAmount: '1000000',
  });
  await topUp(app, rich, { paidAmount: '0.01', addedUnits: '999999.99' });
  const gym = await add('Renewed', {
    kind: 'period',
    paidAmount: '900000',
    termStart: '2027-01-01',
    termEnd: '2027-06-30',
  });
  await topUp(app, gym, { paidAmount: '900000' });
  await logVisit(app, gym);
  await pause(gym);
};

test.each([
  ['en-US', 'de-DE'],
  ['de-DE', 'en-US'],
  ['es-ES', 'zh-CN'],
  ['zh-CN', 'hi-IN'],
  ['hi-IN', 'es-MX'],
])(
  'cards exported in %s have the same balances when imported in %s',
  async (from, to) => {
    const old = await startIn(from);
    await addAwkwardCards(old);
    const { cards } = await exportFrom(old);
    expect(await previewOn(old, cards)).toMatchObject({
      cards: [],
      existing: { length: 11 },
    });

    const fresh = await startIn(to);
    await importOn(fresh, cards);
    expect(standingOf(fresh)).toEqual(standingOf(old));

    for (const card of Object.values(fresh.state().cards)) {
      await fresh.run(
        saveCard(cardFormOf(card, fresh.format()), { cardId: card.id }),
      );
    }
    expect(standingOf(fresh)).toEqual(standingOf(old));
  },
);

test('so do the demo’s cards', async () => {
  const [old, fresh] = [await startWithSample('demo'), await startApp()];
  await importOn(fresh, (await exportFrom(old)).cards);
  expect(standingOf(fresh)).toEqual(standingOf(old));
});

test('the history has every entry with the balance after it', async () => {
  const app = await startIn('de-DE');
  const cardId = await addCard(app, {
    storeName: '=A1',
    kind: 'value',
    paidAmount: '100',
    bonusValue: '20',
    openedAt: '2027-01-01',
  });
  await logVisit(app, cardId, {
    day: '2027-02-03',
    time: '09:30',
    usedUnits: '12,50',
    specialist: '+Mia',
    rating: 5,
    notes: '@x',
  });
  await app.run(
    saveAdjustment({ figure: '80', note: '' }, { cardId, reason: 'closed' }),
  );

  const { history } = await exportFrom(app);
  expect(history.split('\r\n')).toEqual([
    '\ufeffStore;Service;Category;Kind;Currency;Date;Time;Entry;Amount paid;Refund;Change;Bonus;Balance;First day;Last day;Specialist;Rating;Note',
    `'=A1;Manicure;Nails;Value;USD;2027-01-01;;Opening purchase;"100,00";;"120,00";"20,00";"120,00";;;;;`,
    `'=A1;Manicure;Nails;Value;USD;2027-02-03;09:30;Visit;;;"-12,50";;"107,50";;;'+Mia;5;'@x`,
    `'=A1;Manicure;Nails;Value;USD;2027-03-02;;Closed;;"80,00";"-107,50";;"0,00";;;;;`,
    '',
  ]);
  await expect(previewOn(app, history)).rejects.toThrow(
    'This is an exported history',
  );
});

test('with no cards, nothing is shared', async () => {
  await expect(exportFrom(await startApp())).rejects.toThrow(
    'no cards to export',
  );
});

test('no text becomes a formula under any separator, and the guard comes off exactly', () => {
  const texts = fc
    .string({ unit: fc.constantFrom(...`=+-@'",;\t\n 01aE`) })
    .map(text => text.trim());
  fc.assert(
    fc.property(texts, text => {
      expect(unguard(guard(text))).toBe(text);
      const row = writeRow(['a', guard(text)], '.');
      for (const delimiter of [',', ';', '\t']) {
        const cells = Papa.parse<string[]>(row, { delimiter }).data.flat();
        expect(cells.filter(cell => /^"*[=+\-@]/.test(cell))).toEqual([]);
      }
    }),
    { seed: 7, numRuns: 1000 },
  );
});
