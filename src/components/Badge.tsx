import { StyleSheet } from 'react-native';
import { RADIUS } from '../config/layout';
import type { Tone } from '../config/palette';
import { usePalette } from '../hooks/surroundings';
import Text from './Text';

const Badge = ({ label, tone = 'brand' }: { label: string; tone?: Tone }) => (
  <Text
    variant="caption"
    colour={tone}
    style={[styles.badge, { backgroundColor: usePalette()[`${tone}Tint`] }]}
  >
    {label}
  </Text>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
});

export default Badge;
