import { createContext, use, type ComponentProps } from 'react';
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

/** True within a row that is being swiped, where letting go must not count as a tap. */
export const Swiping = createContext(false);

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
const Tap = ({ style, ...props }: TapProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={use(Swiping) ? undefined : props.onPress}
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
