import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/layout';
import type { Tone } from '../../config/palette';
import Fact from '../Fact';
import ProgressBar from '../ProgressBar';
import Surface from '../Surface';
import Text from '../Text';

interface Props {
  title: string;
  bars: { label: string; total: number }[];
  write(total: number): string;
  tone?: Tone;
}

/** A bar chart that gives each of its numbers as text. */
const Bars = ({ title, bars, write, tone }: Props) => {
  const longest = bars.reduce((most, { total }) => Math.max(most, total), 0);
  return (
    longest > 0 && (
      <Surface panel>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {bars.map(({ label, total }, place) => (
          <View key={place} style={styles.bar}>
            <Fact label={label} value={write(total)} />
            <ProgressBar value={total / longest} tone={tone} />
          </View>
        ))}
      </Surface>
    )
  );
};

const styles = StyleSheet.create({ bar: { gap: SPACE.hair } });

export default Bars;
