import { StyleSheet, View } from 'react-native';
import type { Palette } from '../config/palette';
import Text from './Text';

interface Props {
  label: string;
  /** One for each currency. With none, nothing is drawn. */
  values: string[];
  colour?: keyof Palette;
}

const Figure = ({ label, values, colour }: Props) =>
  values.length > 0 && (
    <View accessible style={styles.figure}>
      <Text variant="detail" colour="quiet">
        {label}
      </Text>
      {values.map((value, index) => (
        <Text key={index} variant="figure" colour={colour}>
          {value}
        </Text>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  figure: {
    minWidth: '48%',
    maxWidth: '100%',
    alignSelf: 'flex-start',
  },
});

export default Figure;
