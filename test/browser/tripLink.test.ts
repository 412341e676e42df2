import { randomUUID } from 'node:crypto';
import { fillDemoAccount } from '../../dev/stack/demoAccount';
import { facts, lastPoint } from '../../domain/texts/__tests__/sampleTrip';
import { formatDayAndTime, HOUR, MINUTE, toInstant } from '../../domain/time';
import { sentMessages, serverNow, signUp } from '../support/stack';
import { axeViolations } from './support/axe';
import { launchChromium } from './support/chromium';
import { answerMapbox } from './support/mapbox';

const newPage = launchChromium();
const tripId = randomUUID();
let call, now, link;

beforeAll(async () => {
  ({ call } = await signUp());
  await fillDemoAccount(call);
  const { watercraft } = await call('getAccount');
  now = await serverNow();
  const { shareToken } = await call('fileTrip', {
    ...facts.plan,
    id: tripId,
    watercraftId: watercraft[0].id,
    submittedAt: toInstant(now - 20 * MINUTE),
    expectedReturnAt: toInstant(now + HOUR),
    timeZone: 'America/Los_Angeles',
  });
  const points = [facts.plan.start, { lat: 47.6, lon: -122.45 }, lastPoint].map(
    ({ lat, lon }, index) => ({
      id: randomUUID(),
      lat,
      lon,
      accuracyM: 8,
      recordedAt: toInstant(now - (2 - index) * 10 * MINUTE),
    }),
  );
  await call('uploadPoints', { tripId, points });
  const text = (await sentMessages()).find(({ body }) => body.includes(shareToken));
  link = text.body.split('\n')[1];
});

afterAll(() => call('endTrip', { tripId, endedAt: toInstant(now) }));

async function openLink(options) {
  const page = await newPage(options);
  await answerMapbox(page);
  await page.goto(link);
  return page;
}

describe.each([
  ['on', true],
  ['off', false],
])('with no account and JavaScript %s', (_, javaScriptEnabled) => {
  test('check 9: the link in the text shows the route', async () => {
    const page = await openLink({ javaScriptEnabled });
    const line = page.getByRole('img', { name: 'Sketch of the route' }).locator('polyline');
    expect(await line.isVisible()).toBe(true);
    expect(await page.locator('#positions li p:first-child').allInnerTexts()).toEqual([
      '47 32.310N 122 29.580W',
      '47 36.000N 122 27.000W',
      '47 40.830N 122 24.420W',
    ]);
  });

  test('check 9: the link in the text shows the last point with its time', async () => {
    const page = await openLink({ javaScriptEnabled });
    const shown = await page.innerText('#whereabouts');
    expect(shown).toContain('Last position\n47 32.310N 122 29.580W');
    expect(shown).toContain(formatDayAndTime(now, facts.zone));
  });
});

test('check 9: the page and its map have no accessibility violations', async () => {
  const page = await openLink();
  await page.locator('#map').waitFor();
  expect(await axeViolations(page)).toEqual([]);
});

test('the page leads to the privacy page', async () => {
  const page = await openLink();
  await page.getByRole('link', { name: 'Privacy' }).click();
  expect(await page.innerText('#stop')).toContain('How to stop the texts');
});
