import type { Profile } from '../../../domain/profile';
import { DAY, type Zone } from '../../../domain/time';
import { isOpen, type TrackPoint, type Trip } from '../../../domain/trip/trip';

/** What the server holds behind one link. */
export interface SharedTrip {
  trip: Trip;
  boater: Pick<Profile, 'fullName' | 'phone' | 'units'>;
  /** In time order. */
  points: TrackPoint[];
  zone: Zone;
}

export type Stage = 'underway' | 'late' | 'overdue' | 'ended' | 'cancelled';

/** A shared trip as it stands at one moment. `points` ends with the last position. */
export interface View extends SharedTrip {
  now: number;
  stage: Stage;
  /** False from a day after the end: people tap End at home, and the link outlives the trip. */
  showsWhereabouts: boolean;
  path: string;
}

/** Goes by the clock, so that the page is right even if no sweep has run. */
function stageOf(trip: Trip, now: number): Stage {
  if (trip.status === 'ended' || trip.status === 'cancelled') return trip.status;
  if (trip.status === 'overdue_alerted' || now >= Date.parse(trip.alertAt)) return 'overdue';
  return now >= Date.parse(trip.expectedReturnAt) ? 'late' : 'underway';
}

/** The last position can arrive ahead of the rest, or after the route has reached its limit. */
function withLastPoint({ points, trip: { lastPoint } }: SharedTrip): TrackPoint[] {
  const newest = points.at(-1)?.recordedAt ?? '';
  return lastPoint && lastPoint.recordedAt > newest ? [...points, lastPoint] : points;
}

export function viewAt(now: number, shared: SharedTrip): View {
  const { trip } = shared;
  const showsWhereabouts = isOpen(trip) || now < Date.parse(trip.endedAt ?? trip.createdAt) + DAY;
  return {
    ...shared,
    points: showsWhereabouts ? withLastPoint(shared) : [],
    now,
    stage: stageOf(trip, now),
    showsWhereabouts,
    path: `/t/${trip.shareToken}`,
  };
}
