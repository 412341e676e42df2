import type {
  DocumentData,
  DocumentReference,
  Firestore,
  QueryDocumentSnapshot,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { Profile } from '../../../domain/profile';
import { Refusal } from '../../../domain/refusal';
import type { TripRecord } from '../../../domain/trip/record';
import { isOpen } from '../../../domain/trip/trip';
import { ownerOf, tripsOf, type TripRef, type UserRecord, type UserRef } from './documents';

/** A transaction, or the database itself where nothing will be written. */
type Reader = Transaction | Firestore;

export interface OwnedTrip {
  user: UserRecord;
  trip: TripRecord;
}

/** Reads documents of different kinds in one round trip, which Firestore's own types do not allow. */
export function readAll<Data extends DocumentData[]>(
  reader: Reader,
  ...refs: { [Index in keyof Data]: DocumentReference<Data[Index]> }
): Promise<Partial<Data>>;
export async function readAll(
  reader: Reader,
  ...refs: DocumentReference[]
): Promise<(DocumentData | undefined)[]> {
  const snapshots = await reader.getAll(...refs);
  return snapshots.map(snapshot => snapshot.data());
}

/** Only signing in creates a user's document, so a token that outlives its account can do nothing. */
function existing(user: UserRecord | undefined): UserRecord {
  if (!user) throw new Refusal('account_deleted');
  return user;
}

export async function readUser(reader: Reader, owner: UserRef): Promise<UserRecord> {
  const [user] = await readAll(reader, owner);
  return existing(user);
}

export async function readTrip(reader: Reader, ref: TripRef): Promise<OwnedTrip> {
  const [found, trip] = await readAll(reader, ownerOf(ref), ref);
  const user = existing(found);
  if (!trip) throw new Refusal('trip_missing');
  return { user, trip };
}

export async function readCurrentTrip(
  reader: Reader,
  owner: UserRef,
  { currentTripId }: UserRecord,
): Promise<TripRecord | undefined> {
  if (!currentTripId) return undefined;
  const [trip] = await readAll(reader, tripsOf(owner).doc(currentTripId));
  return trip;
}

export async function readOpenTrip(
  reader: Reader,
  owner: UserRef,
  user: UserRecord,
): Promise<TripRecord | undefined> {
  const trip = await readCurrentTrip(reader, owner, user);
  return trip && isOpen(trip) ? trip : undefined;
}

export function profileOf({ profile }: UserRecord): Profile {
  if (!profile) throw new Refusal('profile_needed');
  return profile;
}

export function oldestFirst<Data>({ docs }: QuerySnapshot<Data>): QueryDocumentSnapshot<Data>[] {
  return docs.toSorted((a, b) => a.createTime.toMillis() - b.createTime.toMillis());
}
