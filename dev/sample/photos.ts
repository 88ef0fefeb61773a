import pLimit from 'p-limit';
import type { Database } from '../../src/database/open';
import type { Files } from '../../src/services/files';
import { createPhotoFolder } from '../../src/services/photoFolder';
import type { Photo } from '../../src/types/records';
import type { Jpeg } from '../standIns/photoPicker';
import type { Receipt } from './draft';
import { createRandom } from './random';

export type DrawReceipt = (receipt: Receipt) => Jpeg | Promise<Jpeg>;

const PHOTO_BYTES = 300_000;
const WRITES_AT_ONCE = 8;

/** Draws one picture only. Noise after its end gives it a real photo's size, and an id makes each differ. */
export const atFullSize = (draw: DrawReceipt): DrawReceipt => {
  const { below } = createRandom();
  const noise = new Uint8Array(PHOTO_BYTES).map(() => below(256));
  let drawing: ReturnType<DrawReceipt> | undefined;
  return async receipt => {
    const picture = await (drawing ??= draw(receipt));
    const bytes = noise.slice();
    bytes.set(picture.bytes);
    bytes.set(new TextEncoder().encode(receipt.id), picture.bytes.length);
    return { ...picture, bytes };
  };
};

export const writePhotos = async (
  receipts: Receipt[],
  draw: DrawReceipt,
  files: Files,
  db: Database,
) => {
  const folder = createPhotoFolder(files, db);
  const write = async (receipt: Receipt): Promise<Photo> => {
    const { bytes, width, height } = await draw(receipt);
    const path = folder.newPath();
    await files.appendBytes(folder.locate(path), bytes);
    const { id: visitId, createdAt } = receipt.visit;
    return {
      id: receipt.id,
      visitId,
      path,
      width,
      height,
      bytes: bytes.length,
      createdAt,
    };
  };
  await folder.create();
  const limit = pLimit(WRITES_AT_ONCE);
  return Promise.all(receipts.map(receipt => limit(write, receipt)));
};
