import type { Unsubscribe } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand';

export interface MirrorStore<State> extends StoreApi<State> {
  dispose: () => void;
}

/** Returns a store whose state is replaced by each value that `subscribe` reports. */
export function createMirrorStore<State>(
  initialState: State,
  subscribe: (setState: (state: State) => void) => Unsubscribe,
): MirrorStore<State> {
  const store = createStore<State>(() => initialState);
  return { ...store, dispose: subscribe((state) => store.setState(state, true)) };
}
