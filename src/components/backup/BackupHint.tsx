import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackup } from '../../hooks/useBackup';
import { dismissBackupHint } from '../../store/backupAuto';
import { selectBackupHintIsDue } from '../../store/backupDue';
import Icon from '../Icon';
import Notice from '../Notice';
import Tap from '../Tap';
import BackupProgress from './BackupProgress';

const BackupHint = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { toCloud } = useBackup();
  const isDue = useAppSelector(selectBackupHintIsDue);
  const isBackingUp = useAppSelector(state => state.backup.job === 'backUp');
  const lastAt = useAppSelector(state => state.settings.lastBackupAt);

  if (!isDue) return null;
  if (isBackingUp) return <BackupProgress jobs={['backUp']} />;
  return (
    <Notice
      icon="upload-cloud"
      message={t(lastAt ? 'backup.hint.stale' : 'backup.hint.never')}
      action={{ label: t('backup.hint.action'), onPress: toCloud }}
    >
      <Tap
        aria-label={t('backup.hint.dismiss')}
        onPress={() => attempt(() => dispatch(dismissBackupHint()))}
        style={styles.dismiss}
      >
        <Icon name="x" size={18} colour="quiet" />
      </Tap>
    </Notice>
  );
};

const styles = StyleSheet.create({
  dismiss: { alignItems: 'flex-end', justifyContent: 'center' },
});

export default BackupHint;
