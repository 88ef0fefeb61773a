/** A stand-in's state, which a test can read and set and the dev panel can watch. */
export interface Cell<State> {
  get(): State;
  set(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export const createCell = <State extends object>(
  initial: State,
): Cell<State> => {
  let state = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    set: changes => {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
