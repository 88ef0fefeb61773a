import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { setAutoBackup } from '../../store/backupAuto';
import Notice from '../Notice';
import SettingRow from '../SettingRow';
import BackupProgress from './BackupProgress';

const AutoBackupRow = ({ disabled }: { disabled: boolean }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const on = useAppSelector(state => state.settings.autoBackup);
  const reason = useAppSelector(state => state.backup.autoFailure?.reason);
  return (
    <>
      <SettingRow
        icon="refresh-cw"
        title={t('backup.auto')}
        detail={t('backup.autoHint')}
        on={on}
        disabled={disabled}
        onPress={() => attempt(() => dispatch(setAutoBackup(!on)))}
      />
      <BackupProgress jobs={['connect']} />
      {reason && (
        <Notice tone="caution" message={t('backup.autoFailed', { reason })} />
      )}
    </>
  );
};

export default AutoBackupRow;
