import * as yup from 'yup';
import type { Returns } from '../../../domain/api';
import { flagField, idField, instantField, readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { withEnd, withReturnTime } from '../../../domain/trip/merge';
import { usablePoints } from '../../../domain/trip/points';
import type { TripRecord } from '../../../domain/trip/record';
import { tripEndSchema, tripPlanSchema } from '../../../domain/trip/schema';
import { isOpen } from '../../../domain/trip/trip';
import { sendQueued } from '../alerts/delivery';
import type { Session } from '../callable';
import { tripsOf } from '../store/documents';
import { readUser, type OwnedTrip } from '../store/reads';
import { lookUpTrip, saveEnd } from './ending';
import { admit, open } from './newTrip';
import { presentTrip } from './present';
import { readRoute, saveWithPoints } from './route';

const MOST_ENDS = 100;
const ENDS_FORM = `ends must be a list of at most ${MOST_ENDS} trips to end.`;

const extrasSchema = yup.object({
  endedAt: instantField('endedAt'),
  cancelled: flagField('cancelled'),
  latest: yup.mixed().nullable(),
  continues: idField('continues').optional(),
  ends: yup
    .array(tripEndSchema.typeError(ENDS_FORM))
    .typeError(ENDS_FORM)
    .max(MOST_ENDS, ENDS_FORM)
    .nullable(),
});

function saveFiling(
  session: Session,
  input: unknown,
): Promise<OwnedTrip & { ended: TripRecord[] }> {
  const { db, owner, clock } = session;
  const plan = readInput(tripPlanSchema, input);
  const { endedAt, cancelled, latest, continues, ends: sentEnds } = readInput(extrasSchema, input);
  const ends = (sentEnds ?? []).filter(end => end.tripId !== plan.id);

  return db.runTransaction(async transaction => {
    const [user, known, ...earlier] = await Promise.all([
      readUser(transaction, owner),
      lookUpTrip(transaction, owner, plan.id),
      ...ends.map(end => lookUpTrip(transaction, owner, end.tripId)),
    ]);
    if (known.closed?.deleted) throw new Refusal('trip_missing');
    const now = clock.now();
    const ending = known.closed?.ending ?? (endedAt && { endedAt, cancelled });

    const named = earlier.find(({ trip }) => trip?.id === continues)?.trip;
    const continued = !known.trip && named && isOpen(named) ? named : undefined;

    let filed = known.trip
      ? { user, trip: withReturnTime(known.trip, plan.expectedReturnAt, now) }
      : await admit(transaction, session, { user, plan, continued });
    if (ending) filed = { ...filed, trip: withEnd(filed.trip, ending, now) };
    else if (!known.trip) filed = await open(transaction, session, filed, ends);

    // It is the same outing, so searchers need the whole route, and the old link has to lead here.
    const routeSoFar = continued ? await readRoute(tripsOf(owner).doc(continued.id)) : [];
    const points = [...routeSoFar, ...usablePoints([latest], filed.trip, now)];
    const trip = await saveWithPoints(transaction, tripsOf(owner).doc(plan.id), filed.trip, points);
    transaction.set(owner, filed.user);
    const ended = ends.flatMap((end, at) => saveEnd(transaction, session, end, earlier[at]) ?? []);
    if (continued) transaction.update(tripsOf(owner).doc(continued.id), { continuedAs: plan.id });
    return { user: filed.user, trip, ended };
  });
}

export async function fileTrip(session: Session, input: unknown): Promise<Returns<'fileTrip'>> {
  const { user, trip, ended } = await saveFiling(session, input);
  const [sent] = await Promise.all([trip, ...ended].map(each => sendQueued(session, each)));
  return presentTrip(sent, user.contacts, session.siteUrl);
}
