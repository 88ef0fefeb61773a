import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import type { Emblem } from '../../config/icons';
import { SPACE } from '../../config/layout';
import IconCircle from '../IconCircle';
import { Swiping } from '../Tap';

interface Props {
  onComplete(): void;
  onCancel(): void;
  children: ReactNode;
}

const behind = (emblem: Emblem) => () => (
  <View style={styles.action}>
    <IconCircle {...emblem} size={56} />
  </View>
);

/** Swiping right completes a booking, and swiping left cancels it. */
const SwipeActions = ({ onComplete, onCancel, children }: Props) => {
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      containerStyle={styles.container}
      leftThreshold={80}
      rightThreshold={80}
      renderLeftActions={behind({ icon: 'check', tone: 'good' })}
      renderRightActions={behind({ icon: 'x', tone: 'bad' })}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={(side, row) => {
        row.close();
        if (side === 'left') onComplete();
        else onCancel();
      }}
    >
      <Swiping value={isSwiping}>{children}</Swiping>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.page },
});

export default SwipeActions;
