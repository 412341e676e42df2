import pLimit from 'p-limit';
import { toInstant } from '../../../domain/time';
import { isUsableFix, isPointDue } from '../../../domain/trip/cadence';
import { isUnderway, type LocalTrip } from '../../../domain/trip/localTrip';
import type { ConditionStore } from '../../stores/conditionStore';
import type { PointLog } from '../../stores/pointLog';
import type { TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import type { Fix } from '../../types/location';

const LOW_BATTERY_PCT = 20;

/** Turns fixes into stored points. Both resolve to whether a point was stored. */
export interface Recorder {
  /** Thins the tracker's stream to one point every ten minutes. */
  offer(fix: Fix | null): Promise<boolean>;
  /** Takes the extra fix at submit and at end. */
  recordNow(tripId: string): Promise<boolean>;
}

interface Dependencies extends Pick<Adapters, 'clock' | 'device' | 'locator'> {
  conditions: ConditionStore;
  points: PointLog;
  trips: TripStore;
}

export function createRecorder(dependencies: Dependencies): Recorder {
  const { clock, conditions, device, locator, points, trips } = dependencies;
  const inTurn = pLimit(1);

  function isUsable(fix: Fix | null): fix is Fix {
    return fix !== null && isUsableFix(fix, clock.now());
  }

  async function store(trip: LocalTrip, { lat, lon, accuracyM, takenAt }: Fix): Promise<void> {
    const batteryPct = await device.batteryPct();
    const point = {
      id: device.newId(),
      lat,
      lon,
      accuracyM,
      recordedAt: toInstant(takenAt),
      batteryPct,
    };
    await points.write(trip.plan.id, trip.pointsRecorded, point);
    await trips.change(trip.plan.id, () => ({
      pointsRecorded: trip.pointsRecorded + 1,
      newestPoint: point,
      warnedOfBattery: trip.warnedOfBattery || (batteryPct ?? 100) <= LOW_BATTERY_PCT,
    }));
  }

  async function record(
    fix: Fix | null,
    wants: (trip: LocalTrip, fix: Fix) => boolean,
  ): Promise<boolean> {
    conditions.setState({ lastFixFailed: !isUsable(fix) });
    if (!isUsable(fix)) return false;
    return inTurn(async () => {
      const trip = trips.getState().find(each => each.tracked && wants(each, fix));
      if (!trip || toInstant(fix.takenAt) <= (trip.newestPoint?.recordedAt ?? '')) return false;
      await store(trip, fix);
      return true;
    });
  }

  return {
    offer: offered =>
      record(offered, (trip, fix) => isUnderway(trip) && isPointDue(trip, fix.takenAt)),
    async recordNow(tripId) {
      if (!trips.find(tripId)?.tracked) return false;
      return record(await locator.currentFix(), trip => trip.plan.id === tripId);
    },
  };
}
