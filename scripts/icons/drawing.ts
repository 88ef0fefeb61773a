import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { LOGO_SIZE, type LogoShape } from '../../src/assets/logo';

export interface Drawing {
  shapes: LogoShape[];
  /** The side of the square canvas, in points. */
  canvas: number;
  /** The side of the logo's tile, which is centred on the canvas. */
  tile: number;
}

const CENTRE = LOGO_SIZE / 2;

const placement = ({ canvas, tile }: Drawing) => ({
  offset: (canvas - tile) / 2,
  scale: Number((tile / LOGO_SIZE).toFixed(4)),
});

export const toSvg = (drawing: Drawing, pixels = drawing.canvas) => {
  const { offset, scale } = placement(drawing);
  const paths = drawing.shapes.map(
    ({ path, fill, tilt }) =>
      `    <path fill="${fill}" transform="rotate(${tilt} ${CENTRE} ${CENTRE})" d="${path}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${drawing.canvas} ${drawing.canvas}">
  <title>Stampwell</title>
  <g fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})">
${paths.join('\n')}
  </g>
</svg>
`;
};

export const toImage = (drawing: Drawing, density = 1) =>
  sharp(Buffer.from(toSvg(drawing, drawing.canvas * density))).png();

export const toVectorDrawable = (drawing: Drawing) => {
  const { offset, scale } = placement(drawing);
  const paths = drawing.shapes.map(
    ({ path, fill, tilt }) =>
      `    <group android:pivotX="${CENTRE}" android:pivotY="${CENTRE}" android:rotation="${tilt}">
      <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${path}" />
    </group>`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${drawing.canvas}dp"
  android:height="${drawing.canvas}dp"
  android:viewportWidth="${drawing.canvas}"
  android:viewportHeight="${drawing.canvas}">
  <group android:scaleX="${scale}" android:scaleY="${scale}" android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
  </group>
</vector>
`;
};

export const save = (path: string, content: string | Buffer) => {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
};
