import { isUnderway, type LocalTrip } from '../../../domain/trip/localTrip';
import type { ConditionStore } from '../../stores/conditionStore';
import { createPointLog, type PointLog } from '../../stores/pointLog';
import type { PreferenceStore } from '../../stores/preferenceStore';
import { openTripStore, type TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import type { Fix } from '../../types/location';
import type { KeyValueStorage } from '../../types/storage';
import type { Call } from '../apiClient';
import { inBackground } from '../inBackground';
import { createBackgroundTask } from './backgroundTask';
import { createRecorder } from './recorder';
import { createReminders } from './reminders';
import { createTripActions, type TripActions } from './tripActions';
import { stateNewsId, newsOf } from './tripNews';
import { createTripRequests } from './tripRequests';
import { createTripSync, type TripSync } from './tripSync';

export interface TripServices {
  store: TripStore;
  points: PointLog;
  actions: TripActions;
  sync: TripSync;
  /** Resolves when all that the fix set off is done, as Android then ends its headless task. */
  onFix(fix: Fix | null): Promise<void>;
  /** Sets reminders and tracking going again: at launch, and when permissions may have changed. */
  renew(): Promise<void>;
  close(): Promise<void>;
}

type PhoneParts = 'clock' | 'device' | 'locator' | 'notifier' | 'permissions' | 'tracker';

interface Dependencies extends Pick<Adapters, PhoneParts> {
  call: Call;
  conditions: ConditionStore;
  preferences: PreferenceStore;
  storage: KeyValueStorage;
}

export async function openTripServices(dependencies: Dependencies): Promise<TripServices> {
  const { clock, device, notifier, storage } = dependencies;
  const trips = await openTripStore(storage);
  const points = createPointLog(storage);
  const parts = { ...dependencies, trips, points };

  const reminders = createReminders(parts);
  const backgroundTask = createBackgroundTask(parts);
  const recorder = createRecorder(parts);
  const sync = createTripSync({ ...parts, reminders, requests: createTripRequests(parts) });

  async function follow(current: LocalTrip[], previous: LocalTrip[]): Promise<void> {
    // First, because Android lets it start only while the app is still in front.
    await inBackground(backgroundTask.startIfNeeded());
    for (const after of current) {
      const before = previous.find(trip => trip.plan.id === after.plan.id);
      const news = before && newsOf(before, after, clock.now(), device.zone);
      if (news) await inBackground(notifier.show(news));
      if (!isUnderway(after)) await inBackground(notifier.cancel(stateNewsId(after)));
    }
    await inBackground(reminders.refresh());
    // Last, because iOS may suspend the app as soon as the tracker stops.
    await inBackground(backgroundTask.stopIfIdle());
  }

  let following = Promise.resolve();
  const stopFollowing = trips.subscribe((current, previous) => {
    following = following.then(() => follow(current, previous));
  });

  return {
    store: trips,
    points,
    actions: createTripActions({ ...parts, recorder, sync }),
    sync,
    async onFix(fix) {
      const stored = await recorder.offer(fix);
      await (stored ? sync.run() : sync.runIfDue());
      await following;
    },
    async renew() {
      await inBackground(backgroundTask.renew());
      await inBackground(reminders.renew());
      await inBackground(backgroundTask.stopIfIdle());
    },
    async close() {
      stopFollowing();
      await following;
      await inBackground(reminders.cancelAll());
      await inBackground(backgroundTask.stop());
    },
  };
}
