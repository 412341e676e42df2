import { createStore, type StoreApi } from 'zustand/vanilla';

/** How things stand right now. None of it outlives the process. */
export interface Conditions {
  /** What the system claims. */
  connected: boolean;
  /** Whether the newest request got any answer. */
  serverAnswers: boolean;
  /** What the boater has just asked for is on its first way to the server. */
  sendingChange: boolean;
  signInLost: boolean;
  clockWrong: boolean;
  lastFixFailed: boolean;
  trackerFailed: boolean;
}

export type ConditionStore = StoreApi<Conditions>;

export function createConditionStore(): ConditionStore {
  return createStore<Conditions>(() => ({
    connected: true,
    serverAnswers: true,
    sendingChange: false,
    signInLost: false,
    clockWrong: false,
    lastFixFailed: false,
    trackerFailed: false,
  }));
}
