import { PALETTES } from '../config/palette';

// The one drawing behind the Logo component and, through `npm run icons`,
// logo.svg, the app icons and the launch screens.

export interface LogoShape {
  /** SVG path data, filled by the even-odd rule. */
  path: string;
  fill: string;
  /** Degrees clockwise around the centre. */
  tilt: number;
}

export const LOGO_SIZE = 120;

const roundedBox = (width: number, height: number, radius: number) => {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number) =>
    `a${radius},${radius} 0 0 1 ${x * radius},${y * radius}`;
  return (
    `M${(LOGO_SIZE - across) / 2},${(LOGO_SIZE - height) / 2}` +
    `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
};

type Slot = [x: number, y: number];

const disc = ([x, y]: Slot, radius: number) => {
  const half = (direction: number) =>
    `a${radius},${radius} 0 1 0 ${direction * 2 * radius},0`;
  return `M${x - radius},${y}${half(1)}${half(-1)}z`;
};

const tick = ([x, y]: Slot) =>
  `M${x},${y}m-5.5,1.4a1.5,1.5 0 0 1 2.1,-2.1l2.1,2.1l4.8,-5.2` +
  'a1.5,1.5 0 0 1 2.2,2l-5.8,6.3a1.5,1.5 0 0 1 -2.2,0.1z';

const stamp = (slot: Slot) => disc(slot, 10) + tick(slot);
const emptySlot = (slot: Slot) => disc(slot, 10) + disc(slot, 8);

const STAMPED: Slot[] = [
  [35, 47.5],
  [60, 47.5],
  [85, 47.5],
  [35, 72.5],
];
const LATEST: Slot = [60, 72.5];
const NEXT: Slot = [85, 72.5];

const CARD = roundedBox(86, 61, 11);
const TILT = -8;

const { light, dark } = PALETTES;

export const LOGO_TILE: LogoShape = {
  path: roundedBox(LOGO_SIZE, LOGO_SIZE, 27),
  fill: light.brand,
  tilt: 0,
};

/** A stamp card with one visit left, on top of another card. */
export const LOGO_CARDS: LogoShape[] = [
  { path: CARD, fill: dark.brand, tilt: 7 },
  { path: CARD, fill: light.card, tilt: TILT },
  { path: STAMPED.map(stamp).join(''), fill: light.brand, tilt: TILT },
  { path: stamp(LATEST), fill: dark.caution, tilt: TILT },
  { path: emptySlot(NEXT), fill: dark.brand, tilt: TILT },
];

/** The top card with its stamps cut out, for icons that the system tints. */
export const LOGO_SILHOUETTE: LogoShape = {
  path: CARD + [...STAMPED, LATEST].map(stamp).join('') + emptySlot(NEXT),
  fill: light.card,
  tilt: TILT,
};

export const LOGO = [LOGO_TILE, ...LOGO_CARDS];
