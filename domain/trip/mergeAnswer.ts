import { newLocalTrip, type LocalTrip } from './localTrip';
import { tripPlanSchema } from './schema';
import { isOpen, type Trip } from './trip';

function withAnswer(trip: LocalTrip, server: Trip, answeredAt: number): LocalTrip {
  const extensionStands =
    isOpen(server) &&
    server.status !== 'overdue_alerted' &&
    trip.plan.expectedReturnAt > server.expectedReturnAt;
  const { expectedReturnAt } = extensionStands ? trip.plan : server;
  return {
    ...trip,
    plan: { ...trip.plan, expectedReturnAt },
    server,
    answeredAt,
    refusal: undefined,
  };
}

/** Takes in what the server said of a trip, keeping each change that it can still accept. */
export function mergeAnswer(trips: LocalTrip[], answer: Trip, now: number): LocalTrip[] {
  if (trips.some(trip => trip.plan.id === answer.id)) {
    return trips.map(trip => (trip.plan.id === answer.id ? withAnswer(trip, answer, now) : trip));
  }
  if (!isOpen(answer)) return trips;

  const plan = tripPlanSchema.cast(answer, { stripUnknown: true });
  const found = { ...newLocalTrip(plan), filedElsewhere: true, tracked: false };
  return [...trips, withAnswer(found, answer, now)];
}
