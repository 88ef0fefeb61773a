import { StyleSheet, View } from 'react-native';
import type { Emblem } from '../config/icons';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';

const IconCircle = ({
  icon,
  tone = 'brand',
  size = 44,
}: Emblem & { size?: number }) => {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} colour={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});

export default IconCircle;
