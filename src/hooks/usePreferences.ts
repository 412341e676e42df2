import { useStore } from 'zustand';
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
