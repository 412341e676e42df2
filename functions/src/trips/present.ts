import type { Contact } from '../../../domain/contact';
import { contactTexts } from '../../../domain/trip/contactTexts';
import type { TripRecord } from '../../../domain/trip/record';
import type { Trip } from '../../../domain/trip/trip';
import { viewUrl } from './shareToken';

export function presentTrip(
  { outbox, ...trip }: TripRecord,
  contacts: Contact[],
  siteUrl: string,
): Trip {
  return {
    ...trip,
    lastPointAt: trip.lastPoint?.recordedAt,
    viewUrl: viewUrl(siteUrl, trip.shareToken),
    texts: contactTexts(outbox, contacts),
  };
}
