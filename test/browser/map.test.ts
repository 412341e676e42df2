import { instantAt, lastPoint, TOKEN } from '../../domain/texts/__tests__/sampleTrip';
import { sharedTrip } from '../../functions/src/tripView/__tests__/sharedTrip';
import { serveTripView } from '../../functions/src/tripView/__tests__/site';
import { launchChromium } from './support/chromium';
import { answerMapbox, MAPBOX_TOKEN } from './support/mapbox';

const site = serveTripView();
let page;

const refresh = () => page.evaluate('dispatchEvent(new Event("online"))');
const mapIsDrawn = () => page.locator('#map').waitFor();
const whatShows = async () => ({
  map: await page.isVisible('#map'),
  sketch: await page.isVisible('.sketch'),
});

async function openUntilMapFails() {
  const gaveUp = page.waitForEvent('console', message => message.text().startsWith('No map'));
  await page.goto(site.link);
  await gaveUp;
}

async function boatMoves() {
  site.shared = sharedTrip({
    lastPoint: { ...lastPoint, lat: 47.9, recordedAt: instantAt('17:55') },
  });
  await refresh();
}

beforeEach(() => {
  site.mapboxToken = MAPBOX_TOKEN;
});

describe('with WebGL', () => {
  const newPage = launchChromium();
  beforeEach(async () => {
    page = await newPage();
  });

  describe('when Mapbox answers', () => {
    let requests, errors;
    beforeEach(async () => {
      errors = [];
      page.on('console', message => message.type() === 'error' && errors.push(message.text()));
      requests = await answerMapbox(page);
      await page.goto(site.link);
      await mapIsDrawn();
    });

    test('check 9: the map marks the start, the destination and the last position', async () => {
      for (const name of ['Start', 'Destination', 'Last position']) {
        expect(await page.locator('#map').getByRole('img', { name }).isVisible()).toBe(true);
      }
    });

    test('the content security policy refuses nothing that the map needs', () => {
      expect(errors).toEqual([]);
    });

    test("Mapbox is told the site's origin, so that its token can be restricted to it", async () => {
      const tile = requests.find(request => request.url().includes('.vector.pbf'));
      expect(await tile.headerValue('referer')).toBe(`${site.origin}/`);
    });

    test('the map outlives a change of status', async () => {
      site.shared = sharedTrip({ status: 'ended', endedAt: instantAt('18:00') });
      await refresh();
      await page.getByText('Trip ended').waitFor();
      expect(await page.isVisible('#map canvas')).toBe(true);
    });

    test("Mapbox is never told the trip's link", async () => {
      const sent = await Promise.all(
        requests.map(async request => [
          request.url(),
          await request.allHeaders(),
          request.postData(),
        ]),
      );
      expect(JSON.stringify(sent)).toContain('.vector.pbf');
      expect(JSON.stringify(sent)).not.toContain(TOKEN);
    });

    test('a refresh moves the last position on the map', async () => {
      const marker = name => page.locator('#map').getByRole('img', { name });
      const oldMarker = await marker('Last position').elementHandle();
      await boatMoves();
      await oldMarker.waitForElementState('hidden');
      const [last, start] = [
        await marker('Last position').boundingBox(),
        await marker('Start').boundingBox(),
      ];
      expect(last.y).toBeLessThan(start.y);
    });

    test('a map that cannot get the newer route gives way to the sketch', async () => {
      await page.route('**/route?*', route => route.abort());
      await boatMoves();
      await page.locator('#map').waitFor({ state: 'hidden' });
      expect(await whatShows()).toEqual({ map: false, sketch: true });
    });
  });

  test.each([
    ['style', '/styles/'],
    ['tiles', '.vector.pbf'],
  ])("check 9: without the map's %s, the sketch shows the route", async (_, failing) => {
    await answerMapbox(page, { failing });
    await openUntilMapFails();
    expect(await whatShows()).toEqual({ map: false, sketch: true });
  });

  test('a round trip with no position yet has a map of its start', async () => {
    site.shared = sharedTrip({ destination: site.shared.trip.start }, []);
    await answerMapbox(page);
    await page.goto(site.link);
    await mapIsDrawn();
    expect(await page.locator('#map').getByRole('img').getAttribute('aria-label')).toBe('Start');
  });

  test('without a token, nothing of Mapbox is loaded', async () => {
    site.mapboxToken = undefined;
    const urls = [];
    page.on('request', request => urls.push(request.url()));
    await page.goto(site.link, { waitUntil: 'networkidle' });
    expect(urls.filter(url => url.includes('map'))).toEqual([]);
  });
});

describe('without WebGL', () => {
  const newPage = launchChromium(['--disable-3d-apis']);

  test('check 9: the sketch shows the route', async () => {
    page = await newPage();
    await answerMapbox(page);
    await openUntilMapFails();
    expect(await whatShows()).toEqual({ map: false, sketch: true });
  });
});
