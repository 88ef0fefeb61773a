import {
  LOGO,
  LOGO_CARDS,
  LOGO_SILHOUETTE,
  LOGO_TILE,
} from '../../src/assets/logo';
import { PALETTES } from '../../src/config/palette';
import { save, toImage, toVectorDrawable, type Drawing } from './drawing';

const RES = 'android/app/src/main/res';

const DRAWABLES: Record<string, Drawing> = {
  // A launcher may crop these two to a circle 66 dp across.
  ic_launcher_foreground: { shapes: LOGO_CARDS, canvas: 108, tile: 72 },
  ic_launcher_monochrome: { shapes: [LOGO_SILHOUETTE], canvas: 108, tile: 66 },
  ic_notification: { shapes: [LOGO_SILHOUETTE], canvas: 24, tile: 29 },
  // The launch screen crops this to a circle 192 dp across.
  launch_logo: { shapes: LOGO, canvas: 288, tile: 120 },
};

/** Android 7 has no adaptive icons. */
const PLAIN_ICON: Drawing = { shapes: LOGO, canvas: 48, tile: 44 };
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const saveXml = (name: string, xml: string) =>
  save(`${RES}/${name}.xml`, `<!-- Written by \`npm run icons\`. -->\n${xml}`);

const saveColours = (folder: string, colours: Record<string, string>) => {
  const lines = Object.entries(colours).map(
    ([name, value]) => `  <color name="${name}">${value}</color>\n`,
  );
  saveXml(`${folder}/colors`, `<resources>\n${lines.join('')}</resources>\n`);
};

export const drawAndroid = async () => {
  const { light, dark } = PALETTES;
  saveColours('values', {
    brand: light.brand,
    page: light.page,
    icon_background: LOGO_TILE.fill,
  });
  saveColours('values-night', { brand: dark.brand, page: dark.page });

  for (const [name, drawing] of Object.entries(DRAWABLES)) {
    saveXml(`drawable/${name}`, toVectorDrawable(drawing));
  }
  for (const [name, density] of Object.entries(DENSITIES)) {
    const png = await toImage(PLAIN_ICON, density).toBuffer();
    save(`${RES}/mipmap-${name}/ic_launcher.png`, png);
  }
};
