import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../config/layout';
import { usePalette } from '../hooks/surroundings';
import Tap from './Tap';
import Text from './Text';

interface Props<Key> {
  keys: readonly Key[];
  selected: Key;
  labelOf(key: Key): string;
  onSelect(key: NoInfer<Key>): void;
  /** A segmented control, instead of underlined labels. */
  segmented?: boolean;
}

const Tabs = <Key extends string>({
  keys,
  selected,
  labelOf,
  onSelect,
  segmented,
}: Props<Key>) => {
  const { brand, border, card } = usePalette();
  const look = segmented
    ? {
        bar: [styles.segments, { backgroundColor: card }],
        on: [styles.segment, { backgroundColor: brand }],
        ink: 'onBrand' as const,
      }
    : {
        bar: styles.underlined,
        on: [styles.underline, { borderColor: brand }],
        ink: 'brand' as const,
      };
  return (
    <View
      role="tablist"
      style={[styles.bar, look.bar, { borderColor: border }]}
    >
      {keys.map(key => (
        <Tap
          key={key}
          role="tab"
          aria-selected={key === selected}
          onPress={() => onSelect(key)}
          style={[
            styles.tab,
            keys.length === 2 && styles.half,
            key === selected && look.on,
          ]}
        >
          <Text
            centred
            variant="label"
            colour={key === selected ? look.ink : 'quiet'}
          >
            {labelOf(key)}
          </Text>
        </Tap>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  half: { minWidth: '50%' },
  underlined: { borderBottomWidth: 1 },
  underline: { borderBottomWidth: 2, paddingTop: 2 },
  segments: { borderWidth: 1, borderRadius: RADIUS.panel, padding: SPACE.hair },
  segment: { borderRadius: RADIUS.row },
});

export default Tabs;
