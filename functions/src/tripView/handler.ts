import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { unwrapRoute } from '../../../domain/routeSketch';
import type { Clock } from '../../../domain/time';
import { errorFacts } from '../log';
import { PRIVATE_HEADERS } from './headers';
import { notFoundPage, positionsPage, tripPage, unavailablePage } from './pages';
import { viewAt, type SharedTrip } from './view';

interface TripViewDependencies {
  loadTrip(token: string): Promise<SharedTrip | undefined>;
  /** A JPEG. */
  loadPhoto(token: string): Promise<Buffer | undefined>;
  clock: Clock;
  siteUrl: string;
  mapboxToken?: string;
}

interface Answer {
  status?: number;
  type: 'html' | 'json' | 'jpeg';
  body: string | Buffer;
}

const PATH = /^\/t\/([A-Za-z0-9]{32})(?:\/(photo|positions|route))?\/?$/;

export function createTripViewHandler({
  loadTrip,
  loadPhoto,
  clock,
  siteUrl,
  mapboxToken,
}: TripViewDependencies): (request: Request, response: Response) => Promise<void> {
  async function find(path: string): Promise<Answer | undefined> {
    const [, token, part] = PATH.exec(path) ?? [];
    if (!token) return undefined;
    if (part === 'photo') {
      const photo = await loadPhoto(token);
      return photo && { type: 'jpeg', body: photo };
    }

    const shared = await loadTrip(token);
    if (!shared) return undefined;
    const view = viewAt(clock.now(), shared);
    if (!part) return { type: 'html', body: tripPage(view, siteUrl, mapboxToken) };
    if (!view.showsWhereabouts) return undefined;
    if (part === 'positions') return { type: 'html', body: positionsPage(view, siteUrl) };
    const { start, destination } = view.trip;
    const places = unwrapRoute({ route: view.points, start, destination });
    return { type: 'json', body: JSON.stringify(places) };
  }

  async function answer(path: string): Promise<Answer> {
    try {
      return (await find(path)) ?? { status: 404, type: 'html', body: notFoundPage(siteUrl) };
    } catch (error) {
      logger.error('trip_view_failed', errorFacts(error));
      return { status: 503, type: 'html', body: unavailablePage(siteUrl) };
    }
  }

  return async (request, response) => {
    const { status = 200, type, body } = await answer(request.path);
    response.status(status).type(type).set(PRIVATE_HEADERS).vary('Accept-Encoding');
    if (type !== 'jpeg' && request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzipSync(body));
    } else {
      response.send(body);
    }
  };
}
