import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUser } from '../context/ServicesContext';
import type { Conditions } from '../stores/conditionStore';

export function useConditions(): Conditions {
  return useStore(
    useUser().conditions,
    useShallow(conditions => conditions),
  );
}
