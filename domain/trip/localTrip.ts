import type { Instant } from '../time';
import { alertTime } from './timeline';
import { isOpen, type TrackPoint, type Trip, type TripEnd, type TripPlan } from './trip';

/** A trip as one phone knows it: what the boater has asked for, beside what the server has confirmed. */
export interface LocalTrip {
  /** Its return time includes any extension, confirmed or not. */
  plan: TripPlan;
  /** The return time as filed, which the server may hold even though it never answered. */
  filedReturnAt: Instant;
  end?: TripEnd;
  /** The plan that took over when the boater said "I'm OK, still out". */
  continuedAs?: string;

  /** The server's newest answer, and when it came. */
  server?: Trip;
  answeredAt?: number;
  /** Why the server would not take the plan. */
  refusal?: string;
  /** Discarded here or deleted there: nothing more will be sent. */
  abandoned?: boolean;

  filedElsewhere?: boolean;
  /** Off for a trip filed elsewhere, since this phone may be at home. */
  tracked: boolean;
  pointsRecorded: number;
  pointsUploaded: number;
  newestPoint?: TrackPoint;
  warnedOfBattery?: boolean;
}

export function newLocalTrip(plan: TripPlan): LocalTrip {
  return {
    plan,
    filedReturnAt: plan.expectedReturnAt,
    tracked: true,
    pointsRecorded: 0,
    pointsUploaded: 0,
  };
}

/** The server has it open, or may have: a request can arrive though its answer is lost. */
export function mayAlert(trip: LocalTrip): boolean {
  return !trip.abandoned && (!trip.server || isOpen(trip.server));
}

/** The boater is still out. */
export function isUnderway(trip: LocalTrip): boolean {
  return mayAlert(trip) && !trip.end;
}

export function wasEndedElsewhere(trip: LocalTrip): boolean {
  return trip.server !== undefined && !trip.end && !mayAlert(trip);
}

export function isRefused(trip: LocalTrip): boolean {
  return isUnderway(trip) && trip.refusal !== undefined;
}

export function awaitsFiling(trip: LocalTrip): boolean {
  return isUnderway(trip) && !trip.server && !trip.refusal;
}

export function hasUnconfirmedEnd(trip: LocalTrip): trip is LocalTrip & { end: TripEnd } {
  return mayAlert(trip) && trip.end !== undefined;
}

export function hasUnconfirmedExtension(trip: LocalTrip): boolean {
  return isUnderway(trip) && Date.parse(trip.plan.expectedReturnAt) > armedReturnAt(trip);
}

export function unsyncedPoints(trip: LocalTrip): number {
  return trip.pointsRecorded - trip.pointsUploaded;
}

export function hasPointsToUpload(trip: LocalTrip): boolean {
  return !trip.abandoned && trip.server !== undefined && unsyncedPoints(trip) > 0;
}

export function hasUnconfirmedChange(trip: LocalTrip): boolean {
  return awaitsFiling(trip) || hasUnconfirmedEnd(trip) || hasUnconfirmedExtension(trip);
}

/** The return time that the server is counting from, or the earliest that it may be. */
export function armedReturnAt({ server, filedReturnAt }: LocalTrip): number {
  return Date.parse(server?.expectedReturnAt ?? filedReturnAt);
}

export function armedAlertAt(trip: LocalTrip): number {
  return trip.server
    ? Date.parse(trip.server.alertAt)
    : alertTime(armedReturnAt(trip), Date.parse(trip.plan.submittedAt));
}

export function lastKnownPoint(trip: LocalTrip): TrackPoint | undefined {
  return trip.newestPoint ?? trip.server?.lastPoint;
}

/** The plan that "I'm OK, still out" put in this trip's place, for as long as the boater is out on it. */
export function successorOf({ continuedAs }: LocalTrip, all: LocalTrip[]): LocalTrip | undefined {
  return all.find(next => next.plan.id === continuedAs && isUnderway(next));
}
