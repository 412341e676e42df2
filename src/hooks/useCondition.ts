import { useStore } from 'zustand';
import { useUser } from '../context/ServicesContext';
import type { Conditions } from '../stores/conditionStore';

export function useCondition(name: keyof Conditions): boolean {
  return useStore(useUser().conditions, conditions => conditions[name]);
}

export function useIsOnline(): boolean {
  return useStore(
    useUser().conditions,
    ({ connected, serverAnswers }) => connected && serverAnswers,
  );
}
