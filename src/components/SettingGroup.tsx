import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './Row';
import SectionTitle from './SectionTitle';
import Surface from './Surface';

const SettingGroup = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <View style={layout.stack}>
    <SectionTitle title={title} />
    <Surface panel>{children}</Surface>
  </View>
);

export default SettingGroup;
