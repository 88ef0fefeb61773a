import { execFileSync } from 'node:child_process';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { LIMITS } from '../../src/config/limits';
import { DAMAGED, expectRefused, FOREIGN } from './refusals';
import { flipBit, saveFile, startWithData } from './support';

jest.setTimeout(120_000);

const anyBelow = (end: number) => fc.noBias(fc.nat(end - 1));
const noise = fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' });

test.each<[string, (good: Buffer) => fc.Arbitrary<Uint8Array>, number]>([
  [
    'truncated',
    good => anyBelow(good.length).map(end => good.subarray(0, end)),
    60,
  ],
  [
    'bit-flipped',
    good => anyBelow(good.length * 8).map(bit => flipBit(good, bit)),
    200,
  ],
  [
    'bit-flipped in its first header',
    good => anyBelow(160 * 8).map(bit => flipBit(good, bit)),
    150,
  ],
  ['lengthened', good => noise.map(more => Buffer.concat([good, more])), 15],
  [
    'overwritten after its first header',
    good => noise.map(rest => Buffer.concat([good.subarray(0, 512), rest])),
    30,
  ],
  ['mere noise', () => noise, 30],
])('a file that is %s is refused', async (_, spoil, numRuns) => {
  const app = await startWithData();
  const path = await saveFile(app);
  const isRefused = async (bytes: Uint8Array) => {
    writeFileSync(path, bytes);
    await expectRefused(app, path, new RegExp(`${DAMAGED}|${FOREIGN}`));
  };
  await fc.assert(fc.asyncProperty(spoil(readFileSync(path)), isRefused), {
    seed: 5,
    numRuns,
  });
});

test('an empty file and another app’s tar are not backups', async () => {
  const app = await startWithData();
  const path = `${app.device.folder}/other.tar`;
  writeFileSync(path, '');
  await expectRefused(app, path, FOREIGN);
  execFileSync('tar', ['-cf', path, '-C', app.device.folder, 'documents']);
  await expectRefused(app, path, FOREIGN);
});

test('a file over the limit is refused unread', async () => {
  const app = await startWithData();
  const path = await saveFile(app);
  // Sparse, and handed over without a copy.
  truncateSync(path, LIMITS.bundleBytes + 1);
  app.device.services.sharing.pickFile = async () => path;
  app.device.faults.fail('files.slice');
  await expectRefused(app, path, 'larger than the 2 GB');
});
