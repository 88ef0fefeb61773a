import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tick } from '../store/clock';
import { cameToFront, wentToBack } from '../store/lifecycle';
import { MINUTE_MS } from '../utils/days';
import { quietly } from '../utils/promises';
import { useAppDispatch } from './store';

/** Tells the store when the app comes and goes, and when a new minute starts. */
export const useLifecycle = () => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextMinute = () => {
      clearTimeout(timer);
      timer = setTimeout(
        () => {
          quietly(dispatch(tick()));
          awaitNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    awaitNextMinute();

    const watching = AppState.addEventListener('change', state => {
      if (state === 'background') {
        clearTimeout(timer);
        dispatch(wentToBack());
      } else if (state === 'active') {
        awaitNextMinute();
        quietly(dispatch(cameToFront()));
      }
    });
    return () => {
      clearTimeout(timer);
      watching.remove();
    };
  }, [dispatch]);
};
