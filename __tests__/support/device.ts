import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createNodeServices } from '../../dev/node';

const cleanUps: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

/** A new phone in a temporary folder, which is removed when the test ends. */
export const newDevice = () => {
  const folder = mkdtempSync(`${tmpdir()}/stampwell-`);
  const device = createNodeServices(folder);
  cleanUps.push(async () => {
    await device.stop();
    rmSync(folder, { recursive: true, force: true });
  });
  return Object.assign(device, { folder });
};

export type Device = ReturnType<typeof newDevice>;
