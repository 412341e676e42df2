import { useSyncExternalStore } from 'react';
import { SECOND } from '../../domain/time';
import { useServices } from '../context/ServicesContext';

const STEP = 5 * SECOND;

function everySecond(check: () => void): () => void {
  const timer = setInterval(check, SECOND);
  return () => clearInterval(timer);
}

/** The time, in steps of a few seconds. Use it low in the tree: each step is a render. */
export function useNow(): number {
  const { clock } = useServices();
  return useSyncExternalStore(everySecond, () => Math.floor(clock.now() / STEP) * STEP);
}
