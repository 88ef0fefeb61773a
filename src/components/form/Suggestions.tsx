import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import { searchKey } from '../../utils/text';
import Tap from '../Tap';
import Text from '../Text';

const MOST_SHOWN = 6;

interface Props {
  names: string[];
  typed: string;
  onPick(name: string): void;
}

/** Known names that fit what was typed. Once one is filled in, the others. */
const Suggestions = ({ names, typed, onPick }: Props) => {
  const { brandTint } = usePalette();
  const keys = useMemo(() => names.map(searchKey), [names]);
  const wanted = names.includes(typed) ? '' : searchKey(typed);
  const fitting = names.filter(
    (name, index) => name !== typed && keys[index]?.includes(wanted),
  );
  return (
    fitting.length > 0 && (
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {fitting.slice(0, MOST_SHOWN).map(name => (
          <Tap key={name} onPress={() => onPick(name)} style={styles.target}>
            <Text
              variant="label"
              colour="brand"
              style={[styles.chip, { backgroundColor: brandTint }]}
            >
              {name}
            </Text>
          </Tap>
        ))}
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({
  chips: { gap: SPACE.tight },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
});

export default Suggestions;
