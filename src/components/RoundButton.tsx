import { StyleSheet } from 'react-native';
import type { Emblem } from '../config/icons';
import IconCircle from './IconCircle';
import Tap from './Tap';

export interface RoundButtonProps extends Emblem {
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

const RoundButton = ({
  label,
  onPress,
  disabled,
  ...emblem
}: RoundButtonProps) => (
  <Tap
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <IconCircle {...emblem} size={40} />
  </Tap>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default RoundButton;
