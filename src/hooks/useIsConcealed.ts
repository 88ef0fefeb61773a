import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from './store';

const watch = (onChange: () => void) => {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
};

/** Whether the lock is on and iOS may be showing the app in its task switcher. */
export const useIsConcealed = () => {
  const isInactive = useSyncExternalStore(
    watch,
    () => AppState.currentState === 'inactive',
  );
  return useAppSelector(state => state.settings.appLock) && isInactive;
};
