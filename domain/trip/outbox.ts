import { DAY, MINUTE, SECOND } from '../time';
import type { AlertKind } from './trip';

/** Every sender settles within this time. */
export const SEND_TIMEOUT = 12 * SECOND;

/** Outlasts a send, yet runs out before the next sweep if the sender has died. */
const LEASE = 45 * SECOND;

const RETRY_MINUTES = [1, 5, 15];
const VITAL_RETRY_MINUTES = 15;

const ALL_CLEAR_FOR: Partial<Record<AlertKind, AlertKind>> = {
  overdue_sms: 'safe_sms',
  overdue_email: 'safe_email',
};
const VITAL_KINDS = Object.entries(ALL_CLEAR_FOR).flat();

/** A trip holds one message for each event and address, so queueing twice adds nothing. */
export interface MessageId {
  kind: AlertKind;
  to: string;
}

export interface OutboxMessage extends MessageId {
  state: 'waiting' | 'sent' | 'failed' | 'withdrawn';
  queuedAt: number;
  dueAt: number;
  /** True from the first lease on: a send that failed or was cut short may still have arrived. */
  attempted: boolean;
  failures: number;
  leasedAt?: number;
  sentAt?: number;
}

export interface Attempt extends MessageId {
  leasedAt: number;
  /** Absent when the gateway accepted the message. */
  error?: string;
}

export type Outbox = OutboxMessage[];

function findMessage<Item extends MessageId>(list: Item[], id: MessageId): Item | undefined {
  return list.find(({ kind, to }) => kind === id.kind && to === id.to);
}

export function includesMessage(list: MessageId[], id: MessageId): boolean {
  return findMessage(list, id) !== undefined;
}

export function isWaiting(message: OutboxMessage): boolean {
  return message.state === 'waiting';
}

/** Those of `ids` that are neither sent nor on their way. */
export function notQueued(outbox: Outbox, ids: MessageId[]): MessageId[] {
  const queued = outbox.filter(message => isWaiting(message) || message.state === 'sent');
  return ids.filter(id => !includesMessage(queued, id));
}

export function queue(outbox: Outbox, ids: MessageId[], now: number): Outbox {
  const added = notQueued(outbox, ids).map((id): OutboxMessage => {
    // A message that is wanted again after all remembers its lease, and that it was attempted.
    const message = findMessage(outbox, id) ?? { ...id, attempted: false };
    return { ...message, state: 'waiting', queuedAt: now, dueAt: now, failures: 0 };
  });
  return [...outbox.filter(message => !includesMessage(added, message)), ...added];
}

export function withdraw(
  outbox: Outbox,
  isUnwanted: (message: OutboxMessage) => boolean = () => true,
): Outbox {
  return outbox.map(message =>
    isWaiting(message) && isUnwanted(message) ? { ...message, state: 'withdrawn' } : message,
  );
}

export function postpone(outbox: Outbox, dueAt: number): Outbox {
  return outbox.map(message => (isWaiting(message) ? { ...message, dueAt } : message));
}

/** One all-clear for each address that may have had the alert. */
export function allClearsOwed(outbox: Outbox): MessageId[] {
  return outbox.flatMap(({ kind, to, attempted }) => {
    const allClear = ALL_CLEAR_FOR[kind];
    return allClear && attempted ? [{ kind: allClear, to }] : [];
  });
}

/** A message waits out its own lease. An all-clear also waits out its alert's, so as to come second. */
export function sendableAt(outbox: Outbox, message: OutboxMessage): number {
  const alert = outbox.find(
    ({ kind, to }) => ALL_CLEAR_FOR[kind] === message.kind && to === message.to,
  );
  const leaseEnds = [message.leasedAt, alert?.leasedAt].flatMap(at =>
    at === undefined ? [] : at + LEASE,
  );
  return Math.max(message.dueAt, ...leaseEnds);
}

export function sendable(outbox: Outbox, now: number): OutboxMessage[] {
  return outbox.filter(message => isWaiting(message) && sendableAt(outbox, message) <= now);
}

export function lease(outbox: Outbox, ids: MessageId[], now: number): Outbox {
  return outbox.map(message =>
    includesMessage(ids, message) ? { ...message, attempted: true, leasedAt: now } : message,
  );
}

/** Counted from the attempt's whole minute, so that the retry falls on a sweep and not just after. */
function retryTime(message: OutboxMessage, attemptAt: number): number | undefined {
  const keepsTrying = VITAL_KINDS.includes(message.kind) && attemptAt < message.queuedAt + DAY;
  if (message.failures >= RETRY_MINUTES.length && !keepsTrying) return undefined;
  const minutes = RETRY_MINUTES[message.failures] ?? VITAL_RETRY_MINUTES;
  return (Math.floor(attemptAt / MINUTE) + minutes) * MINUTE;
}

function afterAttempt(message: OutboxMessage, { leasedAt, error }: Attempt): OutboxMessage {
  const released = { ...message, leasedAt: undefined };
  if (error === undefined) return { ...released, state: 'sent', sentAt: leasedAt };

  const failed = { ...released, failures: message.failures + 1 };
  const dueAt = retryTime(message, leasedAt);
  return dueAt === undefined ? { ...failed, state: 'failed' } : { ...failed, dueAt };
}

/** An attempt whose lease has passed to another sender changes nothing. */
export function settle(outbox: Outbox, attempts: Attempt[]): Outbox {
  return outbox.map(message => {
    const attempt = findMessage(attempts, message);
    return attempt && attempt.leasedAt === message.leasedAt
      ? afterAttempt(message, attempt)
      : message;
  });
}

/** One of these attempts was an overdue text's last. */
export function gaveUpOnAlert(outbox: Outbox, attempts: Attempt[]): boolean {
  return attempts.some(
    attempt => attempt.kind === 'overdue_sms' && findMessage(outbox, attempt)?.state === 'failed',
  );
}
