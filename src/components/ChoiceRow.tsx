import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../config/layout';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';
import { layout } from './Row';
import Tap from './Tap';
import Text from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

type Props = Omit<Choice<unknown>, 'value'> & {
  checked: boolean;
  onPress(): void;
};

const ChoiceRow = ({ label, detail, checked, onPress }: Props) => {
  const { brandTint } = usePalette();
  return (
    <Tap
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[
        layout.row,
        styles.choice,
        checked && { backgroundColor: brandTint },
      ]}
    >
      <View style={layout.fill}>
        <Text variant={checked ? 'title' : 'body'}>{label}</Text>
        {detail && (
          <Text variant="detail" colour="quiet">
            {detail}
          </Text>
        )}
      </View>
      {checked && <Icon name="check" colour="brand" />}
    </Tap>
  );
};

const styles = StyleSheet.create({
  choice: {
    minHeight: 48,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
});

export default ChoiceRow;
