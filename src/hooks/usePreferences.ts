import { setPreferences } from '../store/preferences';
import type { Preferences } from '../types/settings';
import { messageOf } from '../utils/refusal';
import { useAppDispatch, useAppSelector } from './store';
import { showToast } from './toasts';
import { useDialogs, type DialogSpec } from './useDialogs';

export const usePreferences = () => {
  const dispatch = useAppDispatch();
  const { choose } = useDialogs();
  const set = (changes: Partial<Preferences>) =>
    dispatch(setPreferences(changes)).catch(error =>
      showToast(messageOf(error), { isProblem: true }),
    );
  return {
    settings: useAppSelector(state => state.settings),
    set,
    /** Sets one to the answer of a dialog. */
    ask: async <Name extends keyof Preferences>(
      name: Name,
      dialog: DialogSpec<NonNullable<Preferences[Name]>>,
    ) => {
      const answer = await choose(dialog);
      if (answer !== undefined) await set({ [name]: answer });
    },
  };
};
