import * as yup from 'yup';
import type { Returns } from '../../../domain/api';
import { cleanedText, readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { isWaiting } from '../../../domain/trip/outbox';
import { isOpen } from '../../../domain/trip/trip';
import { withoutSpaces } from '../../../domain/typedText';
import { readAlertLog } from '../alerts/alertLog';
import { readId, type Session } from '../callable';
import { alertLogOf, closedTripsOf, routeOf, tripsOf } from '../store/documents';
import { tripsNewestFirst } from '../store/queries';
import { readTrip, readUser } from '../store/reads';
import { lookUpTrip } from './ending';
import { presentTrip } from './present';
import { readRoute } from './route';

const PAGE_SIZE = 10;

// A cursor is the `submittedAt` and id of a page's last trip, so it outlives that trip's deletion.
const pageSchema = yup.object({
  cursor: cleanedText('cursor', withoutSpaces).matches(
    /^[\dTZ:.-]{24}_[\da-f-]{36}$/,
    'cursor must be the nextCursor of an earlier page.',
  ),
});

export async function listTrips(
  { db, owner, siteUrl }: Session,
  input: unknown,
): Promise<Returns<'listTrips'>> {
  const { cursor } = readInput(pageSchema, input);
  const query = tripsNewestFirst(owner).limit(PAGE_SIZE + 1);
  const [found] = await Promise.all([
    (cursor ? query.startAfter(...cursor.split('_')) : query).get(),
    readUser(db, owner),
  ]);
  const trips = found.docs.slice(0, PAGE_SIZE).map(trip => presentTrip(trip.data(), [], siteUrl));
  const last = trips[PAGE_SIZE - 1];
  return { trips, nextCursor: found.size > PAGE_SIZE ? `${last.submittedAt}_${last.id}` : null };
}

export async function getTrip(
  { db, owner, siteUrl }: Session,
  input: unknown,
): Promise<Returns<'getTrip'>> {
  const ref = tripsOf(owner).doc(readId(input, 'tripId'));
  const [{ user, trip }, points, alerts] = await Promise.all([
    readTrip(db, ref),
    readRoute(ref),
    readAlertLog(ref),
  ]);
  return { trip: presentTrip(trip, user.contacts, siteUrl), points, alerts };
}

export async function deleteTrip(
  { db, owner }: Session,
  input: unknown,
): Promise<Returns<'deleteTrip'>> {
  const ref = tripsOf(owner).doc(readId(input, 'tripId'));
  await db.runTransaction(async transaction => {
    await readUser(transaction, owner);
    const { trip, closed } = await lookUpTrip(transaction, owner, ref.id);
    if (!trip && !closed) throw new Refusal('trip_missing');
    if (trip && isOpen(trip)) throw new Refusal('trip_still_open');
    if (trip?.outbox.some(isWaiting)) throw new Refusal('all_clear_waiting');

    const parts = await Promise.all([
      transaction.get(routeOf(ref).select()),
      transaction.get(alertLogOf(ref).select()),
    ]);
    parts.flatMap(part => part.docs).forEach(document => transaction.delete(document.ref));
    transaction.delete(ref);
    transaction.set(closedTripsOf(owner).doc(ref.id), { deleted: true });
  });
  return {};
}
