import type { Account } from './account';
import type { ContactInput, ListedContact, TextState } from './contact';
import type { Profile, ProfileInput } from './profile';
import type { Instant } from './time';
import type { AlertLog, TrackPoint, Trip, TripEnd, TripPlan } from './trip/trip';
import type { Watercraft, WatercraftInput } from './watercraft/watercraft';

type Nothing = Record<string, never>;

interface TripFiling extends TripPlan {
  /** Set when the trip was already over before it could sync. */
  endedAt?: Instant;
  cancelled?: boolean;
  latest?: TrackPoint;
  /** Earlier trips to end in the same transaction. */
  ends?: TripEnd[];
  /** The one of those whose outing this plan carries on. */
  continues?: string;
}

/** Every callable function. Both the server and the app's client are typed from this. */
export interface Api {
  requestCode: { takes: { email: string }; returns: Nothing };
  verifyCode: { takes: { email: string; code: string }; returns: { token: string } };
  getAccount: { takes: Nothing; returns: Account & { openTrip: Trip | null; now: Instant } };
  saveProfile: { takes: ProfileInput; returns: Profile };
  saveWatercraft: { takes: WatercraftInput; returns: Watercraft };
  getWatercraftPhoto: { takes: { id: string }; returns: { photoUri: string | null } };
  deleteWatercraft: { takes: { id: string }; returns: Nothing };
  saveContact: { takes: ContactInput; returns: ListedContact };
  deleteContact: { takes: { id: string }; returns: Nothing };
  sendTestText: { takes: { contactId: string }; returns: { state: TextState } };
  fileTrip: { takes: TripFiling; returns: Trip };
  uploadPoints: {
    takes: { tripId: string; points: TrackPoint[]; latest?: TrackPoint };
    returns: Trip;
  };
  extendTrip: { takes: { tripId: string; expectedReturnAt: Instant }; returns: Trip };
  endTrip: { takes: TripEnd; returns: Trip };
  listTrips: { takes: { cursor?: string }; returns: { trips: Trip[]; nextCursor: string | null } };
  getTrip: {
    takes: { tripId: string };
    returns: { trip: Trip; points: TrackPoint[]; alerts: AlertLog[] };
  };
  deleteTrip: { takes: { tripId: string }; returns: Nothing };
  deleteAccount: { takes: Nothing; returns: Nothing };
}

export type FunctionName = keyof Api;
export type Takes<Name extends FunctionName> = Api[Name]['takes'];
export type Returns<Name extends FunctionName> = Api[Name]['returns'];
