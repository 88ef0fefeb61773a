import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../hooks/surroundings';
import Notice from './Notice';

/** A spinner until the data is there, or the offer to try again if reading it failed. */
const Loading = ({
  done,
  failed,
  retry,
}: {
  done?: boolean;
  failed?: boolean;
  retry?(): void;
}) => {
  const { t } = useTranslation();
  const { brand } = usePalette();
  if (failed) {
    const action = retry && { label: t('common.tryAgain'), onPress: retry };
    return (
      <Notice tone="bad" message={t('common.loadFailed')} action={action} />
    );
  }
  return (
    !done && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={brand}
        style={styles.spinner}
      />
    )
  );
};

const styles = StyleSheet.create({ spinner: { padding: 32 } });

export default Loading;
