// Requests repeat and arrive out of order. So the return time only grows, and an end sticks.

import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { MINUTE, roundUpToMinute, toInstant, type Instant } from '../time';
import { allClearsOwed, queue, withdraw } from './outbox';
import { isReminder } from './recipients';
import type { TripRecord } from './record';
import { alertTime, latestReturn } from './timeline';
import { isOpen, type TripEnd } from './trip';

export const CLOCK_DRIFT = LIMITS.clockDriftMinutes * MINUTE;

export type Ending = Pick<TripEnd, 'endedAt' | 'cancelled'>;

export function freshTimeline(
  expectedReturnAt: Instant,
  createdAt: Instant,
): Pick<TripRecord, 'status' | 'expectedReturnAt' | 'alertAt'> {
  const returnAt = roundUpToMinute(Date.parse(expectedReturnAt));
  return {
    status: 'active',
    expectedReturnAt: toInstant(returnAt),
    alertAt: toInstant(alertTime(returnAt, Date.parse(createdAt))),
  };
}

function wouldGrow(trip: TripRecord, returnAt: Instant): boolean {
  return isOpen(trip) && returnAt > trip.expectedReturnAt;
}

export function extensionRefusal(
  trip: TripRecord,
  returnAt: Instant,
  now: number,
): Refusal | undefined {
  if (!wouldGrow(trip, returnAt)) return undefined;
  if (trip.status === 'overdue_alerted') return new Refusal('trip_alerted');
  return Date.parse(returnAt) > latestReturn(now) ? new Refusal('return_too_late') : undefined;
}

export function withReturnTime(trip: TripRecord, returnAt: Instant, now: number): TripRecord {
  if (!wouldGrow(trip, returnAt) || extensionRefusal(trip, returnAt, now)) return trip;
  return {
    ...trip,
    ...freshTimeline(returnAt, trip.createdAt),
    outbox: trip.outbox.filter(message => !isReminder(message)),
  };
}

export function withEnd(trip: TripRecord, { endedAt, cancelled }: Ending, now: number): TripRecord {
  if (!isOpen(trip)) return trip;
  // A wrong phone clock must never block an End, so an impossible time gives way to ours.
  const isPossible = endedAt >= trip.submittedAt && Date.parse(endedAt) <= now + CLOCK_DRIFT;
  return {
    ...trip,
    status: cancelled ? 'cancelled' : 'ended',
    endedAt: isPossible ? endedAt : toInstant(now),
    outbox: queue(withdraw(trip.outbox), allClearsOwed(trip.outbox), now),
  };
}
