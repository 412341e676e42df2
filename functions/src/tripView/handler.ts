import type { Request, Response } from 'express';
import type { Clock } from '../../../domain/time';
import type { SharedTrip } from './view';

export interface TripViewDependencies {
  loadTrip(token: string): Promise<SharedTrip | undefined>;
  /** A JPEG. */
  loadPhoto(token: string): Promise<Buffer | undefined>;
  clock: Clock;
  siteUrl: string;
  mapboxToken?: string;
}

export function createTripViewHandler({
  loadTrip,
}: TripViewDependencies): (request: Request, response: Response) => Promise<void> {
  return async (request, response) => {
    const [, token] = /^\/t\/([A-Za-z0-9]{32})$/.exec(request.path) ?? [];
    const shared = token ? await loadTrip(token) : undefined;
    response.type('text').set('Cache-Control', 'no-store');
    if (shared) response.send(`${shared.boater.fullName}: ${shared.trip.status}`);
    else response.status(404).send('Not found');
  };
}
