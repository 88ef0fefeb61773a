import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAppStore } from '../hooks/store';
import type { State, Store } from '../store';

const pausable = (store: Store) => {
  const listeners = new Set<() => void>();
  let held: State | null = null;
  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => held ?? listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused: (paused: boolean) => {
      held = paused ? store.getState() : null;
      listeners.forEach(listener => listener());
    },
  };
};

/** Holds a screen's view of the store still while the screen is hidden, so that it does no work. */
const WhileInView = ({ children }: { children: ReactNode }) => {
  const appStore = useAppStore();
  const [store] = useState(() => pausable(appStore));
  const isInView = useIsFocused();
  useLayoutEffect(() => store.setPaused(!isInView), [store, isInView]);
  return <Provider store={store}>{children}</Provider>;
};

export const whileInView = ({ children }: { children: ReactNode }) => (
  <WhileInView>{children}</WhileInView>
);
