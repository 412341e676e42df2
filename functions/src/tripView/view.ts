import type { Profile } from '../../../domain/profile';
import type { Zone } from '../../../domain/time';
import type { TrackPoint, Trip } from '../../../domain/trip/trip';

/** What the server holds behind one link. */
export interface SharedTrip {
  trip: Trip;
  boater: Pick<Profile, 'fullName' | 'phone' | 'units'>;
  /** In time order. */
  points: TrackPoint[];
  zone: Zone;
}
