import { readFile } from 'node:fs/promises';
import { expect, type FileChooser } from '@playwright/test';
import { blankJpeg } from '../../dev/node/jpeg';
import type { App } from './app';

export const chooseFiles = async (
  app: App,
  button: string,
  files: Parameters<FileChooser['setFiles']>[0],
) => {
  const chooser = app.page.waitForEvent('filechooser');
  await app.row(button).click();
  await (await chooser).setFiles(files);
};

export const receipts = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    name: `receipt-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(blankJpeg(`Receipt ${index}`).bytes),
  }));

/** For a visit form that has no photos yet. */
export const attachPhotos = async (app: App, count: number) => {
  await chooseFiles(app, 'Choose photos', receipts(count));
  await expect(app.button(`Photo ${count}`)).toBeVisible();
};

/** The photo files in the stand-in's documents folder. */
export const photoFiles = ({ page }: App) =>
  page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const disk = await resultOf(indexedDB.open('stampwell-files'));
    const paths = await resultOf(
      disk.transaction('files').objectStore('files').getAllKeys(),
    );
    disk.close();
    return paths.map(String).filter(path => path.endsWith('.jpg'));
  });

/** The text that an action hands to the share sheet. */
export const sharedBy = async ({ page }: App, action: () => Promise<void>) => {
  const download = page.waitForEvent('download');
  await action();
  return readFile(await (await download).path(), 'utf8');
};

/** The pictures have no role, since their buttons and headings name them. */
export const shownPhotos = ({ page }: App) =>
  page.locator('img:not([aria-hidden=true] *)');

/** Temporary files are kept in memory, but removing one revokes its picture's address. */
export const watchRemovedPhotos = async ({ page }: App) => {
  const revoked = await page.evaluateHandle(() => {
    const addresses: string[] = [];
    const { revokeObjectURL } = URL;
    URL.revokeObjectURL = address => {
      addresses.push(address);
      revokeObjectURL(address);
    };
    return addresses;
  });
  return () => revoked.jsonValue();
};
