import { readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { roundUpToMinute, toInstant } from '../../../domain/time';
import {
  isRefused,
  isUnderway,
  newLocalTrip,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { planChoicesSchema } from '../../../domain/trip/schema';
import { latestReturn, returnTimeRefusal } from '../../../domain/trip/timeline';
import type { PlanChoices, TripPlan } from '../../../domain/trip/trip';
import type { ConditionStore } from '../../stores/conditionStore';
import type { PreferenceStore } from '../../stores/preferenceStore';
import type { TripStore } from '../../stores/tripStore';
import type { Adapters } from '../../types/adapters';
import { inBackground } from '../inBackground';
import type { Recorder } from './recorder';
import type { TripSync } from './tripSync';

/** What the boater can do. Each resolves once it is stored, without waiting for signal or a fix. */
export interface TripActions {
  /** Takes the place of a plan that the server refused, if there is one. Resolves to the trip's id. */
  file(choices: PlanChoices): Promise<string>;
  /** "I'm OK, still out": ends the trip and files the same plan with a new return time. */
  carryOn(trip: LocalTrip, returnAt: number): Promise<string>;
  extend(tripId: string, returnAt: number): Promise<void>;
  end(tripId: string, options: { cancelled: boolean }): Promise<void>;
  /** Drops a plan that the server refused. */
  discard(tripId: string): Promise<void>;
  /** Starts recording a trip that was filed on another phone. */
  trackHere(tripId: string): Promise<void>;
}

interface Dependencies extends Pick<Adapters, 'clock' | 'device'> {
  conditions: ConditionStore;
  preferences: PreferenceStore;
  recorder: Recorder;
  sync: TripSync;
  trips: TripStore;
}

export function createTripActions(dependencies: Dependencies): TripActions {
  const { clock, conditions, device, preferences, recorder, sync, trips } = dependencies;

  async function sendChange(): Promise<void> {
    conditions.setState({ sendingChange: true });
    await sync.run();
    conditions.setState({ sendingChange: false });
  }

  async function addFix(tripId: string): Promise<void> {
    if (await recorder.recordNow(tripId)) await sync.run();
  }

  function syncThenAddFix(tripId: string): void {
    void sendChange();
    void inBackground(addFix(tripId));
  }

  function planFrom(choices: PlanChoices): TripPlan {
    const now = clock.now();
    const clean = readInput(planChoicesSchema, choices);
    const returnAt = roundUpToMinute(Date.parse(clean.expectedReturnAt));
    const refusal = returnTimeRefusal(returnAt, now, now);
    if (refusal) throw refusal;
    return {
      ...clean,
      id: device.newId(),
      expectedReturnAt: toInstant(returnAt),
      submittedAt: toInstant(now),
      timeZone: device.timeZone(),
    };
  }

  /** Stores the plan and what it does to earlier trips in one write, so a crash cannot leave half. */
  async function open(plan: TripPlan, change: (all: LocalTrip[]) => LocalTrip[]): Promise<string> {
    await trips.update(before => {
      const after = change(before);
      if (after.filter(isUnderway).length > 1) throw new Refusal('trip_already_open');
      return after;
    });
    syncThenAddFix(plan.id);
    return plan.id;
  }

  /** Keeps the refused plan's id and start, and with them the points recorded since. */
  function fileAgain({ id, submittedAt }: TripPlan, edited: TripPlan): Promise<string> {
    // A clock that was ahead left the start, and the newest point, dated in the future.
    const earlier = submittedAt < edited.submittedAt ? submittedAt : edited.submittedAt;
    const plan = { ...edited, id, submittedAt: earlier };
    const changes = {
      plan,
      filedReturnAt: plan.expectedReturnAt,
      refusal: undefined,
      newestPoint: undefined,
    };
    return open(plan, all =>
      all.map(trip => (trip.plan.id === id ? { ...trip, ...changes } : trip)),
    );
  }

  return {
    async file(choices) {
      const plan = planFrom(choices);
      const refused = trips.getState().find(isRefused);
      const tripId = await (refused
        ? fileAgain(refused.plan, plan)
        : open(plan, all => [...all, newLocalTrip(plan)]));
      await inBackground(preferences.set({ lastPlan: plan }));
      return tripId;
    },

    async carryOn({ plan: old, tracked, filedElsewhere }, returnAt) {
      const plan = planFrom({ ...old, expectedReturnAt: toInstant(returnAt) });
      const handOver = { end: { tripId: old.id, endedAt: plan.submittedAt }, continuedAs: plan.id };
      return open(plan, all => [
        ...all.map(trip => (trip.plan.id === old.id ? { ...trip, ...handOver } : trip)),
        { ...newLocalTrip(plan), tracked, filedElsewhere },
      ]);
    },

    async extend(tripId, chosen) {
      const now = clock.now();
      const returnAt = roundUpToMinute(chosen);
      if (returnAt > latestReturn(now)) throw new Refusal('return_too_late');
      await trips.change(tripId, ({ plan }) => {
        if (returnAt <= Math.max(now, Date.parse(plan.expectedReturnAt)))
          throw new Refusal('return_not_later');
        return { plan: { ...plan, expectedReturnAt: toInstant(returnAt) } };
      });
      void sendChange();
    },

    async end(tripId, { cancelled }) {
      const endedAt = toInstant(clock.now());
      await trips.change(tripId, ({ end, plan: { expectedReturnAt } }) => ({
        end: end ?? { tripId, endedAt, cancelled, expectedReturnAt },
      }));
      syncThenAddFix(tripId);
    },

    discard: tripId =>
      trips.update(all =>
        all.map(trip => {
          // The trip that this plan was to take over from stays open, as the boater is still out.
          if (trip.continuedAs === tripId)
            return { ...trip, end: undefined, continuedAs: undefined };
          return trip.plan.id === tripId ? { ...trip, abandoned: true } : trip;
        }),
      ),

    async trackHere(tripId) {
      await trips.change(tripId, () => ({ tracked: true }));
      syncThenAddFix(tripId);
    },
  };
}
