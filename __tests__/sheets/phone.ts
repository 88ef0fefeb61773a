import { readFileSync, writeFileSync } from 'node:fs';
import {
  exportSheets,
  importCards,
  openSheet,
  pickSheet,
  previewSheet,
} from '../../src/store/sheets';
import type { App } from '../support/app';

export const previewOn = async (app: App, sheet: string) => {
  const file = `${app.device.folder}/chosen.csv`;
  writeFileSync(file, sheet);
  app.device.controls.sharing.willPick(file);
  const path = await app.run(pickSheet());
  return app.run(previewSheet(await app.run(openSheet(path!))));
};

export const importOn = async (app: App, sheet: string) => {
  const preview = await previewOn(app, sheet);
  expect(preview.badRows).toEqual([]);
  await app.run(importCards(preview.cards));
  return preview;
};

export const exportFrom = async (app: App) => {
  await app.run(exportSheets());
  const [cards = '', history = ''] = app.device.controls.sharing.files
    .slice(-2)
    .map(({ path }) => readFileSync(path, 'utf8'));
  return { cards, history };
};
