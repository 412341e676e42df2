import * as yup from 'yup';
import { idField, instantField } from '../fields';
import { LIMITS } from '../limits';
import { isOnEarth } from '../position';
import { CLOCK_DRIFT } from './merge';
import type { TrackPoint, Trip } from './trip';

const pointSchema: yup.ObjectSchema<TrackPoint> = yup.object({
  id: idField('id'),
  lat: yup.number().required(),
  lon: yup.number().required(),
  accuracyM: yup.number().min(0).lessThan(Infinity).required(),
  recordedAt: instantField('recordedAt').required(),
  // Phones report an unknown level as -1, which is no reason to lose the position.
  batteryPct: yup
    .number()
    .transform(level => (level !== null && level >= 0 && level <= 100 ? level : undefined)),
});

function readPoint(sent: unknown): TrackPoint | undefined {
  try {
    return pointSchema.validateSync(sent, { stripUnknown: true, disableStackTrace: true });
  } catch {
    return undefined;
  }
}

/** Skips each point that is impossible or dated outside the trip, and keeps the rest. */
export function usablePoints(
  sent: unknown[],
  { submittedAt, endedAt }: Pick<Trip, 'submittedAt' | 'endedAt'>,
  now: number,
): TrackPoint[] {
  const from = Date.parse(submittedAt) - CLOCK_DRIFT;
  const until = (endedAt ? Date.parse(endedAt) : now) + CLOCK_DRIFT;
  return sent
    .flatMap(point => readPoint(point) ?? [])
    .filter(isOnEarth)
    .filter(({ recordedAt }) => Date.parse(recordedAt) >= from && Date.parse(recordedAt) <= until);
}

/** The points that the route lacks, as many as it has room for. */
export function pointsToStore(route: TrackPoint[], points: TrackPoint[]): TrackPoint[] {
  const byId = new Map(points.map(point => [point.id, point]));
  route.forEach(({ id }) => byId.delete(id));
  return [...byId.values()].slice(0, LIMITS.pointsPerTrip - route.length);
}

export function inTimeOrder(points: TrackPoint[]): TrackPoint[] {
  return [...points].sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
}

/** The newest by when it was recorded, never by when it arrived. */
export function lastPosition(
  known: TrackPoint | undefined,
  points: TrackPoint[],
): TrackPoint | undefined {
  const newest = inTimeOrder(points).pop();
  return newest && (!known || newest.recordedAt > known.recordedAt) ? newest : known;
}
