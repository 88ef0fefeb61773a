import { View } from 'react-native';
import Text from './Text';

const Heading = ({ title, subtitle }: { title: string; subtitle: string }) => (
  <View>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    <Text colour="quiet">{subtitle}</Text>
  </View>
);

export default Heading;
