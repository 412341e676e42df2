import type { Profile } from '../profile';
import type { Zone } from '../time';
import type { PlanChoices } from '../trip/trip';
import type { WatercraftFacts } from '../watercraft/watercraft';

export interface TripFacts {
  boater: Pick<Profile, 'fullName' | 'phone'>;
  craft: WatercraftFacts;
  plan: PlanChoices;
  viewUrl: string;
  zone: Zone;
}

/** What the phone knows of a trip before the server has given it a link. */
export type UnlinkedFacts = Omit<TripFacts, 'viewUrl'>;

export interface Message {
  subject: string;
  /** In the original spelling, for mail. */
  body: string;
  /** Folded for a text, as the handset shows it. */
  sms: string;
}
