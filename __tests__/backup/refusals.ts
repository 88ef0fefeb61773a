import type { App } from '../support/app';
import { dataOf, restoreFile, scratchFiles, yes } from './support';

export const DAMAGED = 'This backup is damaged';
export const FOREIGN = 'not a Stampwell backup';

export const expectRefused = async (
  app: App,
  path: string,
  message: string | RegExp,
) => {
  const before = await dataOf(app);
  const temporary = await scratchFiles(app);
  const mayRestore = jest.fn(yes);
  await expect(restoreFile(app, path, { mayRestore })).rejects.toThrow(message);
  expect(mayRestore).not.toHaveBeenCalled();
  expect(await dataOf(app)).toEqual(before);
  expect(await scratchFiles(app)).toEqual(temporary);
};
