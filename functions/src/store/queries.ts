// Every query that filters or sorts is here, where a test holds it against firestore.indexes.json.
// The emulator needs no indexes, so a missing one would otherwise show only in production.

import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { toInstant } from '../../../domain/time';
import type { TripRecord } from '../../../domain/trip/record';
import { allTrips, tripsOf, type UserRef } from './documents';

export function tripsOwingAlerts(db: Firestore, by: number): Query {
  return allTrips(db)
    .where('alertOwedAt', '<=', toInstant(by))
    .orderBy('alertOwedAt')
    .select('alertOwedAt', 'nextDueAt');
}

export function tripsDue(db: Firestore, by: number): Query {
  return allTrips(db)
    .where('nextDueAt', '<=', toInstant(by))
    .orderBy('nextDueAt')
    .select('nextDueAt');
}

export function tripSharedAs(db: Firestore, token: string): Query<TripRecord> {
  return allTrips(db).where('shareToken', '==', token).limit(1);
}

export function tripsWithWorkLeft(owner: UserRef): Query<TripRecord> {
  return tripsOf(owner).orderBy('nextDueAt');
}

export function tripsNewestFirst(owner: UserRef): Query<TripRecord> {
  return tripsOf(owner).orderBy('submittedAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
}
