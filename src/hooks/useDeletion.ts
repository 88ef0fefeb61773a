import { useCallback } from 'react';
import { t } from '../i18n';
import type { Thunk } from '../store';
import { useAppDispatch } from './store';
import { showToast } from './toasts';
import { useDialogs } from './useDialogs';

/** Asks, then deletes. Resolves to whether the user went through with it. */
export const useDeletion = () => {
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  return useCallback(
    async (title: string, message: string, deletion?: Thunk) => {
      if (
        !(await confirm({
          title,
          message,
          action: t('common.delete'),
          danger: true,
        }))
      )
        return false;
      if (deletion) await dispatch(deletion);
      showToast(t('detail.deleted'));
      return true;
    },
    [confirm, dispatch],
  );
};
