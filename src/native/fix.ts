import type { Fix } from '../types/location';

/** What both location libraries report. One dates it in milliseconds, the other in ISO 8601. */
export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number | string;
}

export function toFix({ coords, timestamp }: Reading): Fix | null {
  // iOS marks a position that is not valid with a negative accuracy.
  if (coords.accuracy < 0) return null;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    takenAt: new Date(timestamp).getTime(),
  };
}
