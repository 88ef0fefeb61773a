import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../config/layout';
import { CARD_SHADOW } from '../config/palette';
import { usePalette } from '../hooks/surroundings';

/** A rounded card: a list's row, or with `panel` a summary. */
const Surface = ({
  panel,
  style,
  ...props
}: ViewProps & { panel?: boolean }) => (
  <View
    {...props}
    style={[
      styles.surface,
      panel && styles.panel,
      { backgroundColor: usePalette().card },
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  surface: {
    padding: SPACE.card,
    gap: SPACE.gap,
    borderRadius: RADIUS.row,
    boxShadow: CARD_SHADOW,
  },
  panel: { borderRadius: RADIUS.panel },
});

export default Surface;
