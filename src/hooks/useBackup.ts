import { useTranslation } from 'react-i18next';
import { backUpNow, saveBackupFile, type MayReplace } from '../store/backup';
import { backupTime } from '../store/backupJob';
import { useAppDispatch } from './store';
import { showToast } from './toasts';
import { useBackupAttempt } from './useBackupAttempt';
import { useDialogs } from './useDialogs';

export const useBackup = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useBackupAttempt(t('backup.notMade'));
  const { confirm, tell } = useDialogs();

  const mayReplace: MayReplace = madeAt =>
    confirm({
      title: t('backup.replace.title'),
      message: t('backup.replace.message', {
        when: dispatch(backupTime(madeAt)),
      }),
      action: t('backup.replace.confirm'),
      danger: true,
    });
  const tellLeftOut = (count: number) =>
    tell({
      title: t('backup.leftOutTitle'),
      message: t('backup.leftOut', { count }),
    });

  return {
    toCloud: () =>
      attempt(async () => {
        const result = await dispatch(backUpNow(mayReplace));
        if (result?.missingPhotos) await tellLeftOut(result.missingPhotos);
        else if (result) showToast(t('backup.done'));
      }),
    toFile: () =>
      attempt(async () => {
        const { missingPhotos } = await dispatch(saveBackupFile());
        if (missingPhotos > 0) await tellLeftOut(missingPhotos);
      }),
  };
};
