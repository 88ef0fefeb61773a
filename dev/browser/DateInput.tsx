import type { CSSProperties } from 'react';
import { RADIUS, SPACE } from '../../src/config/layout';
import { LIMITS } from '../../src/config/limits';
import { PALETTES } from '../../src/config/palette';
import { FONTS } from '../../src/config/typography';
import type { WheelProps } from '../../src/services/datePicker';

const RANGES = {
  date: { min: LIMITS.earliestDay, max: LIMITS.latestDay },
  time: {},
};

const DateInput = ({ mode, value, label, dark, onChange }: WheelProps) => (
  <input
    type={mode}
    aria-label={label}
    required
    defaultValue={value}
    {...RANGES[mode]}
    // A wheel never rests on a half-typed date, nor on one outside its range.
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={styleFor(dark ? 'dark' : 'light')}
  />
);

const styleFor = (colorScheme: 'light' | 'dark'): CSSProperties => ({
  colorScheme,
  padding: SPACE.gap,
  border: `1px solid ${PALETTES[colorScheme].inputBorder}`,
  borderRadius: RADIUS.row,
  background: 'transparent',
  color: PALETTES[colorScheme].strong,
  font: `18px ${FONTS.regular}`,
});

export default DateInput;
