import type { TextState } from '../contact';
import type { Position } from '../position';
import type { Instant } from '../time';
import type { Watercraft } from '../watercraft/watercraft';

export interface Place extends Position {
  label: string;
}

export interface TrackPoint extends Position {
  id: string;
  accuracyM: number;
  recordedAt: Instant;
  batteryPct?: number;
}

export type TripStatus =
  'active' | 'reminded' | 'reminded2' | 'overdue_alerted' | 'ended' | 'cancelled';

/** What the boater chooses on New Plan. */
export interface PlanChoices {
  watercraftId: string;
  start: Place;
  destination: Place;
  expectedReturnAt: Instant;
  peopleAboard: number;
  notes?: string;
}

export interface TripPlan extends PlanChoices {
  id: string;
  submittedAt: Instant;
  /** An IANA name. */
  timeZone: string;
}

export interface TripEnd {
  tripId: string;
  endedAt: Instant;
  /** "I didn't go". */
  cancelled?: boolean;
  /** An extension that had not been sent yet, so that the record does not show the boater as late. */
  expectedReturnAt?: Instant;
}

/** How the newest text of a trip to one contact is going. */
export interface ContactText {
  contactId: string;
  name: string;
  phone: string;
  kind: 'plan_sent' | 'overdue_sms' | 'safe_sms';
  state: TextState;
  sentAt?: Instant;
}

/** A trip as the server has confirmed it. */
export interface Trip extends TripPlan {
  status: TripStatus;
  createdAt: Instant;
  endedAt?: Instant;
  /** When contacts will be alerted: T+30, or later for a plan that arrived late. */
  alertAt: Instant;
  alertedAt?: Instant;
  /** After "I'm OK, still out": on the earlier trip, the new one's id. */
  continuedAs?: string;
  /** After "I'm OK, still out": on the new trip, when the outing's first plan was submitted. */
  firstFiledAt?: Instant;
  lastPoint?: TrackPoint;
  lastPointAt?: Instant;
  shareToken: string;
  viewUrl: string;
  /** Today's craft while the trip is open, and a copy once it is finished. */
  watercraft: Watercraft;
  /** One entry for each contact that has a text. Empty in history lists. */
  texts: ContactText[];
}

export type AlertKind =
  | 'plan_sent'
  | 'reminder1'
  | 'reminder2'
  | 'overdue_sms'
  | 'overdue_email'
  | 'safe_sms'
  | 'safe_email';

/** One attempt to send one message. */
export interface AlertLog {
  id: string;
  tripId: string;
  kind: AlertKind;
  recipient: string;
  sentAt: Instant;
  result: 'ok' | 'failed';
  error?: string;
}

export function isOpen({ status }: Pick<Trip, 'status'>): boolean {
  return status !== 'ended' && status !== 'cancelled';
}

export function isRoundTrip({ start, destination }: Pick<Trip, 'start' | 'destination'>): boolean {
  return start.lat === destination.lat && start.lon === destination.lon;
}
