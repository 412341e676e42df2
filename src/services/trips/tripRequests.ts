import type { Takes } from '../../../domain/api';
import { LIMITS } from '../../../domain/limits';
import { isRefusal, Refusal } from '../../../domain/refusal';
import type { Clock } from '../../../domain/time';
import { hasUnconfirmedEnd, type LocalTrip } from '../../../domain/trip/localTrip';
import { mergeAnswer } from '../../../domain/trip/mergeAnswer';
import type { Trip, TripEnd } from '../../../domain/trip/trip';
import type { PointLog } from '../../stores/pointLog';
import type { TripStore } from '../../stores/tripStore';
import type { Call } from '../apiClient';
import { isSignInLost } from '../signedInClient';

const FIRST_BATCH = 10;

/** Each sends one thing and stores the answer or refusal. It rejects if it should be sent again. */
export interface TripRequests {
  file(trip: LocalTrip): Promise<void>;
  end(trip: LocalTrip & { end: TripEnd }): Promise<void>;
  extend(trip: LocalTrip): Promise<void>;
  upload(trip: LocalTrip): Promise<void>;
  ask(tripId: string): Promise<void>;
}

interface Dependencies {
  call: Call;
  clock: Clock;
  points: PointLog;
  trips: TripStore;
}

/** The first is small, so that a flicker of signal is enough to get the newest position through. */
function* batches(first: number, end: number): Generator<[from: number, to: number]> {
  let size: number = FIRST_BATCH;
  let from = first;
  while (from < end) {
    yield [from, Math.min(from + size, end)];
    from += size;
    size = LIMITS.pointsPerCall;
  }
}

export function createTripRequests({ call, clock, points, trips }: Dependencies): TripRequests {
  const abandon = (tripId: string): Promise<void> =>
    trips.change(tripId, () => ({ abandoned: true }));

  /** Stores the answer. Returns the refusal if there was one. */
  async function settle(tripId: string, request: Promise<Trip>): Promise<Refusal | undefined> {
    try {
      const answer = await request;
      await trips.update(all => mergeAnswer(all, answer, clock.now()));
      return undefined;
    } catch (error) {
      if (!(error instanceof Refusal) || isSignInLost(error)) throw error;
      if (error.reason === 'trip_missing') await abandon(tripId);
      return error;
    }
  }

  /** A time zone that the server does not know is no reason to go unprotected: texts then name UTC. */
  async function sendFiling(filing: Takes<'fileTrip'>): Promise<Trip> {
    try {
      return await call('fileTrip', filing);
    } catch (error) {
      if (!isRefusal(error, 'zone_unknown')) throw error;
      return call('fileTrip', { ...filing, timeZone: 'UTC' });
    }
  }

  async function ask(tripId: string): Promise<void> {
    await settle(tripId, call('uploadPoints', { tripId, points: [] }));
  }

  return {
    ask,

    async file({ plan, newestPoint }) {
      const ending = trips.getState().filter(hasUnconfirmedEnd);
      const ends = ending.map(trip => trip.end);
      const continues = ending.find(trip => trip.continuedAs === plan.id)?.plan.id;
      const refusal = await settle(
        plan.id,
        sendFiling({ ...plan, latest: newestPoint, ends, continues }),
      );
      if (refusal) await trips.change(plan.id, () => ({ refusal: refusal.message }));
    },

    async end({ plan, server, end }) {
      const { tripId, endedAt, cancelled } = end;
      const request = server ? call('endTrip', end) : sendFiling({ ...plan, endedAt, cancelled });
      const refusal = await settle(tripId, request);
      // A trip that the server has stays armed until it says otherwise, so that End is never given up.
      if (refusal && !server) await abandon(tripId);
    },

    async extend({ plan: { id: tripId, expectedReturnAt } }) {
      const refusal = await settle(tripId, call('extendTrip', { tripId, expectedReturnAt }));
      // The only other refusal is of a time over 7 days away, which a later try no longer is.
      if (refusal?.reason === 'trip_alerted') await ask(tripId);
    },

    async upload({ plan: { id: tripId }, pointsUploaded, pointsRecorded, newestPoint: latest }) {
      for (const [from, to] of batches(pointsUploaded, pointsRecorded)) {
        const batch = await points.read(tripId, from, to);
        const refusal = await settle(
          tripId,
          call('uploadPoints', { tripId, points: batch, latest }),
        );
        if (refusal?.reason === 'trip_missing') return;
        // Any other refusal is for good too, and must not hold up the batches behind it.
        await trips.change(tripId, () => ({ pointsUploaded: to }));
      }
    },
  };
}
