import { SECOND } from '../../domain/time';
import type { Adapters } from '../../src/types/adapters';
import type { Fix } from '../../src/types/location';
import type { Notice } from '../../src/types/notifier';
import type { ServerClock } from '../followServerClock';

type InRealTime = Pick<Adapters, 'locator' | 'tracker' | 'notifier'>;

interface OnDevClock extends InRealTime, Pick<Adapters, 'clock'> {
  /** Reads the server's clock and, if it has jumped, moves the waiting notices to match. */
  catchUp(): Promise<void>;
}

/** A smaller change is only the time that the answer took. */
const SMALLEST_JUMP = 10 * SECOND;

/** GPS and the system's alarms keep real time. This translates, as the dev clock can be ahead. */
export function onDevClock(real: InRealTime, clock: ServerClock): OnDevClock {
  const scheduled = new Map<string, { notice: Notice; at: number; realAt: number }>();
  const ahead = (): number => clock.now() - Date.now();
  const shift = (fix: Fix | null): Fix | null => fix && { ...fix, takenAt: fix.takenAt + ahead() };

  function schedule(notice: Notice, at: number): Promise<void> {
    const realAt = at - ahead();
    scheduled.set(notice.id, { notice, at, realAt });
    return real.notifier.schedule(notice, realAt);
  }

  return {
    clock,
    locator: { currentFix: () => real.locator.currentFix().then(shift) },
    tracker: { ...real.tracker, onFix: handler => real.tracker.onFix(fix => handler(shift(fix))) },

    notifier: {
      ...real.notifier,
      schedule,
      show(notice) {
        scheduled.delete(notice.id);
        return real.notifier.show(notice);
      },
      cancel(id) {
        scheduled.delete(id);
        return real.notifier.cancel(id);
      },
    },

    async catchUp() {
      await clock.refresh();
      for (const { notice, at, realAt } of scheduled.values()) {
        const waiting = realAt > Date.now();
        const moved = Math.abs(at - ahead() - realAt) > SMALLEST_JUMP;
        if (waiting && moved) await schedule(notice, at);
      }
    },
  };
}
