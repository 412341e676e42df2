import { MINUTE, SECOND } from '../time';
import { hasPointsToUpload, isUnderway, mayAlert, type LocalTrip } from './localTrip';
import { protectionOf } from './protection';

const WHEN_UNSETTLED = 30 * SECOND;
const WHEN_QUIET = 5 * MINUTE;

/** Long enough for the fix that End asked for to arrive and be uploaded. */
const KEPT_AFTER_END = 2 * MINUTE;

function hasTextsOnTheWay({ abandoned, server }: LocalTrip): boolean {
  return (
    !abandoned && !!server?.texts.some(({ state }) => state === 'sending' || state === 'retrying')
  );
}

/** The server may have something new to say of this trip. */
export function isWorthAskingAbout(trip: LocalTrip): boolean {
  return (isUnderway(trip) && trip.server !== undefined) || hasTextsOnTheWay(trip);
}

function isUnsettled(trip: LocalTrip, now: number): boolean {
  if (hasPointsToUpload(trip) || hasTextsOnTheWay(trip)) return true;
  return mayAlert(trip) && protectionOf(trip, now) !== 'protected';
}

/** How long to leave the radio alone between two syncs when nothing has changed. */
export function syncInterval(trips: LocalTrip[], now: number): number {
  return trips.some(trip => isUnsettled(trip, now)) ? WHEN_UNSETTLED : WHEN_QUIET;
}

/** The phone has nothing more to send or show for this trip. */
export function isDoneWith(trip: LocalTrip, now: number): boolean {
  if (mayAlert(trip) || isUnsettled(trip, now)) return false;
  return trip.abandoned || !trip.end || now >= Date.parse(trip.end.endedAt) + KEPT_AFTER_END;
}
