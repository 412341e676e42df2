// What the holder of a Trip View link may load.

import type { Firestore } from 'firebase-admin/firestore';
import type { TripRecord } from '../../../domain/trip/record';
import { isOpen } from '../../../domain/trip/trip';
import type { Dependencies } from '../dependencies';
import {
  ownerOf,
  photosOf,
  tripsOf,
  watercraftOf,
  type TripRef,
  type UserRef,
} from '../store/documents';
import { tripSharedAs } from '../store/queries';
import type { SharedTrip } from '../tripView/view';
import { presentTrip } from './present';
import { readRoute } from './route';
import { zoneNamed } from './zone';

/** A finished trip's copy of its craft can name a photo that has since been replaced or removed. */
async function withoutLostPhoto(owner: UserRef, trip: TripRecord): Promise<TripRecord> {
  const { photoId, ...watercraft } = trip.watercraft;
  if (!photoId || isOpen(trip)) return trip;
  const today = (await watercraftOf(owner).doc(trip.watercraftId).get()).data();
  return today?.photoId === photoId ? trip : { ...trip, watercraft };
}

/** A link follows its outing through "I'm OK, still out": rescuers may hold only the first one. */
async function findShared(
  db: Firestore,
  token: string,
): Promise<{ ref: TripRef; trip: TripRecord } | undefined> {
  const [found] = (await tripSharedAs(db, token).get()).docs;
  if (!found) return undefined;
  const trips = tripsOf(ownerOf(found.ref));
  let trip = found.data();
  while (trip.continuedAs) {
    const next = (await trips.doc(trip.continuedAs).get()).data();
    if (!next) break;
    trip = next;
  }
  return { ref: trips.doc(trip.id), trip };
}

export async function loadSharedTrip(
  { db, siteUrl }: Dependencies,
  token: string,
): Promise<SharedTrip | undefined> {
  const found = await findShared(db, token);
  if (!found) return undefined;
  const owner = ownerOf(found.ref);
  const [user, points, trip] = await Promise.all([
    owner.get(),
    readRoute(found.ref),
    withoutLostPhoto(owner, found.trip),
  ]);
  const profile = user.data()?.profile;
  if (!profile) return undefined;

  const { fullName, phone, units } = profile;
  return {
    trip: presentTrip(trip, [], siteUrl),
    boater: { fullName, phone, units },
    points,
    zone: zoneNamed(trip.timeZone),
  };
}

export async function loadSharedPhoto(
  { db }: Dependencies,
  token: string,
): Promise<Buffer | undefined> {
  const found = await findShared(db, token);
  if (!found) return undefined;
  const { id, photoId } = found.trip.watercraft;
  const photo = (await photosOf(ownerOf(found.ref)).doc(id).get()).data();
  return photo?.photoId === photoId ? photo?.jpeg : undefined;
}
