import { armedAlertAt, armedReturnAt, hasUnconfirmedExtension, type LocalTrip } from './localTrip';
import type { ContactText } from './trip';

export type Protection =
  | 'protected'
  /** Still protected, but past the return time, so a false alarm is near. */
  | 'timeToEnd'
  | 'notProtected'
  | 'refused'
  | 'textsFailing'
  | 'extensionUnconfirmed'
  | 'endUnconfirmed'
  /** No answer to the filing ever came, but the request may have arrived. */
  | 'endOfUnfiledPlan'
  | 'extensionOfUnfiledPlan'
  /** An End or extension was still unconfirmed when the alert time passed. */
  | 'changeTooLate'
  /** The alert time has passed, and the server has not said that it acted. */
  | 'alertDue'
  /** The server has raised the alert, and the gateway has not yet taken any of its texts. */
  | 'alertUnsent'
  | 'alerted';

export function isFailing({ state }: ContactText): boolean {
  return state === 'retrying' || state === 'failed';
}

/** Who the trip's newest text was sent to. */
export function namesReached({ server }: LocalTrip): string[] {
  return server?.texts.filter(text => text.state === 'sent').map(text => text.name) ?? [];
}

/** From here on a trip can no longer be extended, only ended or filed again. */
export function isPastAlert(trip: LocalTrip, now: number): boolean {
  if (!trip.server) return false;
  return trip.server.status === 'overdue_alerted' || now >= armedAlertAt(trip);
}

function unanswered(trip: LocalTrip): Protection {
  if (trip.end) return 'endOfUnfiledPlan';
  return hasUnconfirmedExtension(trip) ? 'extensionOfUnfiledPlan' : 'notProtected';
}

function pastAlert(trip: LocalTrip): Protection {
  if (trip.end || hasUnconfirmedExtension(trip)) return 'changeTooLate';
  if (trip.server?.status !== 'overdue_alerted') return 'alertDue';
  return namesReached(trip).length > 0 ? 'alerted' : 'alertUnsent';
}

/** What can truthfully be said of a trip that may still alert: never more than the server confirmed. */
export function protectionOf(trip: LocalTrip, now: number): Protection {
  if (trip.refusal) return 'refused';
  if (!trip.server) return unanswered(trip);
  if (isPastAlert(trip, now)) return pastAlert(trip);
  if (trip.end) return 'endUnconfirmed';
  if (hasUnconfirmedExtension(trip)) return 'extensionUnconfirmed';
  const reachedNobody = namesReached(trip).length === 0;
  if (reachedNobody && trip.server.texts.some(isFailing)) return 'textsFailing';
  return now >= armedReturnAt(trip) ? 'timeToEnd' : 'protected';
}
