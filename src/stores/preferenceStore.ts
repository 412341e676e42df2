import type { Profile } from '../../domain/profile';
import type { SignalDevice } from '../../domain/signalLight';
import type { TripPlan } from '../../domain/trip/trip';
import type { KeyValueStorage } from '../types/storage';
import { openSavedStore, type SavedStore } from './savedStore';

/** What belongs to this phone alone. */
export interface Preferences {
  onboarded?: boolean;
  /** As typed, so not yet valid. */
  profileDraft?: Partial<Profile>;
  lastPlan?: TripPlan;
  signalDevice?: SignalDevice;
}

export interface PreferenceStore extends SavedStore<Preferences> {
  set(changes: Preferences): Promise<void>;
}

export async function openPreferenceStore(storage: KeyValueStorage): Promise<PreferenceStore> {
  const store = await openSavedStore<Preferences>(storage, 'preferences', {});
  return { ...store, set: changes => store.update(state => ({ ...state, ...changes })) };
}
