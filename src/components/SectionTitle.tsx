import { StyleSheet } from 'react-native';
import { SPACE } from '../config/layout';
import Text from './Text';

const SectionTitle = ({ title }: { title: string }) => (
  <Text role="heading" variant="section" style={styles.title}>
    {title}
  </Text>
);

const styles = StyleSheet.create({ title: { marginTop: SPACE.tight } });

export default SectionTitle;
