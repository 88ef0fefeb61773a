import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../config/layout';
import { usePalette } from '../../hooks/surroundings';
import EmptyState from '../EmptyState';

/** A message that takes the whole window, in front of everything else. */
const Cover = (props: ComponentProps<typeof EmptyState>) => (
  <SafeAreaView
    style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().page }]}
  >
    <ScrollView contentContainerStyle={styles.middle}>
      <EmptyState {...props} />
    </ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', padding: SPACE.page },
});

export default Cover;
