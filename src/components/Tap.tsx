import type { ComponentProps } from 'react';
import {
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../config/layout';

export type TapProps = Omit<ComponentProps<typeof Pressable>, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
const Tap = ({ style, ...props }: TapProps) => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [
      styles.target,
      style,
      (pressed || props.disabled) && styles.dimmed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  dimmed: { opacity: 0.55 },
});

export default Tap;
