import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../config/layout';

const NARROWEST_FIELD = 150;

/** Side by side where there is room for both. */
const FieldPair = ({
  children,
}: {
  children: [ReactElement, ReactElement];
}) => {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {children.map((field, side) => (
        <View key={side} style={[styles.field, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gap,
    rowGap: SPACE.card,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});

export default FieldPair;
