import type { Transaction } from 'firebase-admin/firestore';
import * as yup from 'yup';
import type { Returns } from '../../../domain/api';
import { withTextsOn } from '../../../domain/contact';
import { flagField, instantField, readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { toInstant } from '../../../domain/time';
import { CLOCK_DRIFT, freshTimeline, withEnd, withReturnTime } from '../../../domain/trip/merge';
import { queue } from '../../../domain/trip/outbox';
import { usablePoints } from '../../../domain/trip/points';
import { planTextsFor } from '../../../domain/trip/recipients';
import type { TripRecord } from '../../../domain/trip/record';
import { tripEndSchema, tripPlanSchema } from '../../../domain/trip/schema';
import { returnTimeRefusal } from '../../../domain/trip/timeline';
import type { TripEnd, TripPlan } from '../../../domain/trip/trip';
import { sendQueued } from '../alerts/delivery';
import { spend } from '../allowance';
import type { Session } from '../callable';
import { tripsOf, watercraftOf, type UserRecord } from '../store/documents';
import { readAll, readOpenTrip, readUser, type OwnedTrip } from '../store/reads';
import { lookUpTrip, saveEnd } from './ending';
import { presentTrip } from './present';
import { saveWithPoints } from './route';
import { newShareToken } from './shareToken';
import { isKnownZone } from './zone';

const MOST_ENDS = 100;
const ENDS_FORM = `ends must be a list of at most ${MOST_ENDS} trips to end.`;

const extrasSchema = yup.object({
  endedAt: instantField('endedAt'),
  cancelled: flagField('cancelled'),
  latest: yup.mixed().nullable(),
  ends: yup
    .array(tripEndSchema.typeError(ENDS_FORM))
    .typeError(ENDS_FORM)
    .max(MOST_ENDS, ENDS_FORM)
    .nullable(),
});

/** Judges a plan that the server has not seen before, by when it was submitted. */
async function admit(
  transaction: Transaction,
  { owner, clock }: Session,
  user: UserRecord,
  plan: TripPlan,
): Promise<OwnedTrip> {
  const now = clock.now();
  const submittedAt = Date.parse(plan.submittedAt);
  if (!isKnownZone(plan.timeZone)) {
    throw new Refusal('invalid_input', 'timeZone must be an IANA name, such as Europe/London.');
  }
  if (submittedAt > now + CLOCK_DRIFT) throw new Refusal('clock_wrong');
  const refusal = returnTimeRefusal(Date.parse(plan.expectedReturnAt), submittedAt, now);
  if (refusal) throw refusal;
  if (!user.profile) throw new Refusal('profile_needed');
  const [watercraft] = await readAll(transaction, watercraftOf(owner).doc(plan.watercraftId));
  if (!watercraft) throw new Refusal('watercraft_missing');

  const createdAt = toInstant(now);
  const timeline = freshTimeline(plan.expectedReturnAt, createdAt);
  return {
    user: { ...user, planTimes: spend(user.planTimes, now, 'plans_per_day') },
    trip: { ...plan, ...timeline, createdAt, watercraft, shareToken: newShareToken(), outbox: [] },
  };
}

/** Makes a new trip the open one. A plan whose return time has passed is no longer worth a text. */
async function open(
  transaction: Transaction,
  { owner, clock }: Session,
  { user, trip }: OwnedTrip,
  ends: TripEnd[],
): Promise<OwnedTrip> {
  if (withTextsOn(user.contacts).length === 0) throw new Refusal('contact_needed');
  const other = await readOpenTrip(transaction, owner, user);
  if (other && !ends.some(end => end.tripId === other.id)) throw new Refusal('trip_already_open');

  const now = clock.now();
  const texts = Date.parse(trip.expectedReturnAt) > now ? planTextsFor(user.contacts) : [];
  return {
    user: { ...user, currentTripId: trip.id },
    trip: { ...trip, outbox: queue([], texts, now) },
  };
}

function saveFiling(
  session: Session,
  input: unknown,
): Promise<OwnedTrip & { ended: TripRecord[] }> {
  const { db, owner, clock } = session;
  const plan = readInput(tripPlanSchema, input);
  const { endedAt, cancelled, latest, ends: sentEnds } = readInput(extrasSchema, input);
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

    let filed = known.trip
      ? { user, trip: withReturnTime(known.trip, plan.expectedReturnAt, now) }
      : await admit(transaction, session, user, plan);
    if (ending) filed = { ...filed, trip: withEnd(filed.trip, ending, now) };
    else if (!known.trip) filed = await open(transaction, session, filed, ends);

    const points = usablePoints([latest], filed.trip, now);
    const trip = await saveWithPoints(transaction, tripsOf(owner).doc(plan.id), filed.trip, points);
    transaction.set(owner, filed.user);
    const ended = ends.flatMap((end, at) => saveEnd(transaction, session, end, earlier[at]) ?? []);
    return { user: filed.user, trip, ended };
  });
}

export async function fileTrip(session: Session, input: unknown): Promise<Returns<'fileTrip'>> {
  const { user, trip, ended } = await saveFiling(session, input);
  const [sent] = await Promise.all([trip, ...ended].map(each => sendQueued(session, each)));
  return presentTrip(sent, user.contacts, session.siteUrl);
}
