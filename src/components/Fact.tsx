import { StyleSheet } from 'react-native';
import type { Palette } from '../config/palette';
import Row from './Row';
import Text from './Text';

interface Props {
  label: string;
  /** Without one there is nothing to say, and nothing is drawn. */
  value: string | null | undefined | false;
  colour?: keyof Palette;
}

const Fact = ({ label, value, colour }: Props) =>
  value ? (
    <Row wrap spread accessible style={styles.fact}>
      <Text variant="detail" colour="quiet">
        {label}
      </Text>
      <Text variant="label" colour={colour} style={styles.value}>
        {value}
      </Text>
    </Row>
  ) : null;

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  value: { flexGrow: 1, textAlign: 'right' },
});

export default Fact;
