import { useStore } from 'zustand';
import { regionOf } from '../../domain/phone';
import { unitsForRegion, type Units } from '../../domain/units';
import { useServices, useUser } from '../context/ServicesContext';
import type { Preferences } from '../stores/preferenceStore';
import { useAccount } from './queries/useAccount';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useUser().preferences, preferences => preferences[name]);
}

export function useUnits(): Units {
  const { device } = useServices();
  const profile = useAccount().data?.profile;
  const draft = usePreference('profileDraft');
  return profile?.units ?? draft?.units ?? unitsForRegion(device.region());
}

/** The country of the boater's own number, which a phone's region setting often is not. */
export function useHomeRegion(): string {
  const { device } = useServices();
  const profile = useAccount().data?.profile;
  return (profile && regionOf(profile.phone)) ?? device.region();
}
