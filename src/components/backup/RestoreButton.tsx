import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import { useRestore } from '../../hooks/useRestore';
import { cloudName } from '../../store/backupAccount';
import Button from '../Button';
import BackupProgress from './BackupProgress';

const RestoreButton = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { choose } = useDialogs();
  const restore = useRestore();
  const busy = useAppSelector(state => state.backup.job !== null);

  const askWhere = async () => {
    const cloud = dispatch(cloudName());
    const source = await choose<keyof typeof restore>({
      title: t('backup.start.title'),
      actions: [
        { label: t('backup.start.fromCloud', { cloud }), value: 'fromCloud' },
        { label: t('backup.start.fromFile'), value: 'fromFile', look: 'soft' },
      ],
    });
    if (source) await restore[source]();
  };
  return (
    <>
      <Button
        icon="download-cloud"
        look="soft"
        label={t('backup.start.button')}
        disabled={busy}
        onPress={() => attempt(askWhere)}
      />
      <BackupProgress jobs={['restore', 'restoreFile']} />
    </>
  );
};

export default RestoreButton;
