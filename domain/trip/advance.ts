import type { Contact } from '../contact';
import { toInstant } from '../time';
import { queue, withdraw } from './outbox';
import { alertsFor, isReminder } from './recipients';
import { stepsAhead, type TripRecord } from './record';

/** Goes straight to the step that is due now, and withdraws the messages that it makes stale. */
export function advance(
  trip: TripRecord,
  { pushId, contacts }: { pushId: string; contacts: Contact[] },
  now: number,
): TripRecord {
  const status = stepsAhead(trip)
    .filter(step => step.at <= now)
    .pop()?.status;
  if (!status) return trip;

  if (status === 'overdue_alerted') {
    const outbox = queue(withdraw(trip.outbox), alertsFor(contacts), now);
    return { ...trip, status, alertedAt: toInstant(now), outbox };
  }
  const kind = status === 'reminded' ? 'reminder1' : 'reminder2';
  const outbox = queue(withdraw(trip.outbox, isReminder), [{ kind, to: pushId }], now);
  return { ...trip, status, outbox };
}
