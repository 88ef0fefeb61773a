const light = {
  page: '#f8f9fa',
  bar: '#ffffff',
  card: '#ffffff',
  strong: '#333333',
  quiet: '#666666',
  faint: '#727272',
  quietTint: '#f0f0f0',
  brand: '#176ec4',
  brandTint: '#e8f0fe',
  onBrand: '#ffffff',
  caution: '#a26100',
  cautionTint: '#fff3e0',
  good: '#208437',
  goodTint: '#f0fff4',
  bad: '#da293a',
  badTint: '#fff5f5',
  border: '#e1e5e9',
  hairline: '#f0f0f0',
  inputBorder: '#8292a3',
  switchThumb: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#121212',
  bar: '#1e1e1e',
  card: '#2d2d2d',
  strong: '#ffffff',
  quiet: '#b0b0b0',
  faint: '#949494',
  quietTint: '#404040',
  brand: '#5ea6ec',
  brandTint: '#1a3a5a',
  onBrand: '#121212',
  caution: '#ff9800',
  cautionTint: '#3a2a10',
  good: '#4caf50',
  goodTint: '#1a3a1a',
  bad: '#f66459',
  badTint: '#3a1a1a',
  border: '#404040',
  hairline: '#333333',
  inputBorder: '#767676',
  switchThumb: light.switchThumb,
  scrim: light.scrim,
};

export const PALETTES = { light, dark };

export const CARD_SHADOW = '0 2px 4px rgba(0, 0, 0, 0.1)';

/** A colour that has a tint to sit on. */
export type Tone = 'brand' | 'caution' | 'good' | 'bad' | 'quiet';
