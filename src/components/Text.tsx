import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { PALETTES, type Palette } from '../config/palette';
import { IN_SYSTEM_TYPE, SYSTEM_TYPE, TYPE } from '../config/typography';
import { useSurroundings } from '../hooks/surroundings';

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
}: Props) => {
  const { scheme, format } = useSurroundings();
  const type = IN_SYSTEM_TYPE.includes(format.language) ? SYSTEM_TYPE : styles;
  return (
    <PlainText
      // Large type grows less than small, as in the system's own screens.
      maxFontSizeMultiplier={variant === 'heading' ? 1.5 : undefined}
      {...props}
      style={[
        type[variant],
        centred && styles.centred,
        { color: PALETTES[scheme][colour] },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: 'center' } });

export default Text;
