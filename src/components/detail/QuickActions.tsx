import { StyleSheet } from 'react-native';
import { SPACE } from '../../config/layout';
import { useAttempt } from '../../hooks/useAttempt';
import type { CardAction } from '../../hooks/useCardActions';
import IconCircle from '../IconCircle';
import Surface from '../Surface';
import Tap from '../Tap';
import Text from '../Text';

const QuickActions = ({ actions }: { actions: CardAction[] }) => {
  const attempt = useAttempt();
  return (
    <Surface panel style={styles.grid}>
      {actions.map(({ label, icon, tone, run }) => (
        <Tap
          key={label}
          onPress={() => attempt(async () => run())}
          style={styles.action}
        >
          <IconCircle icon={icon} tone={tone} />
          <Text centred variant="caption">
            {label}
          </Text>
        </Tap>
      ))}
    </Surface>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.hair },
  action: {
    flexGrow: 1,
    minWidth: '32%',
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACE.hair,
  },
});

export default QuickActions;
