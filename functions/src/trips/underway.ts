import * as yup from 'yup';
import type { Returns } from '../../../domain/api';
import { idField, instantField, readInput } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { extensionRefusal, withReturnTime } from '../../../domain/trip/merge';
import { usablePoints } from '../../../domain/trip/points';
import type { Session } from '../callable';
import { tripsOf } from '../store/documents';
import { readTrip } from '../store/reads';
import { presentTrip } from './present';
import { saveWithPoints } from './route';

const extensionSchema = yup.object({
  tripId: idField('tripId'),
  expectedReturnAt: instantField('expectedReturnAt').required('expectedReturnAt is missing.'),
});

// Each point is judged later and alone, so that a bad one cannot fail its batch.
const uploadSchema = yup.object({
  tripId: idField('tripId'),
  points: yup
    .array()
    .typeError('points must be a list.')
    .max(LIMITS.pointsPerCall, `Maximum ${LIMITS.pointsPerCall} points a call.`)
    .required('points is missing.'),
  latest: yup.mixed().nullable(),
});

export function extendTrip(
  { db, owner, clock, siteUrl }: Session,
  input: unknown,
): Promise<Returns<'extendTrip'>> {
  const { tripId, expectedReturnAt } = readInput(extensionSchema, input);
  const ref = tripsOf(owner).doc(tripId);

  return db.runTransaction(async transaction => {
    const { user, trip } = await readTrip(transaction, ref);
    const now = clock.now();
    const refusal = extensionRefusal(trip, expectedReturnAt, now);
    if (refusal) throw refusal;
    const extended = withReturnTime(trip, expectedReturnAt, now);
    transaction.set(ref, extended);
    return presentTrip(extended, user.contacts, siteUrl);
  });
}

export async function uploadPoints(
  { db, owner, clock, siteUrl }: Session,
  input: unknown,
): Promise<Returns<'uploadPoints'>> {
  const { tripId, points, latest } = readInput(uploadSchema, input);
  const ref = tripsOf(owner).doc(tripId);
  const sent = latest ? [...points, latest] : points;

  // The phone polls with an empty upload, which must take no lock and write nothing.
  if (sent.length === 0) {
    const { user, trip } = await readTrip(db, ref);
    return presentTrip(trip, user.contacts, siteUrl);
  }

  return db.runTransaction(async transaction => {
    const { user, trip } = await readTrip(transaction, ref);
    const usable = usablePoints(sent, trip, clock.now());
    return presentTrip(
      await saveWithPoints(transaction, ref, trip, usable),
      user.contacts,
      siteUrl,
    );
  });
}
