import { useStore } from 'zustand';
import type { UnlinkedFacts } from '../../domain/texts/facts';
import type { LocalTrip } from '../../domain/trip/localTrip';
import type { PlanChoices } from '../../domain/trip/trip';
import { useServices, useUser } from '../context/ServicesContext';
import { useAccount } from './queries/useAccount';

export function useLocalTrips(): LocalTrip[] {
  return useStore(useUser().trips.store);
}

/** What the texts about a plan are worded from. Undefined if its craft or the profile is missing. */
export function useTripFacts(plan: PlanChoices): UnlinkedFacts | undefined {
  const { device } = useServices();
  const account = useAccount().data;
  const craft = account?.watercraft.find(({ id }) => id === plan.watercraftId);
  if (!account?.profile || !craft) return undefined;
  return { boater: account.profile, craft, plan, zone: device.zone };
}
