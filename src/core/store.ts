import { createEmitter, type Unsubscribe } from './emitter';

/** Observable immutable state. Components read it with `useStore`. */
export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Store<State> extends ReadableStore<State> {
  setState: (state: State) => void;
}

export function createStore<State>(initialState: State): Store<State> {
  const changes = createEmitter();
  let currentState = initialState;
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      if (Object.is(state, currentState)) return;
      currentState = state;
      changes.emit();
    },
  };
}
