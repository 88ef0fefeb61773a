import { useTranslation } from 'react-i18next';
import { backupTime } from '../store/backupJob';
import {
  restoreFromCloud,
  restoreFromFile,
  type RestorePreview,
  type RestoreQuestions,
} from '../store/restore';
import { joinParts } from '../utils/text';
import { useAppDispatch } from './store';
import { showToast } from './toasts';
import { useBackupAttempt } from './useBackupAttempt';
import { useDialogs } from './useDialogs';

const COUNTED = ['cards', 'visits', 'bookings', 'photos'] as const;

export const useRestore = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useBackupAttempt(t('backup.notRestored'));
  const { confirm } = useDialogs();

  const inWords = (counts: RestorePreview['inBackup']) =>
    joinParts(
      ...COUNTED.map(table =>
        t(`backup.counts.${table}`, { count: counts[table] }),
      ),
    );

  const questions: RestoreQuestions = {
    mayRestore: ({ madeAt, inBackup, onPhone, missingPhotos }) =>
      confirm({
        title: t('backup.confirm.title'),
        message: [
          t('backup.confirm.backup', {
            when: dispatch(backupTime(madeAt)),
            counts: inWords(inBackup),
          }),
          missingPhotos > 0 &&
            t('backup.confirm.missing', { count: missingPhotos }),
          t('backup.confirm.phone', { counts: inWords(onPhone) }),
          t('backup.confirm.warning'),
        ]
          .filter(Boolean)
          .join('\n\n'),
        action: t('backup.restore'),
        danger: onPhone.cards > 0,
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
