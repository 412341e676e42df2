import type { LocalTrip } from '../../domain/trip/localTrip';
import type { KeyValueStorage } from '../types/storage';
import { openSavedStore, type SavedStore } from './savedStore';

/** Open trips, and finished ones that the server may still lack part of. Oldest first. */
export interface TripStore extends SavedStore<LocalTrip[]> {
  find(tripId: string): LocalTrip | undefined;
  change(tripId: string, changes: (trip: LocalTrip) => Partial<LocalTrip>): Promise<void>;
}

export async function openTripStore(storage: KeyValueStorage): Promise<TripStore> {
  const store = await openSavedStore<LocalTrip[]>(storage, 'trips', []);
  return {
    ...store,
    find: tripId => store.getState().find(trip => trip.plan.id === tripId),
    change: (tripId, changes) =>
      store.update(trips =>
        trips.map(trip => (trip.plan.id === tripId ? { ...trip, ...changes(trip) } : trip)),
      ),
  };
}
