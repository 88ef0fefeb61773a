import { useState, type ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import type { IconName } from '../config/icons';
import { RADIUS, SPACE } from '../config/layout';
import { FONTS, TYPE } from '../config/typography';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';
import Text from './Text';

/** The bordered box that every kind of field has. */
export const useBoxStyle = (invalid?: boolean, focused?: boolean) => {
  const { card, bad, brand, inputBorder } = usePalette();
  const borderColor = invalid ? bad : focused ? brand : inputBorder;
  return [
    styles.box,
    { backgroundColor: card, borderColor },
    focused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
};

export type InputProps = ComponentPropsWithRef<typeof TextInput> & {
  invalid?: boolean;
  icon?: IconName;
  /** Shown after the text, such as a currency code. */
  unit?: string;
};

const InputBox = ({ invalid, icon, unit, ...props }: InputProps) => {
  const { strong, faint } = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={useBoxStyle(invalid, focused)}>
      {icon && <Icon name={icon} size={18} />}
      <TextInput
        placeholderTextColor={faint}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.lines,
          { color: strong },
        ]}
      />
      {unit && (
        <Text variant="detail" colour="quiet">
          {unit}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    minHeight: 48,
    paddingHorizontal: SPACE.gap,
    borderWidth: 1,
    borderRadius: RADIUS.row,
  },
  // No line height: on iOS it pushes a single line off centre. The box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 88, textAlignVertical: 'top' },
});

export default InputBox;
