import pLimit from 'p-limit';
import { MINUTE, SECOND } from '../../domain/time';
import type { SharedState } from '../server/sharedState';

export interface Sweeper {
  /** Moves the dev clock on, then runs one sweep. */
  advance(minutes: number): Promise<void>;
  stop(): void;
}

/** Stands in for Cloud Scheduler: a sweep at each whole minute of the dev clock. */
export function startSweeper(functionsUrl: string, state: SharedState): Sweeper {
  // A jump in the middle of a sweep would end its leases early, and its texts would go twice.
  const inTurn = pLimit(1);
  const thisMinute = (): number => Math.floor(state.clock.now() / MINUTE);
  let sweptMinute = thisMinute();

  const advance = (minutes: number): Promise<void> =>
    inTurn(async () => {
      const settings = state.settings();
      state.saveSettings({
        ...settings,
        clockOffset: settings.clockOffset + Math.round(minutes * MINUTE),
      });
      sweptMinute = thisMinute();
      const response = await fetch(`${functionsUrl}/sweep`, { method: 'POST' });
      if (!response.ok) throw new Error(`The sweep failed: ${await response.text()}`);
    });

  const timer = setInterval(() => {
    if (thisMinute() === sweptMinute || inTurn.activeCount > 0) return;
    advance(0).catch(error => console.error(error.message));
  }, SECOND / 2);

  return { advance, stop: () => clearInterval(timer) };
}
