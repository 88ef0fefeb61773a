// Writes logo.svg, the app icons, the launch logos and the native colours from
// src/assets/logo.ts and the palette.
import { LOGO, LOGO_SIZE } from '../src/assets/logo';
import { drawAndroid } from './icons/android';
import { save, toSvg } from './icons/drawing';
import { drawIos } from './icons/ios';

save(
  'src/assets/logo.svg',
  toSvg({ shapes: LOGO, canvas: LOGO_SIZE, tile: LOGO_SIZE }),
);
drawAndroid().then(drawIos);
