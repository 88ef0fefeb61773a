import {
  Pressable,
  StyleSheet,
  Switch,
  useWindowDimensions,
  View,
} from 'react-native';
import type { Emblem } from '../config/icons';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Row, { layout } from './Row';
import Tap from './Tap';
import Text from './Text';

interface Props extends Emblem {
  title: string;
  detail?: string;
  /** Makes it a switch. */
  on?: boolean;
  disabled?: boolean;
  /** Without it, the row is only read. */
  onPress?(): unknown;
}

/** With less room than this, the words go under the icon. */
const NARROWEST_WORDS = 100;

const SettingRow = ({
  title,
  detail,
  on,
  disabled,
  onPress,
  ...emblem
}: Props) => {
  const { brand, inputBorder, switchThumb } = usePalette();
  const { fontScale } = useWindowDimensions();
  const press = () => {
    onPress?.();
  };
  const label = (
    <Row style={styles.label}>
      <IconCircle {...emblem} size={50} />
      <View style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
        <Text variant="title">{title}</Text>
        {detail && (
          <Text variant="detail" colour="quiet">
            {detail}
          </Text>
        )}
      </View>
    </Row>
  );
  if (!onPress) return <Row>{label}</Row>;
  if (on === undefined) {
    return (
      <Tap disabled={disabled} onPress={press} style={layout.row}>
        {label}
        <Icon name="chevron-right" colour="faint" />
      </Tap>
    );
  }
  return (
    <Row>
      {/* A larger target for the switch, which is what a screen reader uses. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : press}
        style={[layout.row, layout.fill]}
      >
        {label}
      </Pressable>
      <Switch
        aria-label={title}
        value={on}
        disabled={disabled}
        onValueChange={press}
        thumbColor={switchThumb}
        trackColor={{ true: brand, false: inputBorder }}
        // What react-native-web calls the thumb's colour while the switch is on.
        {...{ activeThumbColor: switchThumb }}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  label: { flex: 1, flexWrap: 'wrap', rowGap: 4 },
  words: { flexGrow: 1, minWidth: 'auto', maxWidth: '100%' },
});

export default SettingRow;
