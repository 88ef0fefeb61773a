import { writeFileSync } from 'node:fs';
import { deleteAllData } from '../../../src/store/allData';
import { backUpNow } from '../../../src/store/backup';
import { setPreferences } from '../../../src/store/preferences';
import { restoreFromCloud } from '../../../src/store/restore';
import {
  importCards,
  openSheet,
  previewSheet,
} from '../../../src/store/sheets';
import { saveCard, type TypedCard } from '../reference/cards';
import { dayText } from '../reference/time';
import { noData, refuseIf, type Data } from '../reference/world';
import { anyCard, MOST_CARDS } from './cards';
import type { Maker, Makers } from './step';

const sheetRowOf = (typed: TypedCard) => {
  const on = (kind: TypedCard['kind'], value: unknown) =>
    typed.kind === kind ? value : '';
  return {
    Store: typed.store,
    Service: 'Session',
    Category: typed.category,
    Kind: typed.kind,
    Currency: typed.currency,
    'Opening date': dayText(typed.day),
    'Expiry date': dayText(typed.expires),
    'Amount paid': typed.paid,
    'Total visits': on('count', typed.added),
    'Bonus visits': on('count', typed.bonus),
    'Face value': on('value', typed.added),
    'Bonus value': on('value', typed.bonus),
    'Start date': on('period', dayText(typed.term.from)),
    'End date': on('period', dayText(typed.term.to)),
    'Already used': typed.alreadyUsed,
    'Member number': typed.label,
    Note: typed.label,
  };
};

const importSheet: Maker = async scene => {
  const { app, data, dice, label } = scene;
  if (data.cards.size >= MOST_CARDS) return undefined;
  const cards = [0, 1].map((row): TypedCard => {
    const card = anyCard(scene);
    return {
      ...card,
      label: `${label} row ${row}`,
      paid: dice.between(0, 300),
      added: dice.between(5, 25),
      bonus: dice.between(0, 2),
      alreadyUsed: dice.between(0, 5),
      term: { from: card.day, to: card.day + dice.between(1, 120) },
      expires: dice.oneOf(null, card.day + dice.between(0, 180)),
    };
  });
  const rows = cards.map(sheetRowOf);
  const path = `${app.device.folder}/cards.csv`;
  writeFileSync(
    path,
    [Object.keys(rows[0]!), ...rows.map(Object.values)].join('\n'),
  );
  const preview = await app.run(previewSheet(await app.run(openSheet(path))));
  return {
    input: cards,
    run: () => app.run(importCards(preview.cards)),
    apply: (world, _, idOf) =>
      cards.forEach(card => saveCard(world.data, card, undefined, idOf)),
  };
};

export const DATA_STEPS: Makers = {
  importSheet: [4, importSheet],
  changeSetting: [
    8,
    ({ app, dice }) => {
      const changes: Partial<Data['settings']> = dice.oneOf(
        { smartReminders: dice.chance(80) },
        { expiryAlerts: dice.chance(80) },
        { leadDays: dice.oneOf(0, 0, 1, 2, 7) },
        { currency: dice.oneOf('JPY', 'EUR') },
      );
      return {
        input: changes,
        run: () => app.run(setPreferences(changes)),
        apply: ({ data }) => Object.assign(data.settings, changes),
        mayAsk: Object.values(changes).includes(true),
      };
    },
  ],
  deleteAllData: [
    1,
    ({ app }) => ({
      run: () => app.run(deleteAllData()),
      breaksOffOthers: true,
      apply: world => {
        world.data = noData();
      },
    }),
  ],
};

const agree = async () => true;

export const CLOUD_STEPS: Makers = {
  backUp: [
    5,
    ({ app }) => ({
      run: () => app.run(backUpNow(agree)),
      apply: world => {
        refuseIf(world.data.cards.size === 0);
        world.cloud = structuredClone(world.data);
      },
      mayAsk: false,
    }),
  ],
  restore: [
    4,
    ({ app }) => ({
      run: () =>
        app.run(
          restoreFromCloud({
            mayRestore: agree,
            mayUseEarlier: () =>
              Promise.reject(new Error('The backup is damaged')),
          }),
        ),
      apply: world => {
        refuseIf(!world.cloud);
        world.data = structuredClone(world.cloud!);
      },
    }),
  ],
};
