import { withTextsOn, type ListedContact } from './contact';
import type { Profile } from './profile';
import type { Watercraft } from './watercraft/watercraft';

export interface Account {
  profile: Profile | null;
  watercraft: Watercraft[];
  contacts: ListedContact[];
}

export const SETUP_STEPS = ['profile', 'watercraft', 'contacts'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** What must still be done before a plan can be filed. */
export function missingSetup(account: Account): SetupStep[] {
  const done: Record<SetupStep, boolean> = {
    profile: account.profile !== null,
    watercraft: account.watercraft.length > 0,
    contacts: withTextsOn(account.contacts).length > 0,
  };
  return SETUP_STEPS.filter(step => !done[step]);
}
