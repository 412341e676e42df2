import { withTextsOn } from '../../domain/contact';
import {
  shareUpdateText,
  unconfirmedEndText,
  unconfirmedExtensionText,
  unsyncedPlanText,
} from '../../domain/texts/composer';
import type { UnlinkedFacts } from '../../domain/texts/facts';
import {
  armedAlertAt,
  hasUnconfirmedExtension,
  lastKnownPoint,
  mayAlert,
  type LocalTrip,
} from '../../domain/trip/localTrip';
import { isPastAlert } from '../../domain/trip/protection';
import { useServices } from '../context/ServicesContext';
import { useAccount } from './queries/useAccount';
import { useLocalTrips, useTripFacts } from './useLocalTrips';

function wordFor(trip: LocalTrip, all: LocalTrip[], facts: UnlinkedFacts, now: number): string {
  const timing = { alertAt: armedAlertAt(trip), now };
  if (trip.end) return unconfirmedEndText(facts, { ...timing, cancelled: trip.end.cancelled });
  if (hasUnconfirmedExtension(trip)) return unconfirmedExtensionText(facts, timing);

  if (isPastAlert(trip, now)) {
    return shareUpdateText(
      { ...facts, viewUrl: trip.server?.viewUrl },
      { lastPoint: lastKnownPoint(trip), now },
    );
  }

  // To a contact, an unconfirmed "I'm OK, still out" is a late extension of the earlier trip.
  const earlier = all.find(other => other.continuedAs === trip.plan.id && mayAlert(other));
  return earlier
    ? unconfirmedExtensionText(facts, { alertAt: armedAlertAt(earlier), now })
    : unsyncedPlanText(facts);
}

/** Opens the SMS composer with what the server has not been able to tell the contacts. */
export function useOwnText(trip: LocalTrip): ((onlyTo?: string) => Promise<void>) | undefined {
  const { clock, sharing } = useServices();
  const contacts = useAccount().data?.contacts ?? [];
  const all = useLocalTrips();
  const facts = useTripFacts(trip.plan);
  if (!facts) return undefined;

  return onlyTo => {
    const phones = onlyTo ? [onlyTo] : withTextsOn(contacts).map(contact => contact.phone);
    return sharing.composeText(phones, wordFor(trip, all, facts, clock.now()));
  };
}
