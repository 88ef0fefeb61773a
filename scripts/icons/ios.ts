import { LOGO, LOGO_CARDS, LOGO_TILE } from '../../src/assets/logo';
import { PALETTES, type Palette } from '../../src/config/palette';
import { save, toImage, type Drawing } from './drawing';

const CATALOG = 'ios/Stampwell/Images.xcassets';
const IN_THE_DARK = [{ appearance: 'luminosity', value: 'dark' }];

const APP_ICON: Drawing = { shapes: LOGO_CARDS, canvas: 1024, tile: 1024 };
const LAUNCH_LOGO: Drawing = { shapes: LOGO, canvas: 120, tile: 120 };

const saveContents = (folder: string, contents: object) => {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  save(`${folder}/Contents.json`, `${json}\n`);
};

const colourEntry = (hex: string) => {
  const [red, green, blue] = [1, 3, 5].map(
    at => `0x${hex.slice(at, at + 2).toUpperCase()}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
};

const saveColour = (name: string, role: keyof Palette) =>
  saveContents(`${CATALOG}/${name}.colorset`, {
    colors: [
      colourEntry(PALETTES.light[role]),
      { ...colourEntry(PALETTES.dark[role]), appearances: IN_THE_DARK },
    ],
  });

const drawAppIcon = async () => {
  const folder = `${CATALOG}/AppIcon.appiconset`;
  // The App Store refuses a main icon with an alpha channel. The dark one keeps
  // it, and iOS supplies the background.
  const opaque = toImage(APP_ICON).flatten({ background: LOGO_TILE.fill });
  save(`${folder}/light.png`, await opaque.toBuffer());
  save(`${folder}/dark.png`, await toImage(APP_ICON).toBuffer());

  const slot = { idiom: 'universal', platform: 'ios', size: '1024x1024' };
  saveContents(folder, {
    images: [
      { ...slot, filename: 'light.png' },
      { ...slot, filename: 'dark.png', appearances: IN_THE_DARK },
    ],
  });
};

const drawLaunchLogo = async () => {
  const folder = `${CATALOG}/LaunchLogo.imageset`;
  const images = [];
  for (const density of [2, 3]) {
    const filename = `logo@${density}x.png`;
    save(
      `${folder}/${filename}`,
      await toImage(LAUNCH_LOGO, density).toBuffer(),
    );
    images.push({ idiom: 'universal', scale: `${density}x`, filename });
  }
  saveContents(folder, { images });
};

export const drawIos = async () => {
  saveContents(CATALOG, {});
  saveColour('Brand', 'brand');
  saveColour('Page', 'page');
  await drawAppIcon();
  await drawLaunchLogo();
};
