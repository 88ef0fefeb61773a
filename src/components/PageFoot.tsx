import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_WIDTH, SPACE } from '../config/layout';
import { usePalette } from '../hooks/surroundings';

/** Keeps a page's main button in view below whatever scrolls. */
const PageFoot = ({ children }: { children: ReactNode }) => (
  <View style={[styles.foot, { borderColor: usePalette().border }]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  foot: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
  },
});

export default PageFoot;
