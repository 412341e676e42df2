import type { Transaction } from 'firebase-admin/firestore';
import type { Returns } from '../../../domain/api';
import { readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { withEnd, withReturnTime } from '../../../domain/trip/merge';
import type { TripRecord } from '../../../domain/trip/record';
import { tripEndSchema } from '../../../domain/trip/schema';
import type { TripEnd } from '../../../domain/trip/trip';
import { sendQueued } from '../alerts/delivery';
import type { Session } from '../callable';
import { closedTripsOf, tripsOf, type ClosedTrip, type UserRef } from '../store/documents';
import { readAll, readUser } from '../store/reads';
import { presentTrip } from './present';

/** All that the server knows under a trip's id. It may be nothing. */
interface KnownTrip {
  trip?: TripRecord;
  closed?: ClosedTrip;
}

export async function lookUpTrip(
  transaction: Transaction,
  owner: UserRef,
  id: string,
): Promise<KnownTrip> {
  const [trip, closed] = await readAll(
    transaction,
    tripsOf(owner).doc(id),
    closedTripsOf(owner).doc(id),
  );
  return { trip, closed };
}

/** An End that overtakes its plan is remembered, so that the plan cannot open the trip later. */
export function saveEnd(
  transaction: Transaction,
  { owner, clock }: Session,
  { tripId, expectedReturnAt, ...ending }: TripEnd,
  { trip, closed }: KnownTrip,
): TripRecord | undefined {
  if (!trip) {
    if (!closed) transaction.set(closedTripsOf(owner).doc(tripId), { ending });
    return undefined;
  }
  const now = clock.now();
  const ended = withEnd(
    expectedReturnAt ? withReturnTime(trip, expectedReturnAt, now) : trip,
    ending,
    now,
  );
  transaction.set(tripsOf(owner).doc(tripId), ended);
  return ended;
}

export async function endTrip(session: Session, input: unknown): Promise<Returns<'endTrip'>> {
  const { db, owner, siteUrl } = session;
  const end = readInput(tripEndSchema, input);
  const { user, trip } = await db.runTransaction(async transaction => ({
    user: await readUser(transaction, owner),
    trip: saveEnd(transaction, session, end, await lookUpTrip(transaction, owner, end.tripId)),
  }));
  if (!trip) throw new Refusal('trip_missing');
  return presentTrip(await sendQueued(session, trip), user.contacts, siteUrl);
}
