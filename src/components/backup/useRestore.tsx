import { useTranslation } from 'react-i18next';
import { backupTime } from '../../store/backupJob';
import {
  restoreFromCloud,
  restoreFromFile,
  type RestoreQuestions,
} from '../../store/restore';
import { useAppDispatch } from '../../hooks/store';
import { showToast } from '../../hooks/toasts';
import { useBackupAttempt } from '../../hooks/useBackupAttempt';
import { useDialogs } from '../../hooks/useDialogs';
import RestoreSummary from './RestoreSummary';

export const useRestore = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useBackupAttempt(t('backup.notRestored'));
  const { confirm } = useDialogs();

  const questions: RestoreQuestions = {
    mayRestore: preview =>
      confirm({
        title: t('backup.confirm.title'),
        message: t('backup.confirm.warning'),
        body: () => <RestoreSummary {...preview} />,
        action: t('backup.restore'),
        danger: preview.onPhone.cards > 0,
      }),
    mayUseEarlier: madeAt =>
      confirm({
        title: t('backup.older.title'),
        message: t('backup.older.message', {
          when: dispatch(backupTime(madeAt)),
        }),
        action: t('backup.older.confirm'),
      }),
  };

  const using = (restore: typeof restoreFromCloud) => () =>
    attempt(async () => {
      if (await dispatch(restore(questions))) showToast(t('backup.restored'));
    });
  return {
    fromCloud: using(restoreFromCloud),
    fromFile: using(restoreFromFile),
  };
};
