import { HOUR, MINUTE, roundUpToMinute, toInstant } from '../../../domain/time';
import { earliestReturn } from '../../../domain/trip/timeline';
import { isRoundTrip, type PlanChoices, type TripPlan } from '../../../domain/trip/trip';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import type { PickedPlace } from '../../types/routes';

const FIRST_TRIP_LENGTH = 3 * HOUR;

export type PlanValues = Partial<PlanChoices>;

function lengthOf({ expectedReturnAt, submittedAt }: TripPlan): number {
  const span = Date.parse(expectedReturnAt) - Date.parse(submittedAt);
  // Drops the minutes that passed between choosing the time and submitting.
  return Math.round(span / (5 * MINUTE)) * 5 * MINUTE;
}

export function usualCraft(
  watercraft: Watercraft[],
  last: TripPlan | undefined,
): Watercraft | undefined {
  return watercraft.find(({ id }) => id === last?.watercraftId) ?? watercraft[0];
}

/** A new plan starts as the last one, since most trips repeat. */
export function startingPlan(
  last: TripPlan | undefined,
  watercraft: Watercraft[],
  now: number,
): PlanValues {
  const returnAt = now + (last ? lengthOf(last) : FIRST_TRIP_LENGTH);
  return {
    watercraftId: usualCraft(watercraft, last)?.id,
    start: last?.start,
    destination: last?.destination,
    expectedReturnAt: toInstant(roundUpToMinute(Math.max(returnAt, earliestReturn(now)))),
    peopleAboard: last?.peopleAboard ?? 1,
    notes: last?.notes,
  };
}

/** "Back to the start" follows the start when that moves. */
export function withPlace(values: PlanValues, { role, place }: PickedPlace): PlanValues {
  const { start, destination } = values;
  const goesBack = start && destination && isRoundTrip({ start, destination });
  return { ...values, destination: goesBack ? place : destination, [role]: place };
}
