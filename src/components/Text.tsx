import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import type { Palette } from '../config/palette';
import { TYPE } from '../config/typography';
import { usePalette } from '../hooks/surroundings';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: keyof Palette;
  centred?: boolean;
}

const Text = ({
  variant = 'body',
  colour = 'strong',
  centred,
  style,
  ...props
}: Props) => (
  <PlainText
    // Large type grows less than small, as in the system's own screens.
    maxFontSizeMultiplier={variant === 'heading' ? 1.5 : undefined}
    {...props}
    style={[
      styles[variant],
      centred && styles.centred,
      { color: usePalette()[colour] },
      style,
    ]}
  />
);

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

export default Text;
