import { LIMITS } from '../limits';
import { isOnEarth, type Position } from '../position';
import { MINUTE, SECOND } from '../time';
import type { LocalTrip } from './localTrip';

const POINT_EVERY = 10 * MINUTE;
// Fixes can be a minute apart, so opening each slot early centres the points on their marks.
const SLOT_OPENS_EARLY = 30 * SECOND;
const WAIT_FOR_FIX = 90 * SECOND;

/** Phones hand out cached fixes of any age, and a receiver can report a wild date. */
export function isUsableFix(fix: Position & { takenAt: number }, now: number): boolean {
  return isOnEarth(fix) && Math.abs(now - fix.takenAt) <= LIMITS.clockDriftMinutes * MINUTE;
}

function slotAt(trip: LocalTrip, at: number): number {
  return Math.floor((at - Date.parse(trip.plan.submittedAt) + SLOT_OPENS_EARLY) / POINT_EVERY);
}

/** The trip is cut into ten-minute slots, and the first fix in each is kept. */
export function isPointDue(trip: LocalTrip, at: number): boolean {
  const { newestPoint } = trip;
  return !newestPoint || slotAt(trip, at) > slotAt(trip, Date.parse(newestPoint.recordedAt));
}

export function isPointLate(trip: LocalTrip, now: number): boolean {
  const since = now - WAIT_FOR_FIX;
  return since > Date.parse(trip.plan.submittedAt) && isPointDue(trip, since);
}
