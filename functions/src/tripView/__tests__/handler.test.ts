import fc from 'fast-check';
import { LIMITS } from '../../../../domain/limits';
import { at, instantAt } from '../../../../domain/texts/__tests__/sampleTrip';
import { DAY } from '../../../../domain/time';
import { CRAFT_FIELD_LENGTHS } from '../../../../domain/watercraft/schema';
import { routeOf, sharedTrip, watercraft } from './sharedTrip';
import { serveTripView } from './site';

jest.mock('firebase-functions/logger');
jest.setTimeout(30_000);

const site = serveTripView();
const get = (part = '') => fetch(site.link + part);
const page = async part => (await get(part)).text();
const ended = { status: 'ended', endedAt: instantAt('17:20') };
const POSITION = /\d\d \d\d\.\d{3}N/g;

describe('status', () => {
  test.each([
    ['active', '17:29', 'Trip under way'],
    ['active', '17:30', 'Running late'],
    ['reminded2', '17:59', 'Running late'],
    ['active', '18:00', 'Overdue'],
    ['overdue_alerted', '17:59', 'Overdue'],
    ['ended', '19:00', 'Trip ended'],
    ['cancelled', '19:00', 'Trip cancelled'],
  ])('a trip due at 17:30 and stored as %s shows at %s as "%s"', async (status, time, shown) => {
    site.shared = sharedTrip({ status });
    site.now = at(time);
    expect(await page()).toContain(`<title>${shown}: Sam Rivera`);
  });

  test('a trip ended after its alert says to tell the rescue service', async () => {
    site.shared = sharedTrip({ ...ended, alertedAt: instantAt('18:00') });
    expect(await page()).toContain('rescue service, tell them now');
  });

  test.each([
    ['+61491570156', 'tel:000', 'Australia'],
    ['+819012345678', 'tel:112', 'If you know your own emergency number'],
  ])('for the boater %s it offers %s and says "%s"', async (phone, link, caution) => {
    site.shared.boater.phone = phone;
    expect(await page()).toMatch(new RegExp(`href="${link}".*${caution}`));
  });
});

describe('privacy', () => {
  test('the address, e-mail and contacts stay off the page even if they are loaded', async () => {
    Object.assign(site.shared.boater, { address: '1 Dock St', email: 'sam@example.com' });
    site.shared.trip.texts = [{ name: 'Ana Lee', phone: '+12065550177' }];
    expect(await page()).not.toMatch(/Dock|example\.com|Ana|0177/);
  });

  test('positions still show just under a day after the end', async () => {
    site.shared = sharedTrip(ended);
    site.now = at('17:19') + DAY;
    expect(await page()).toContain('47 32.310N');
  });

  describe('a day after the end', () => {
    beforeEach(() => {
      const pin = { lat: 47.6805, lon: -122.407, label: '47 40.830N 122 24.420W' };
      site.shared = sharedTrip({ ...ended, start: pin, notes: 'The Subaru is at the ramp.' });
      site.now = at('17:20') + DAY;
    });

    test.each([POSITION, /<figure|maps\.google/, /Subaru|BXK/])(
      'the page has no %s',
      async hidden => {
        expect(await page()).not.toMatch(hidden);
      },
    );

    test.each(['/positions', '/route'])('%s is not found', async part => {
      expect((await get(part)).status).toBe(404);
    });
  });

  test.each(['', '/photo', '/positions', '/route', '/unknown'])(
    '"%s" is not cached, indexed or passed on as a referrer',
    async part => {
      expect(Object.fromEntries((await get(part)).headers)).toMatchObject({
        'cache-control': 'private, no-store',
        'x-robots-tag': 'noindex, nofollow',
        'referrer-policy': 'no-referrer',
      });
    },
  );

  test('the content security policy allows nothing by default and nothing unsafe', async () => {
    const policy = (await get()).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toContain('unsafe');
  });
});

describe('links that lead nowhere', () => {
  test.each([`/t/${'x'.repeat(32)}`, '/t/short', '/t/'])(
    '%s gets the same "Not found" as a deleted trip',
    async path => {
      const unknown = await fetch(site.origin + path);
      site.shared = undefined;
      expect(unknown.status).toBe(404);
      expect(await unknown.text()).toBe(await page());
      expect(await page()).toContain('Not found');
    },
  );

  test('a fault of ours is not passed off as "Not found", and still says what to do', async () => {
    site.databaseIsDown = true;
    const response = await get();
    expect(response.status).toBe(503);
    expect(await response.text()).toContain('ask for the coast guard');
  });
});

describe.each([1008, LIMITS.pointsPerTrip])('a route of %d points', count => {
  // Random letters compress worse than anything that people write.
  const noise = (length, seed) => {
    const letter = fc.integer({ min: 0x21, max: 0x7e });
    return String.fromCodePoint(...fc.sample(fc.noBias(letter), { numRuns: length, seed }));
  };

  test('is at most 14 KB gzipped in its first response, with the long fields full', async () => {
    const [features, engine, vehicle] = [1, 2, 3].map(seed =>
      noise(CRAFT_FIELD_LENGTHS.description, seed),
    );
    const full = {
      notes: noise(LIMITS.notesLength, 4),
      watercraft: { ...watercraft, features, engine, vehicle },
    };
    site.shared = sharedTrip(full, routeOf(count));
    const { headers } = await get();
    expect(headers.get('content-encoding')).toBe('gzip');
    expect(Number(headers.get('content-length'))).toBeLessThanOrEqual(14_000);
  });

  test('is listed whole on the positions page', async () => {
    site.shared = sharedTrip({}, routeOf(count));
    expect((await page('/positions')).match(POSITION)).toHaveLength(count);
  });
});

test("the map's route crosses the antimeridian the short way", async () => {
  const [first, second] = routeOf(2);
  const start = { label: 'Taveuni', lat: -16.8, lon: 179.99 };
  site.shared = sharedTrip({ start, destination: start }, [
    { ...first, ...start },
    { ...second, lat: -16.8, lon: -179.99 },
  ]);
  const { route } = await (await get('/route')).json();
  expect(route.map(point => point.lon)).toEqual([179.99, 180.01]);
});
