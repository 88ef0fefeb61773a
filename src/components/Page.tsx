import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_WIDTH, SPACE, TOUCH } from '../config/layout';
import { usePalette } from '../hooks/surroundings';
import { useStack } from '../hooks/useStack';
import Logo from './Logo';
import RoundButton, { type RoundButtonProps } from './RoundButton';
import Row, { layout } from './Row';
import Text from './Text';

interface Props {
  /** A tab has none: it shows the app's name, and has no way back. */
  title?: string;
  action?: RoundButtonProps | false;
  children: ReactNode;
}

/** The header bar, and room for a list or a scroll view clear of the system bars and the keyboard. */
const Page = ({ title, action, children }: Props) => {
  const { t } = useTranslation();
  const stack = useStack();
  const { page, bar, border } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { marginLeft: left, marginRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: page }]}
    >
      <View
        style={[
          styles.bar,
          { paddingTop: top, backgroundColor: bar, borderColor: border },
        ]}
      >
        <Row style={[styles.controls, sides]}>
          <View style={styles.slot}>
            {title ? (
              <RoundButton
                icon="arrow-left"
                tone="quiet"
                label={t('common.back')}
                onPress={stack.goBack}
              />
            ) : (
              <Logo size={36} />
            )}
          </View>
          <Text
            centred
            role={title ? 'heading' : undefined}
            variant="section"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={layout.fill}
          >
            {title ?? t('app.name')}
          </Text>
          <View style={styles.slot}>
            {action && <RoundButton {...action} />}
          </View>
        </Row>
      </View>
      <View
        style={[layout.fill, sides, title ? { marginBottom: bottom } : null]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  controls: {
    paddingHorizontal: SPACE.card,
    paddingVertical: 6,
    gap: SPACE.tight,
  },
  slot: {
    width: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    padding: SPACE.page,
  },
  spaced: { gap: SPACE.card },
  header: { marginBottom: SPACE.gap },
  gap: { height: SPACE.gap },
});

/** Props for the ScrollView that fills a page. */
export const PAGE_SCROLL = {
  contentContainerStyle: [styles.content, styles.spaced],
  keyboardShouldPersistTaps: 'handled' as const,
};

/** Props for the FlatList that fills a page. It draws little more than what is in view. */
export const PAGE_LIST = {
  ...PAGE_SCROLL,
  // A list measures its rows, and would not see a `gap`.
  contentContainerStyle: styles.content,
  ItemSeparatorComponent: () => <View style={styles.gap} />,
  ListHeaderComponentStyle: [layout.stack, styles.header],
  initialNumToRender: 6,
  windowSize: 5,
};

export default Page;
