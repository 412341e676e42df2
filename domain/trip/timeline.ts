import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { DAY, MINUTE, roundUpToMinute } from '../time';

export const SECOND_REMINDER_AFTER = 15 * MINUTE;
export const ALERT_AFTER = 30 * MINUTE;

/** Time for the boater to end a plan that reached the server when it was already late. */
const LATE_PLAN_GRACE = 10 * MINUTE;

export function alertTime(returnAt: number, planArrivedAt: number): number {
  return Math.max(returnAt + ALERT_AFTER, roundUpToMinute(planArrivedAt + LATE_PLAN_GRACE));
}

export function earliestReturn(submittedAt: number): number {
  return submittedAt + LIMITS.shortestTripMinutes * MINUTE;
}

export function latestReturn(now: number): number {
  return roundUpToMinute(now + LIMITS.longestTripDays * DAY);
}

/** The upper bound counts from `now`, as a plan may have been extended before it could sync. */
export function returnTimeRefusal(
  returnAt: number,
  submittedAt: number,
  now: number,
): Refusal | undefined {
  if (returnAt < earliestReturn(submittedAt)) return new Refusal('return_too_soon');
  if (returnAt > latestReturn(Math.max(submittedAt, now))) return new Refusal('return_too_late');
  return undefined;
}

/** "+30 min" counts from the return time or from now, whichever is later. */
export function extendedReturn(returnAt: number, now: number, minutes: number): number {
  return roundUpToMinute(Math.max(returnAt, now) + minutes * MINUTE);
}
