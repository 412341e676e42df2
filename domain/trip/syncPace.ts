import { MINUTE, SECOND } from '../time';
import { hasPointsToUpload, mayAlert, type LocalTrip } from './localTrip';
import { protectionOf } from './protection';

const WHEN_UNSETTLED = 30 * SECOND;
const WHEN_QUIET = 5 * MINUTE;

/** Long enough for the fix that End asked for to arrive and be uploaded. */
const KEPT_AFTER_END = 2 * MINUTE;

function isUnsettled(trip: LocalTrip, now: number): boolean {
  if (hasPointsToUpload(trip)) return true;
  if (!mayAlert(trip)) return false;
  const textsUnderway = trip.server?.texts.some(({ state }) =>
    ['sending', 'retrying'].includes(state),
  );
  return textsUnderway || protectionOf(trip, now) !== 'protected';
}

/** How long to leave the radio alone between two syncs when nothing has changed. */
export function syncInterval(trips: LocalTrip[], now: number): number {
  return trips.some(trip => isUnsettled(trip, now)) ? WHEN_UNSETTLED : WHEN_QUIET;
}

/** The phone has nothing more to send or show for this trip. */
export function isDoneWith(trip: LocalTrip, now: number): boolean {
  if (mayAlert(trip) || hasPointsToUpload(trip)) return false;
  return trip.abandoned || !trip.end || now >= Date.parse(trip.end.endedAt) + KEPT_AFTER_END;
}
