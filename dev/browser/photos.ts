import { PHOTO_IMPORT } from '../../src/config/limits';
import type { Jpeg } from '../standIns/photoPicker';
import { chooseFiles } from './chooseFiles';

/** Draws on a white sheet. */
export const drawJpeg = async (
  width: number,
  height: number,
  draw: (pen: OffscreenCanvasRenderingContext2D) => void,
): Promise<Jpeg> => {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw pictures');
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  draw(pen);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_IMPORT.quality,
  });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
};

const resize = async (file: File) => {
  const picture = await createImageBitmap(file);
  const longestSide = Math.max(picture.width, picture.height);
  const scale = Math.min(1, PHOTO_IMPORT.longestSide / longestSide);
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  return drawJpeg(width, height, pen => {
    pen.drawImage(picture, 0, 0, width, height);
    picture.close();
  });
};

export const choosePhotos = async (most: number) => {
  const chosen = await chooseFiles({ accept: 'image/*', multiple: most > 1 });
  return Promise.all(chosen.slice(0, most).map(resize));
};
