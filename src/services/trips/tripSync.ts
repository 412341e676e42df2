import pLimit from 'p-limit';
import type { Clock } from '../../../domain/time';
import {
  awaitsFiling,
  hasPointsToUpload,
  hasUnconfirmedEnd,
  hasUnconfirmedExtension,
  successorOf,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { isDoneWith, isWorthAskingAbout, syncInterval } from '../../../domain/trip/syncPace';
import type { PointLog } from '../../stores/pointLog';
import type { TripStore } from '../../stores/tripStore';
import { NoAnswer } from '../apiClient';
import { inBackground } from '../inBackground';
import { isSignInLost } from '../signedInClient';
import type { Reminders } from './reminders';
import type { TripRequests } from './tripRequests';

/** Sends what the server lacks, one run at a time. None of these rejects. */
export interface TripSync {
  run(): Promise<void>;
  /** For timers and location events, which come too often to answer each with a request. */
  runIfDue(): Promise<void>;
  /** Fetches an open trip that the server has and this phone may not. */
  discover(tripId: string): Promise<void>;
}

interface Dependencies {
  clock: Clock;
  points: PointLog;
  reminders: Reminders;
  requests: TripRequests;
  trips: TripStore;
}

const stopsTheRun = (error: unknown): boolean => error instanceof NoAnswer || isSignInLost(error);

/** A server fault on one trip must not hold up what is queued behind it. */
async function sendEach<Item>(items: Item[], send: (item: Item) => Promise<void>): Promise<void> {
  for (const item of items) {
    try {
      await send(item);
    } catch (error) {
      if (stopsTheRun(error)) throw error;
      console.warn('A trip could not be synced', error);
    }
  }
}

export function createTripSync({
  clock,
  points,
  reminders,
  requests,
  trips,
}: Dependencies): TripSync {
  const inTurn = pLimit(1);
  const discovered = new Set<string>();
  let waitingRun: Promise<void> | undefined;
  let lastRunAt = 0;

  // Sent alone, the End behind "I'm OK, still out" would tell contacts "arrived safely".
  function canEndAlone(trip: LocalTrip): boolean {
    const successor = successorOf(trip, trips.getState());
    return !successor || successor.server !== undefined;
  }

  // Until the plan is filed, its extension goes with it.
  const canExtend = (trip: LocalTrip): boolean =>
    hasUnconfirmedExtension(trip) && trip.server !== undefined;

  async function sendAll(): Promise<void> {
    const answersBefore = new Set(trips.getState().map(trip => trip.server));
    const isUnheard = (trip: LocalTrip): boolean =>
      isWorthAskingAbout(trip) && answersBefore.has(trip.server);

    await sendEach(trips.getState().filter(awaitsFiling), requests.file);
    await sendEach(trips.getState().filter(hasUnconfirmedEnd).filter(canEndAlone), requests.end);
    await sendEach(trips.getState().filter(canExtend), requests.extend);
    await sendEach(trips.getState().filter(hasPointsToUpload).reverse(), requests.upload);
    await sendEach(trips.getState().filter(isUnheard), trip => requests.ask(trip.plan.id));
    await sendEach([...discovered], async tripId => {
      await requests.ask(tripId);
      discovered.delete(tripId);
    });
  }

  async function forgetFinished(): Promise<void> {
    for (const done of trips.getState().filter(trip => isDoneWith(trip, clock.now()))) {
      // Once the trip is gone, nothing else would cancel its reminders.
      await reminders.refresh();
      await points.erase(done.plan.id, done.pointsRecorded);
      await trips.update(all => all.filter(trip => trip.plan.id !== done.plan.id));
    }
  }

  async function runOnce(): Promise<void> {
    waitingRun = undefined;
    lastRunAt = clock.now();
    try {
      await sendAll();
    } catch (error) {
      if (!stopsTheRun(error)) throw error;
    }
    await forgetFinished();
  }

  function run(): Promise<void> {
    waitingRun ??= inBackground(inTurn(runOnce));
    return waitingRun;
  }

  return {
    run,
    async runIfDue() {
      const now = clock.now();
      if (Math.abs(now - lastRunAt) >= syncInterval(trips.getState(), now)) await run();
    },
    async discover(tripId) {
      if (trips.find(tripId)?.server) return;
      discovered.add(tripId);
      await run();
    },
  };
}
