import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import { cloudName } from '../../store/backupAccount';
import Button from '../Button';
import BackupProgress from './BackupProgress';
import { useRestore } from './useRestore';

const RestoreButton = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { choose } = useDialogs();
  const restore = useRestore();
  const busy = useAppSelector(state => state.backup.progress !== null);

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
  // In the button's place, since on a small phone anything below it is out of sight.
  if (busy) return <BackupProgress jobs={['restore', 'restoreFile']} />;
  return (
    <Button
      icon="download-cloud"
      look="soft"
      label={t('backup.start.button')}
      onPress={() => attempt(askWhere)}
    />
  );
};

export default RestoreButton;
