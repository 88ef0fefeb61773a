import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { RADIUS, SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import type { ToastExtras } from '../../hooks/toasts';
import { useAttempt } from '../../hooks/useAttempt';
import Icon from '../Icon';
import Row from '../Row';
import Tap from '../Tap';
import Text from '../Text';

/** Clears the tab bar and a form's Save button. */
const ABOVE_THE_FOOT = 84;

const Message = ({
  text1,
  props: { isProblem, undo },
  hide,
}: ToastConfigParams<ToastExtras>) => {
  const { t } = useTranslation();
  const { strong, bad } = usePalette();
  const attempt = useAttempt();
  const takeBack = async () => {
    hide();
    await undo?.();
  };
  return (
    <Row
      role="status"
      style={[
        styles.toast,
        !undo && styles.untouchable,
        { backgroundColor: isProblem ? bad : strong },
      ]}
    >
      <Row style={styles.words}>
        <Icon
          name={isProblem ? 'alert-circle' : 'check-circle'}
          colour="onBrand"
        />
        <Text variant="label" colour="onBrand" style={styles.text}>
          {text1}
        </Text>
      </Row>
      {undo && (
        <Tap onPress={() => attempt(takeBack)} style={styles.undo}>
          <Text variant="title" colour="onBrand" style={styles.link}>
            {t('common.undo')}
          </Text>
        </Tap>
      )}
    </Row>
  );
};

const CONFIG = {
  success: (toast: ToastConfigParams<ToastExtras>) =>
    toast.isVisible && <Message {...toast} />,
};

const Toasts = () => (
  <Toast
    config={CONFIG}
    position="bottom"
    swipeable={false}
    bottomOffset={useSafeAreaInsets().bottom + ABOVE_THE_FOOT}
  />
);

const styles = StyleSheet.create({
  toast: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    width: '90%',
    maxWidth: 400,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.row,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: 14 },
  text: { flex: 1, minWidth: 0 },
  undo: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});

export default Toasts;
