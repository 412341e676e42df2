import type { QueryClient } from '@tanstack/react-query';
import { SECOND } from '../../domain/time';
import { wasEndedElsewhere, type LocalTrip } from '../../domain/trip/localTrip';
import { createConditionStore, type ConditionStore } from '../stores/conditionStore';
import { openPreferenceStore, type PreferenceStore } from '../stores/preferenceStore';
import { userStorage } from '../stores/userStorage';
import type { Adapters } from '../types/adapters';
import { createAccountService, type AccountService } from './accountService';
import type { Call } from './apiClient';
import { openQueryCache, QUERY_KEYS } from './queryCache';
import { createSignalLight, type SignalLight } from './signalLight';
import { createSignedInClient } from './signedInClient';
import { openTripServices, type TripServices } from './trips/tripServices';

const SYNC_CHECK_EVERY = 10 * SECOND;

export interface Identity {
  uid: string;
  email: string;
}

/** Everything that belongs to the signed-in user. It opens from storage alone, with no network. */
export interface UserServices extends Identity {
  call: Call;
  conditions: ConditionStore;
  preferences: PreferenceStore;
  queries: QueryClient;
  account: AccountService;
  trips: TripServices;
  signalLight: SignalLight;
  /** Brings everything up to date with the server and the phone's settings. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

const statusesOf = (trips: LocalTrip[]): string => trips.map(trip => trip.server?.status).join('');

export async function openUserServices(
  adapters: Adapters,
  identity: Identity,
): Promise<UserServices> {
  const storage = userStorage(adapters.storage, identity.uid);
  const conditions = createConditionStore();
  const call = createSignedInClient(adapters, identity.uid, conditions);
  const preferences = await openPreferenceStore(storage);
  const parts = { ...adapters, storage, call, conditions, preferences };

  const trips = await openTripServices(parts);
  const { queries, stopSaving } = await openQueryCache(storage);
  const account = createAccountService({ ...parts, queries, sync: trips.sync });
  const signalLight = createSignalLight({ ...parts, userId: identity.uid });

  async function refresh(...queryKeys: (readonly string[])[]): Promise<void> {
    await Promise.all(queryKeys.map(queryKey => queries.invalidateQueries({ queryKey })));
  }

  async function catchUp(): Promise<void> {
    await Promise.all([
      trips.sync.run(),
      trips.renew(),
      refresh(QUERY_KEYS.permission, QUERY_KEYS.account, QUERY_KEYS.history, QUERY_KEYS.tripDetail),
    ]);
  }

  const timer = setInterval(() => void trips.sync.runIfDue(), SYNC_CHECK_EVERY);
  const listeners = [
    adapters.device.onForeground(() => {
      // The boater may have just corrected it, and may have no signal to prove that with.
      conditions.setState({ clockWrong: false });
      void catchUp();
    }),
    adapters.network.onChange(connected => {
      const reconnected = connected && !conditions.getState().connected;
      conditions.setState({ connected });
      if (reconnected) void catchUp();
    }),
    trips.store.subscribe((current, previous) => {
      if (statusesOf(current) === statusesOf(previous)) return;
      void refresh(QUERY_KEYS.history, QUERY_KEYS.tripDetail);
      // The other phone may have filed a new plan in its place.
      if (current.some(wasEndedElsewhere)) void refresh(QUERY_KEYS.account);
    }),
  ];

  return {
    ...identity,
    call,
    conditions,
    preferences,
    queries,
    account,
    trips,
    signalLight,
    catchUp,
    async close() {
      clearInterval(timer);
      listeners.forEach(stopListening => stopListening());
      stopSaving();
      storage.seal();
      await Promise.all([trips.close(), signalLight.disconnect()]);
    },
  };
}
