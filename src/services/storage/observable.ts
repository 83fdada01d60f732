/** The members do not use `this`, so they can be passed to `useSyncExternalStore` unbound. */
export interface Observable<State> {
  getState(): State;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

interface MutableObservable<State> extends Observable<State> {
  /** Calls the listeners synchronously, unless `state` is the current state. */
  setState(state: State): void;
}

export function createObservable<State>(initialState: State): MutableObservable<State> {
  const listeners = new Set<() => void>();
  let currentState = initialState;
  return {
    getState: () => currentState,
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
