// Lease, send, record. A sender that dies between any two of these leaves a lease that runs out,
// and the next sweep sends the message: it may go twice, but it is never lost.

import { MINUTE } from '../../../domain/time';
import { advance } from '../../../domain/trip/advance';
import {
  gaveUpOnAlert,
  lease,
  postpone,
  sendable,
  settle,
  type Attempt,
} from '../../../domain/trip/outbox';
import { isDue, type TripRecord } from '../../../domain/trip/record';
import { isOpen, type AlertKind } from '../../../domain/trip/trip';
import type { Session } from '../callable';
import type { Dependencies } from '../dependencies';
import { errorFacts } from '../log';
import { alertLogOf, ownerOf, tripsOf, type TripRef } from '../store/documents';
import { readCurrentTrip, readTrip } from '../store/reads';
import { describeFailure } from './alertLog';
import { word, type WordedMessage } from './wording';

const LOOK_AGAIN_AFTER = 5 * MINUTE;

interface Round {
  /** Whether to take the timeline's next step first, if that is due. */
  advancing: boolean;
  /** Leaves messages of any other kind for a later round. */
  only?: AlertKind;
}

type LeasedMessage = WordedMessage & { leasedAt: number };

function leaseDue(
  { db, clock, siteUrl }: Dependencies,
  ref: TripRef,
  { advancing, only }: Round,
): Promise<LeasedMessage[]> {
  return db.runTransaction(async transaction => {
    const { user, trip: stored } = await readTrip(transaction, ref);
    const now = clock.now();
    if (!isDue(stored, now)) return [];

    const trip = advancing ? advance(stored, user, now) : stored;
    const later =
      user.currentTripId === trip.id
        ? undefined
        : await readCurrentTrip(transaction, ownerOf(ref), user);
    if (later && isOpen(later) && Date.parse(later.expectedReturnAt) <= now) {
      // The boater is late again, so an old trip's all-clear could call off a search that they need.
      transaction.set(ref, { ...trip, outbox: postpone(trip.outbox, now + LOOK_AGAIN_AFTER) });
      return [];
    }

    const due = sendable(trip.outbox, now).filter(({ kind }) => !only || kind === only);
    transaction.set(ref, { ...trip, outbox: lease(trip.outbox, due, now) });
    const situation = { user, trip, newest: later ?? trip, siteUrl, now };
    return word(due, situation).map(message => ({ ...message, leasedAt: now }));
  });
}

async function send(
  dependencies: Dependencies,
  ref: TripRef,
  message: LeasedMessage,
): Promise<Attempt> {
  const { kind, to, leasedAt, channel, subject, body } = message;
  try {
    if (channel === 'sms') await dependencies.sms.send(to, body);
    else await dependencies[channel].send(to, subject, body);
    return { kind, to, leasedAt };
  } catch (error) {
    dependencies.log.warn('send_failed', { trip: ref.path, kind, ...errorFacts(error) });
    return { kind, to, leasedAt, error: describeFailure(error) };
  }
}

function record({ db }: Dependencies, ref: TripRef, attempts: Attempt[]): Promise<TripRecord> {
  return db.runTransaction(async transaction => {
    const { trip } = await readTrip(transaction, ref);
    const settled = { ...trip, outbox: settle(trip.outbox, attempts) };
    transaction.set(ref, settled);
    transaction.create(alertLogOf(ref).doc(), { attempts });
    return settled;
  });
}

/**
 * Sends what one trip has due, and returns the trip if it sent anything. A fault is logged and not
 * thrown, as it must stop neither other trips nor the answer to a change that is already stored.
 */
export async function deliver(
  dependencies: Dependencies,
  ref: TripRef,
  round: Round,
): Promise<TripRecord | undefined> {
  try {
    const messages = await leaseDue(dependencies, ref, round);
    if (messages.length === 0) return undefined;
    const attempts = await Promise.all(messages.map(message => send(dependencies, ref, message)));
    const trip = await record(dependencies, ref, attempts);
    if (gaveUpOnAlert(trip.outbox, attempts))
      dependencies.log.error('alert_abandoned', { trip: ref.path });
    return trip;
  } catch (error) {
    dependencies.log.error('trip_failed', { trip: ref.path, ...errorFacts(error) });
    return undefined;
  }
}

/** Sends what a call has just queued. It must be awaited: a function gets no CPU after it answers. */
export async function sendQueued(session: Session, trip: TripRecord): Promise<TripRecord> {
  if (sendable(trip.outbox, session.clock.now()).length === 0) return trip;
  const ref = tripsOf(session.owner).doc(trip.id);
  return (await deliver(session, ref, { advancing: false })) ?? trip;
}
