import { StyleSheet } from 'react-native';
import type { IconName } from '../config/icons';
import { RADIUS, SPACE } from '../config/layout';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const LOOKS = {
  primary: { fill: 'brand', ink: 'onBrand' },
  soft: { fill: 'brandTint', ink: 'brand' },
  quiet: { fill: 'quietTint', ink: 'strong' },
  danger: { fill: 'bad', ink: 'onBrand' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Tells a screen reader which of several like buttons this is. */
  about?: string;
  small?: boolean;
  /** Takes its share of a row. */
  grow?: boolean;
  disabled?: boolean;
}

const Button = ({
  label,
  onPress,
  look = 'primary',
  icon,
  about,
  small,
  grow,
  disabled,
}: Props) => {
  const { fill, ink } = LOOKS[look];
  const backgroundColor = usePalette()[fill];
  return (
    <Tap
      aria-label={about ? `${label}, ${about}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !small && styles.large,
        grow && styles.grow,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} size={small ? 16 : 18} colour={ink} />}
      <Text
        centred
        variant={small ? 'label' : 'title'}
        colour={ink}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.row,
  },
  large: { minHeight: 50, paddingHorizontal: SPACE.page },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});

export default Button;
