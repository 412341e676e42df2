import type { Transaction } from 'firebase-admin/firestore';
import { withTextsOn } from '../../../domain/contact';
import { Refusal } from '../../../domain/refusal';
import { toInstant } from '../../../domain/time';
import { CLOCK_DRIFT, freshTimeline } from '../../../domain/trip/merge';
import { queue } from '../../../domain/trip/outbox';
import { planTextsFor } from '../../../domain/trip/recipients';
import type { TripRecord } from '../../../domain/trip/record';
import { returnTimeRefusal } from '../../../domain/trip/timeline';
import type { TripEnd, TripPlan } from '../../../domain/trip/trip';
import { spend } from '../allowance';
import type { Session } from '../callable';
import { watercraftOf, type UserRecord } from '../store/documents';
import { readAll, readOpenTrip, type OwnedTrip } from '../store/reads';
import { newShareToken } from './shareToken';
import { isKnownZone } from './zone';

interface Application {
  user: UserRecord;
  plan: TripPlan;
  /** The open trip whose outing the plan carries on. */
  continued?: TripRecord;
}

/** Judges a plan that the server has not seen before, by when it was submitted. */
export async function admit(
  transaction: Transaction,
  { owner, clock }: Session,
  { user, plan, continued }: Application,
): Promise<OwnedTrip> {
  const now = clock.now();
  const submittedAt = Date.parse(plan.submittedAt);
  if (!isKnownZone(plan.timeZone)) throw new Refusal('zone_unknown');
  if (submittedAt > now + CLOCK_DRIFT) throw new Refusal('clock_wrong');
  const refusal = returnTimeRefusal(Date.parse(plan.expectedReturnAt), submittedAt, now);
  if (refusal) throw refusal;
  if (!user.profile) throw new Refusal('profile_needed');
  const [watercraft] = await readAll(transaction, watercraftOf(owner).doc(plan.watercraftId));
  if (!watercraft) throw new Refusal('watercraft_missing');

  // Such a plan brings the all-clear, which no limit may stop.
  const isFree = continued?.status === 'overdue_alerted';
  const planTimes = isFree ? user.planTimes : spend(user.planTimes, now, 'plans_per_day');
  const createdAt = toInstant(now);
  const trip = {
    ...plan,
    ...freshTimeline(plan.expectedReturnAt, createdAt),
    createdAt,
    firstFiledAt: continued?.firstFiledAt ?? continued?.submittedAt,
    watercraft,
    shareToken: newShareToken(),
    outbox: [],
  };
  return { user: { ...user, planTimes }, trip };
}

/** Makes a new trip the open one. A plan whose return time has passed is no longer worth a text. */
export async function open(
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
