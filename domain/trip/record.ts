import { toInstant, type Instant } from '../time';
import { isWaiting, sendableAt, type Outbox } from './outbox';
import { SECOND_REMINDER_AFTER } from './timeline';
import { isOpen, type Trip } from './trip';

/** A trip as the server stores it. It holds its own messages, so the two always change together. */
export interface TripRecord extends Omit<Trip, 'viewUrl' | 'texts' | 'lastPointAt'> {
  outbox: Outbox;
}

interface Step {
  status: 'reminded' | 'reminded2' | 'overdue_alerted';
  at: number;
}

/** The indexed fields through which the sweep finds a trip. Each is absent when nothing is to come. */
export interface Deadlines {
  /** The next step of the timeline, or the next send. */
  nextDueAt?: Instant;
  /** From when overdue texts are owed, for as long as any of them has not gone. */
  alertOwedAt?: Instant;
}

export function stepsAhead(trip: TripRecord): Step[] {
  if (!isOpen(trip)) return [];
  const returnAt = Date.parse(trip.expectedReturnAt);
  const steps: Step[] = [
    { status: 'reminded', at: returnAt },
    { status: 'reminded2', at: returnAt + SECOND_REMINDER_AFTER },
    { status: 'overdue_alerted', at: Date.parse(trip.alertAt) },
  ];
  return steps.slice(steps.findIndex(step => step.status === trip.status) + 1);
}

export function deadlinesOf(trip: TripRecord): Deadlines {
  const steps = stepsAhead(trip);
  const waiting = trip.outbox.filter(isWaiting);
  const times = [
    ...steps.map(step => step.at),
    ...waiting.map(message => sendableAt(trip.outbox, message)),
  ];
  const owesAlert = steps.length > 0 || waiting.some(message => message.kind === 'overdue_sms');
  return {
    nextDueAt: times.length > 0 ? toInstant(Math.min(...times)) : undefined,
    alertOwedAt: owesAlert ? trip.alertAt : undefined,
  };
}

export function isDue(trip: TripRecord, now: number): boolean {
  const { nextDueAt } = deadlinesOf(trip);
  return nextDueAt !== undefined && nextDueAt <= toInstant(now);
}
