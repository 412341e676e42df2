import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../types/storage';

/** Raise this with any change of shape, and migrate the older formats in `read`. */
const FORMAT_VERSION = 1;

export interface SavedStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Writes first and shows second, so nothing on screen can be lost with the process. */
  update(change: (state: State) => State): Promise<void>;
}

async function read<State>(storage: KeyValueStorage, key: string): Promise<State | undefined> {
  const stored = await storage.getItem(key);
  if (stored === null) return undefined;
  const { version, state } = JSON.parse(stored);
  if (version !== FORMAT_VERSION) throw new Error(`Stored ${key} has unknown format ${version}`);
  return state;
}

/**
 * The store exists only once its state has been read. With zustand's own `persist`, a background
 * start could write before hydration, or after a failed read, and so erase an open trip.
 */
export async function openSavedStore<State>(
  storage: KeyValueStorage,
  key: string,
  initial: State,
): Promise<SavedStore<State>> {
  const saved = await read<State>(storage, key);
  const { setState, ...store } = createStore<State>(() => saved ?? initial);
  const inTurn = pLimit(1);

  return {
    ...store,
    update: change =>
      inTurn(async () => {
        const state = change(store.getState());
        await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, state }));
        setState(state, true);
      }),
  };
}
