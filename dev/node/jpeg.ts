import { encode } from 'jpeg-js';
import type { Jpeg } from '../standIns/photoPicker';

const WIDTH = 24;
const HEIGHT = 32;

/** A small blank picture. Its comment makes its bytes differ from others'. */
export const blankJpeg = (comment: string): Jpeg => {
  const picture = {
    width: WIDTH,
    height: HEIGHT,
    data: new Uint8Array(WIDTH * HEIGHT * 4).fill(255),
    comments: [comment],
  };
  return { bytes: encode(picture).data, width: WIDTH, height: HEIGHT };
};
