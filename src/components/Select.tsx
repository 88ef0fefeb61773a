import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { FONTS, TYPE } from '../config/typography';
import { usePalette } from '../hooks/surroundings';
import type { Choice } from './ChoiceRow';
import { useBoxStyle } from './InputBox';
import Tile from './Tile';
import { useWheelDialog } from './wheelDialog';

interface Props<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  invalid?: boolean;
  disabled?: boolean;
}

/** The system's picker: a drop-down, or on iOS a wheel, which needs a dialog. */
const Select = <Value extends string>({
  label,
  choices,
  value,
  onChange,
  invalid,
  disabled,
}: Props<Value>) => {
  const { strong, quiet, card } = usePalette();
  const boxStyle = useBoxStyle(invalid);
  const spin = useWheelDialog();

  const picker = (selected: Value, select: (value: Value) => void) => (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      enabled={!disabled}
      selectedValue={selected}
      onValueChange={chosen => select(chosen)}
      mode="dropdown"
      dropdownIconColor={quiet}
      itemStyle={{ color: strong }}
      style={
        Platform.OS !== 'ios' && [
          styles.dropDown,
          { color: disabled ? quiet : strong, backgroundColor: card },
        ]
      }
    >
      {choices.map(choice => (
        <Picker.Item
          key={choice.value}
          value={choice.value}
          label={choice.label}
        />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios')
    return <View style={boxStyle}>{picker(value, onChange)}</View>;
  return (
    <Tile
      label={label}
      text={choices.find(choice => choice.value === value)?.label}
      icon="chevron-down"
      invalid={invalid}
      disabled={disabled}
      onPress={async () => {
        const chosen = await spin(label, value, picker);
        if (chosen !== null && chosen !== value) onChange(chosen);
      }}
    />
  );
};

const styles = StyleSheet.create({
  dropDown: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    borderWidth: 0,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.regular,
  },
});

export default Select;
