import { pickSheet } from '../store/sheets';
import { useAppDispatch } from './store';
import { useAttempt } from './useAttempt';
import { useStack } from './useStack';

/** Asks for a file, and opens its preview. */
export const useSheetPicker = () => {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const stack = useStack();
  return () =>
    attempt(async () => {
      const path = await dispatch(pickSheet());
      if (path) stack.navigate('Import', { path });
    });
};
