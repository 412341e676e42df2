import pLimit from 'p-limit';
import type { TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import { plannedNotices, type PlannedNotice } from './reminderPlan';

export interface Reminders {
  /** Makes the scheduled notifications match the stored trips. */
  refresh(): Promise<void>;
  /** Schedules everything anew, as permissions may have changed. */
  renew(): Promise<void>;
  cancelAll(): Promise<void>;
}

type Dependencies = Pick<Adapters, 'clock' | 'device' | 'notifier'> & { trips: TripStore };

export function createReminders({ clock, device, notifier, trips }: Dependencies): Reminders {
  const inTurn = pLimit(1);
  const applied = new Map<string, string>();

  async function apply({ notice, at, wanted }: PlannedNotice): Promise<void> {
    const state = JSON.stringify(wanted && [notice, at]);
    if (applied.get(notice.id) === state) return;
    if (!wanted) await notifier.cancel(notice.id);
    else if (at > clock.now()) await notifier.schedule(notice, at);
    applied.set(notice.id, state);
  }

  const forEachPlanned = (act: (planned: PlannedNotice) => Promise<void>): Promise<void> =>
    inTurn(async () => {
      await Promise.all(
        trips
          .getState()
          .flatMap(trip => plannedNotices(trip, device.zone))
          .map(act),
      );
    });

  return {
    refresh: () => forEachPlanned(apply),
    renew() {
      applied.clear();
      return forEachPlanned(apply);
    },
    cancelAll: () => forEachPlanned(({ notice }) => notifier.cancel(notice.id)),
  };
}
