import { createHash } from 'node:crypto';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Contact, TextState } from '../../../domain/contact';
import type { Profile } from '../../../domain/profile';
import type { Instant } from '../../../domain/time';
import type { Ending } from '../../../domain/trip/merge';
import type { Attempt } from '../../../domain/trip/outbox';
import { deadlinesOf, type Deadlines, type TripRecord } from '../../../domain/trip/record';
import type { Watercraft } from '../../../domain/watercraft/watercraft';

export interface ContactRecord extends Contact {
  /** The newest test text to the contact's present number. */
  lastTest?: { state: TextState; at: number };
}

export interface UserRecord {
  /** The sign-in address. */
  pushId: string;
  createdAt: Instant;
  profile: Profile | null;
  contacts: ContactRecord[];
  /** The trip that was opened last. No other can be open. */
  currentTripId?: string;
  planTimes: number[];
  extraTextTimes: number[];
}

export interface PhotoRecord {
  photoId: string;
  jpeg: Buffer;
}

/** Stands for a trip that is not stored: it was deleted, or its End arrived before its plan. */
export interface ClosedTrip {
  deleted?: boolean;
  ending?: Ending;
}

interface SignInRecord {
  code?: { salt: string; hash: string; expiresAt: number; attempts: number };
  requestTimes: number[];
  /** For Firestore's TTL policy. */
  deleteAt: Timestamp;
}

export type UserRef = DocumentReference<UserRecord>;
export type TripRef = DocumentReference<TripRecord>;

function holding<Data extends DocumentData>(): FirestoreDataConverter<Data> {
  return {
    toFirestore: (data: Data) => data,
    fromFirestore: (snapshot: QueryDocumentSnapshot<Data>) => snapshot.data(),
  };
}

/** Every write of a trip works out its deadlines anew, so no change can hide it from the sweep. */
const withDeadlines: FirestoreDataConverter<TripRecord> = {
  toFirestore: (trip: TripRecord) => ({ ...trip, ...deadlinesOf(trip) }),
  fromFirestore(snapshot: QueryDocumentSnapshot<TripRecord & Deadlines>) {
    const { nextDueAt, alertOwedAt, ...trip } = snapshot.data();
    return trip;
  },
};

export function userRef(db: Firestore, uid: string): UserRef {
  return db.collection('users').doc(uid).withConverter(holding<UserRecord>());
}

export function watercraftOf(owner: UserRef): CollectionReference<Watercraft> {
  return owner.collection('watercraft').withConverter(holding<Watercraft>());
}

/** A photo has the id of its craft. */
export function photosOf(owner: UserRef): CollectionReference<PhotoRecord> {
  return owner.collection('photos').withConverter(holding<PhotoRecord>());
}

export function tripsOf(owner: UserRef): CollectionReference<TripRecord> {
  return owner.collection('trips').withConverter(withDeadlines);
}

export function allTrips(db: Firestore): Query<TripRecord> {
  return db.collectionGroup('trips').withConverter(withDeadlines);
}

export function closedTripsOf(owner: UserRef): CollectionReference<ClosedTrip> {
  return owner.collection('closedTrips').withConverter(holding<ClosedTrip>());
}

export function ownerOf(document: DocumentReference): UserRef {
  const [, uid] = document.path.split('/');
  return userRef(document.firestore, uid);
}

export function routeOf(trip: TripRef): CollectionReference<{ pointsJson: string }> {
  return trip.collection('route').withConverter(holding<{ pointsJson: string }>());
}

/** One document holds the attempts that were made together. */
export function alertLogOf(trip: TripRef): CollectionReference<{ attempts: Attempt[] }> {
  return trip.collection('alertLog').withConverter(holding<{ attempts: Attempt[] }>());
}

export function signInRef(db: Firestore, email: string): DocumentReference<SignInRecord> {
  const id = createHash('sha256').update(email).digest('hex');
  return db.collection('signIns').doc(id).withConverter(holding<SignInRecord>());
}

export function lastSweepRef(db: Firestore): DocumentReference<{ finishedAt: number }> {
  return db.doc('system/lastSweep').withConverter(holding<{ finishedAt: number }>());
}
