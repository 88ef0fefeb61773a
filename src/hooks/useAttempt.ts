import { useCallback, useRef } from 'react';
import { messageOf } from '../utils/refusal';
import { showToast } from './toasts';

/** Runs what a tap asks for and reports its failure. Taps are ignored while it runs. */
export const useAttempt = () => {
  const busy = useRef(false);
  return useCallback(async (action: () => Promise<unknown>) => {
    if (busy.current) return;
    busy.current = true;
    try {
      await action();
    } catch (error) {
      showToast(messageOf(error), { isProblem: true });
    } finally {
      busy.current = false;
    }
  }, []);
};
