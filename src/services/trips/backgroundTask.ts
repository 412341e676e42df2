import pLimit from 'p-limit';
import {
  hasUnconfirmedEnd,
  hasUnconfirmedExtension,
  isUnderway,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { i18n } from '../../i18n';
import type { ConditionStore } from '../../stores/conditionStore';
import type { TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import { isAllowed } from '../../types/permissions';

/** Keeps the tracker running for as long as the stored trips need it. */
interface BackgroundTask {
  startIfNeeded(): Promise<void>;
  stopIfIdle(): Promise<void>;
  /** Starts it anew, as permissions may have changed or the system may have stopped it. */
  renew(): Promise<void>;
  stop(): Promise<void>;
}

interface Dependencies extends Pick<Adapters, 'permissions' | 'tracker'> {
  conditions: ConditionStore;
  trips: TripStore;
}

/** An unconfirmed change keeps the app awake too, or it would sleep while a false alarm goes out. */
function needsAppAwake(trip: LocalTrip): boolean {
  return (
    (isUnderway(trip) && trip.tracked) || hasUnconfirmedEnd(trip) || hasUnconfirmedExtension(trip)
  );
}

export function createBackgroundTask({
  conditions,
  permissions,
  tracker,
  trips,
}: Dependencies): BackgroundTask {
  const inTurn = pLimit(1);
  // Unknown at first, since the tracker outlives the app's process.
  let running: boolean | undefined;

  const isNeeded = (): boolean => trips.getState().some(needsAppAwake);

  async function startIfNeeded(): Promise<void> {
    if (running || !isNeeded() || !isAllowed(await permissions.check('location'))) return;
    try {
      await tracker.start(i18n.t('notices.tracking', { returnObjects: true }));
      running = true;
    } finally {
      conditions.setState({ trackerFailed: !running });
    }
  }

  async function stop(): Promise<void> {
    await tracker.stop();
    running = false;
  }

  async function stopIfIdle(): Promise<void> {
    if (running !== false && !isNeeded()) await stop();
  }

  return {
    startIfNeeded: () => inTurn(startIfNeeded),
    stopIfIdle: () => inTurn(stopIfIdle),
    renew: () =>
      inTurn(() => {
        running = undefined;
        return startIfNeeded();
      }),
    stop: () => inTurn(stop),
  };
}
