import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Emblem } from '../config/icons';
import { RADIUS, SPACE, TOUCH } from '../config/layout';
import { usePalette } from '../hooks/surroundings';
import Icon from './Icon';
import Row from './Row';
import Tap from './Tap';
import Text from './Text';

interface Props extends Partial<Emblem> {
  message: string;
  action?: { label: string; onPress(): unknown };
  /** At the right, such as a button that dismisses it. */
  children?: ReactNode;
}

/** A tinted line of news, with at most one thing to do about it. */
const Notice = ({ message, tone = 'brand', icon, action, children }: Props) => {
  const isWarning = tone === 'bad' || tone === 'caution';
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Icon
        name={icon ?? (isWarning ? 'alert-circle' : 'info')}
        size={18}
        colour={tone}
      />
      <Row wrap spread style={styles.words}>
        <View style={styles.message}>
          <Text variant="detail">{message}</Text>
        </View>
        {action && (
          <Tap onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" colour={tone} style={styles.link}>
              {action.label}
            </Text>
          </Tap>
        )}
      </Row>
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACE.gap,
    minHeight: TOUCH,
    borderRadius: RADIUS.row,
    gap: SPACE.tight,
  },
  words: { flex: 1, paddingVertical: 10 },
  message: { flexShrink: 1 },
  // Its full height can be tapped without spreading the lines.
  action: { justifyContent: 'center', maxWidth: '100%', marginVertical: -10 },
  link: { textDecorationLine: 'underline' },
});

export default Notice;
