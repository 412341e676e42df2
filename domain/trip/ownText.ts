import {
  shareUpdateText,
  unconfirmedEndText,
  unconfirmedExtensionText,
  unsyncedPlanText,
} from '../texts/composer';
import type { UnlinkedFacts } from '../texts/facts';
import {
  armedAlertAt,
  hasUnconfirmedExtension,
  lastKnownPoint,
  mayAlert,
  successorOf,
  type LocalTrip,
} from './localTrip';
import { isPastAlert } from './protection';

/** What the boater should text contacts, given what the server has not been able to tell them. */
export function ownTextFor(
  trip: LocalTrip,
  all: LocalTrip[],
  facts: UnlinkedFacts,
  now: number,
): string {
  // To a contact, an unconfirmed "I'm OK, still out" is a late extension, whichever trip it is asked of.
  const earlier = all.find(other => other.continuedAs === trip.plan.id && mayAlert(other)) ?? trip;
  const successor = successorOf(earlier, all);
  const timing = { alertAt: armedAlertAt(earlier), now };
  if (successor) return unconfirmedExtensionText({ ...facts, plan: successor.plan }, timing);

  if (trip.end) return unconfirmedEndText(facts, { ...timing, cancelled: trip.end.cancelled });
  if (!trip.server) return unsyncedPlanText(facts);
  if (hasUnconfirmedExtension(trip)) return unconfirmedExtensionText(facts, timing);
  if (!isPastAlert(trip, now)) return unsyncedPlanText(facts);
  return shareUpdateText(
    { ...facts, viewUrl: trip.server.viewUrl },
    { lastPoint: lastKnownPoint(trip), now },
  );
}
