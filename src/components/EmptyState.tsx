import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { SPACE } from '../config/layout';
import IconCircle from './IconCircle';
import Text from './Text';

interface Props {
  picture: IconName | ReactElement;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

const EmptyState = ({ picture, title, hint, children }: Props) => (
  <View style={styles.state}>
    <View style={styles.picture}>
      {typeof picture === 'string' ? (
        <IconCircle icon={picture} size={72} />
      ) : (
        picture
      )}
    </View>
    <Text centred role="heading" variant="figure">
      {title}
    </Text>
    {hint && (
      <Text centred colour="quiet" style={styles.hint}>
        {hint}
      </Text>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: SPACE.gap,
    paddingVertical: 32,
  },
  picture: { alignItems: 'center' },
  hint: { marginBottom: SPACE.tight },
});

export default EmptyState;
