import { formatPhone, regionOf } from '../phone';
import { formatPosition, PRECISE_WITHIN_M, type Position } from '../position';
import { formatDayAndTime, formatTimeFrom, type Zone } from '../time';
import { isRoundTrip, type Place, type PlanChoices, type TrackPoint } from '../trip/trip';
import { formatDistance } from '../units';
import type { TripFacts } from './facts';

/** About a metre. More digits would only lengthen the text. */
const LINK_DECIMALS = 5;

export function mapLink({ lat, lon }: Position): string {
  const angles = [lat, lon].map(angle => Number(angle.toFixed(LINK_DECIMALS)));
  return `https://maps.google.com/?q=${angles.join(',')}`;
}

/** The boater's number as this reader would dial it. */
export function phoneFor(boater: TripFacts['boater'], readerPhone: string): string {
  return formatPhone(boater.phone, regionOf(readerPhone));
}

/** Its label and its position. A dropped pin is labelled with its position, which is given once. */
export function placeDetails(place: Place): string[] {
  return [...new Set([place.label, formatPosition(place)])];
}

export function describeRoute(plan: Pick<PlanChoices, 'start' | 'destination'>): string {
  return isRoundTrip(plan)
    ? `Round trip from ${plan.start.label}`
    : `${plan.start.label} to ${plan.destination.label}`;
}

export function dueTime({ plan, zone }: Pick<TripFacts, 'plan' | 'zone'>): string {
  return formatDayAndTime(Date.parse(plan.expectedReturnAt), zone);
}

/** "47 32.310N 122 29.580W at 5:12 PM PDT", with its accuracy when that is poor. */
export function describeFix(point: TrackPoint, now: number, zone: Zone): string {
  const accuracy =
    point.accuracyM > PRECISE_WITHIN_M
      ? ` (within ${formatDistance(point.accuracyM, 'metric')})`
      : '';
  const time = formatTimeFrom(now, Date.parse(point.recordedAt), zone);
  return `${formatPosition(point)}${accuracy} at ${time}`;
}
