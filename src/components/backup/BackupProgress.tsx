import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE } from '../../config/layout';
import { useAppSelector } from '../../hooks/store';
import { usePalette } from '../../hooks/surroundings';
import type { JobName } from '../../store/slices/backup';
import ProgressBar from '../ProgressBar';
import Row, { layout } from '../Row';
import Text from '../Text';

/** Shows nothing unless one of these jobs is at work. */
const BackupProgress = ({ jobs }: { jobs: JobName[] }) => {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const progress = useAppSelector(({ backup }) =>
    backup.job && jobs.includes(backup.job) ? backup.progress : null,
  );
  if (!progress) return null;
  const label = t(`backup.steps.${progress.step}`);
  return (
    <View style={styles.progress}>
      <Row>
        <Text
          aria-live="polite"
          variant="detail"
          colour="quiet"
          style={layout.fill}
        >
          {label}
        </Text>
        {/* iCloud reports no progress, so the bar alone could look stuck. */}
        <ActivityIndicator aria-hidden color={brand} />
      </Row>
      <ProgressBar label={label} value={progress.percent / 100} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: SPACE.tight },
});

export default BackupProgress;
