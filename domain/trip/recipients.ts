import { withTextsOn, type Contact } from '../contact';
import { includesMessage, notQueued, queue, withdraw, type MessageId } from './outbox';
import type { TripRecord } from './record';

export function isReminder({ kind }: MessageId): boolean {
  return kind === 'reminder1' || kind === 'reminder2';
}

export function planTextsFor(contacts: Contact[]): MessageId[] {
  return withTextsOn(contacts).map(({ phone }) => ({ kind: 'plan_sent', to: phone }));
}

export function alertsFor(contacts: Contact[]): MessageId[] {
  const readers = withTextsOn(contacts);
  const mailboxes = new Set(readers.flatMap(({ email }) => email ?? []));
  return [
    ...readers.map(({ phone }): MessageId => ({ kind: 'overdue_sms', to: phone })),
    ...[...mailboxes].map((to): MessageId => ({ kind: 'overdue_email', to })),
  ];
}

/**
 * Follows a change of contacts during an open trip. A new address gets the plan, or the alert if
 * that has gone, and what was waiting for an old one is withdrawn.
 */
export function readdress(
  trip: TripRecord,
  contacts: { before: Contact[]; after: Contact[] },
  now: number,
): { trip: TripRecord; hasNewAddress: boolean } {
  const messagesFor = trip.status === 'overdue_alerted' ? alertsFor : planTextsFor;
  const before = messagesFor(contacts.before);
  const after = messagesFor(contacts.after);
  const added = notQueued(trip.outbox, after).filter(id => !includesMessage(before, id));
  const kept = withdraw(trip.outbox, id => !isReminder(id) && !includesMessage(after, id));
  return { trip: { ...trip, outbox: queue(kept, added, now) }, hasNewAddress: added.length > 0 };
}
