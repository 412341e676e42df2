import { withTextsOn } from '../../domain/contact';
import type { LocalTrip } from '../../domain/trip/localTrip';
import { ownTextFor } from '../../domain/trip/ownText';
import { useServices } from '../context/ServicesContext';
import { useAccount } from './queries/useAccount';
import { useLocalTrips, useTripFacts } from './useLocalTrips';

/** Opens the SMS composer with what the server has not been able to tell the contacts. */
export function useOwnText(trip: LocalTrip): ((onlyTo?: string) => Promise<void>) | undefined {
  const { clock, sharing } = useServices();
  const contacts = useAccount().data?.contacts ?? [];
  const all = useLocalTrips();
  const facts = useTripFacts(trip.plan);
  if (!facts) return undefined;

  return onlyTo => {
    const phones = onlyTo ? [onlyTo] : withTextsOn(contacts).map(contact => contact.phone);
    return sharing.composeText(phones, ownTextFor(trip, all, facts, clock.now()));
  };
}
