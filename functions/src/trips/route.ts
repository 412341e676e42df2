// A route is stored in pages of points, in order of arrival, so that a 7-day route is three reads
// and not a thousand. A page is JSON text, which Firestore moves much faster than a list of maps.

import type { QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { inTimeOrder, lastPosition, pointsToStore } from '../../../domain/trip/points';
import type { TripRecord } from '../../../domain/trip/record';
import type { TrackPoint } from '../../../domain/trip/trip';
import { routeOf, type TripRef } from '../store/documents';

const PAGE_SIZE = 500;

function pointsIn(pages: QuerySnapshot<{ pointsJson: string }>): TrackPoint[] {
  return pages.docs.flatMap(page => JSON.parse(page.data().pointsJson));
}

export async function readRoute(ref: TripRef): Promise<TrackPoint[]> {
  return inTimeOrder(pointsIn(await routeOf(ref).get()));
}

/**
 * Writes the trip, and those of the points that its route lacks. It reads before it writes, so it
 * has to come before a transaction's other writes.
 */
export async function saveWithPoints(
  transaction: Transaction,
  ref: TripRef,
  trip: TripRecord,
  points: TrackPoint[],
): Promise<TripRecord> {
  const stored = points.length > 0 ? pointsIn(await transaction.get(routeOf(ref))) : [];
  const route = [...stored, ...pointsToStore(stored, points)];

  for (let page = Math.floor(stored.length / PAGE_SIZE); page * PAGE_SIZE < route.length; page++) {
    const pointsJson = JSON.stringify(route.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
    // Padded, since pages are read back in the order of their ids.
    transaction.set(routeOf(ref).doc(String(page).padStart(3, '0')), { pointsJson });
  }

  const saved = { ...trip, lastPoint: lastPosition(trip.lastPoint, points) };
  transaction.set(ref, saved);
  return saved;
}
