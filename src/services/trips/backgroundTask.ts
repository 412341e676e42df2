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

interface BackgroundTask {
  /** Starts or stops the tracker to match the stored trips. */
  refresh(): Promise<void>;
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
  let running: boolean | undefined;

  async function start(): Promise<void> {
    if (!isAllowed(await permissions.check('location'))) return;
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

  async function match(): Promise<void> {
    const wanted = trips.getState().some(needsAppAwake);
    if (wanted !== running) await (wanted ? start() : stop());
  }

  return {
    refresh: () => inTurn(match),
    renew: () =>
      inTurn(() => {
        running = undefined;
        return match();
      }),
    stop: () => inTurn(stop),
  };
}
