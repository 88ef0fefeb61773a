import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../config/layout';

interface Props extends ViewProps {
  /** Goes on to a second line when the text is large or long. */
  wrap?: boolean;
  /** Pushes its children to the two ends. */
  spread?: boolean;
}

const Row = ({ wrap, spread, style, ...props }: Props) => (
  <View
    {...props}
    style={[layout.row, wrap && layout.wrap, spread && layout.spread, style]}
  />
);

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  wrap: { flexWrap: 'wrap', maxWidth: '100%', gap: SPACE.tight },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  fill: { flex: 1 },
  stack: { gap: SPACE.gap },
});

export default Row;
