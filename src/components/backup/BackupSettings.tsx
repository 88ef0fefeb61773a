import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useSurroundings } from '../../hooks/surroundings';
import { useBackup } from '../../hooks/useBackup';
import { cloudName } from '../../store/backupAccount';
import { localTime } from '../../utils/days';
import SettingGroup from '../SettingGroup';
import SettingRow from '../SettingRow';
import AutoBackupRow from './AutoBackupRow';
import BackupProgress from './BackupProgress';
import DisconnectRow from './DisconnectRow';
import { useRestore } from './useRestore';

const BackupSettings = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { format, zone } = useSurroundings();
  const backUp = useBackup();
  const restore = useRestore();
  const busy = useAppSelector(state => state.backup.job !== null);
  const lastAt = useAppSelector(state => state.settings.lastBackupAt);
  const when = lastAt && format.dayAndTime(localTime(lastAt, zone));

  return (
    <SettingGroup title={t('backup.title')}>
      <SettingRow
        icon="upload-cloud"
        title={t('backup.now')}
        detail={when ? t('backup.last', { when }) : t('backup.never')}
        disabled={busy}
        onPress={backUp.toCloud}
      />
      <BackupProgress jobs={['backUp']} />
      <SettingRow
        icon="download-cloud"
        tone="good"
        title={t('backup.restore')}
        detail={t('backup.restoreHint', { cloud: dispatch(cloudName()) })}
        disabled={busy}
        onPress={restore.fromCloud}
      />
      <BackupProgress jobs={['restore']} />
      <AutoBackupRow disabled={busy} />
      <SettingRow
        icon="save"
        title={t('backup.saveFile')}
        detail={t('backup.saveFileHint')}
        disabled={busy}
        onPress={backUp.toFile}
      />
      <BackupProgress jobs={['saveFile']} />
      <SettingRow
        icon="folder"
        tone="good"
        title={t('backup.restoreFile')}
        detail={t('backup.restoreFileHint')}
        disabled={busy}
        onPress={restore.fromFile}
      />
      <BackupProgress jobs={['restoreFile']} />
      <DisconnectRow busy={busy} />
    </SettingGroup>
  );
};

export default BackupSettings;
