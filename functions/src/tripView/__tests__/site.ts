import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import sharp from 'sharp';
import { at, TOKEN } from '../../../../domain/texts/__tests__/sampleTrip';
import { createTripViewHandler } from '../handler';
import { sharedTrip } from './sharedTrip';

const photo = () =>
  sharp({ create: { width: 640, height: 400, channels: 3, background: 'gold' } })
    .jpeg()
    .toBuffer();

/** Serves Trip View and the built site. A test sets `shared`, `now` and the rest on the result. */
export function serveTripView() {
  const site = {};
  const app = express().use(
    express.static(join(__dirname, '../../../../web/dist'), { extensions: ['html'] }),
  );
  app.use((request, response) =>
    createTripViewHandler({
      async loadTrip(token) {
        if (site.databaseIsDown) throw new Error('The database is down.');
        return token === TOKEN ? site.shared : undefined;
      },
      loadPhoto: async token => (token === TOKEN ? photo() : undefined),
      clock: { now: () => site.now },
      siteUrl: site.origin,
      mapboxToken: site.mapboxToken,
    })(request, response),
  );

  let server;
  beforeAll(async () => {
    server = app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    site.origin = `http://127.0.0.1:${server.address().port}`;
    site.link = `${site.origin}/t/${TOKEN}`;
  });
  beforeEach(() => {
    Object.assign(site, {
      shared: sharedTrip(),
      now: at('18:00'),
      mapboxToken: undefined,
      databaseIsDown: false,
    });
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return site;
}
