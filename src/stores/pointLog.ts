import type { TrackPoint } from '../../domain/trip/trip';
import type { KeyValueStorage } from '../types/storage';

/** Each point has its own key, so that storing one costs the same however many are queued. */
export interface PointLog {
  write(tripId: string, index: number, point: TrackPoint): Promise<void>;
  /** The points from `from` up to, and not including, `to`. */
  read(tripId: string, from: number, to: number): Promise<TrackPoint[]>;
  erase(tripId: string, count: number): Promise<void>;
}

function keyOf(tripId: string, index: number): string {
  return `points/${tripId}/${index}`;
}

function keysOf(tripId: string, from: number, to: number): string[] {
  return Array.from({ length: to - from }, (_, offset) => keyOf(tripId, from + offset));
}

export function createPointLog(storage: KeyValueStorage): PointLog {
  return {
    write: (tripId, index, point) => storage.setItem(keyOf(tripId, index), JSON.stringify(point)),
    async read(tripId, from, to) {
      const keys = keysOf(tripId, from, to);
      const stored = await storage.getMany(keys);
      return keys.flatMap(key => (stored[key] ? [JSON.parse(stored[key])] : []));
    },
    erase: (tripId, count) => storage.removeMany(keysOf(tripId, 0, count)),
  };
}
