import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import type { DialogSpec } from '../../hooks/useDialogs';
import { useIsConcealed } from '../../hooks/useIsConcealed';
import Button from '../Button';
import { layout } from '../Row';
import Surface from '../Surface';
import Text from '../Text';

interface Props {
  spec: DialogSpec<unknown>;
  onAnswer(value?: unknown): void;
}

const DialogCard = ({ spec, onAnswer }: Props) => {
  const { t } = useTranslation();
  // The task switcher's blur does not reach a modal.
  const isConcealed = useIsConcealed();
  const { top, bottom } = useSafeAreaInsets();
  const {
    title,
    message,
    body,
    scrollsItself,
    actions = [],
    dismiss = t('common.cancel'),
  } = spec;
  const content = (
    <>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {message && <Text colour="quiet">{message}</Text>}
      {body?.(onAnswer)}
    </>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: usePalette().scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onAnswer()}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.centre, { marginTop: top, marginBottom: bottom }]}>
        <Surface panel style={[styles.card, isConcealed && styles.concealed]}>
          {scrollsItself ? (
            content
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={layout.stack}
            >
              {content}
            </ScrollView>
          )}
          <View
            style={[styles.buttons, actions.length === 1 && styles.sideBySide]}
          >
            {actions.map(({ value, ...button }) => (
              <Button
                key={button.label}
                {...button}
                grow
                onPress={() => onAnswer(value)}
              />
            ))}
            <Button label={dismiss} look="quiet" grow onPress={onAnswer} />
          </View>
        </Surface>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.card,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: 640,
    flexShrink: 1,
    padding: SPACE.page,
  },
  concealed: { opacity: 0 },
  buttons: { gap: SPACE.tight, marginTop: SPACE.hair },
  sideBySide: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});

export default DialogCard;
