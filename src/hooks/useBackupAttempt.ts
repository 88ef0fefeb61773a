import { messageOf } from '../utils/refusal';
import { useAttempt } from './useAttempt';
import { useDialogs } from './useDialogs';

/** Reports a failure in a dialog: after long work, the user would easily miss a toast. */
export const useBackupAttempt = (failureTitle: string) => {
  const attempt = useAttempt();
  const { tell } = useDialogs();
  return (action: () => Promise<unknown>) =>
    attempt(() =>
      action().catch(error =>
        tell({ title: failureTitle, message: messageOf(error) }),
      ),
    );
};
