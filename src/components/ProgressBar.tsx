import { StyleSheet, View } from 'react-native';
import type { Tone } from '../config/palette';
import { usePalette } from '../hooks/surroundings';

interface Props {
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
  /** Without one, the bar only illustrates text beside it, and screen readers skip it. */
  label?: string;
}

const ProgressBar = ({ value, tone = 'brand', label }: Props) => {
  const palette = usePalette();
  const percent = Math.round(value * 100);
  const spoken = {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
  return (
    <View
      {...(label ? spoken : null)}
      style={[styles.track, { backgroundColor: palette.border }]}
    >
      {value > 0 && (
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: palette[tone] },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4 },
  bar: { height: 8, minWidth: 8, borderRadius: 4 },
});

export default ProgressBar;
