import { at, instantAt } from '../../domain/texts/__tests__/sampleTrip';
import { MINUTE } from '../../domain/time';
import { sharedTrip } from '../../functions/src/tripView/__tests__/sharedTrip';
import { serveTripView } from '../../functions/src/tripView/__tests__/site';
import { launchChromium } from './support/chromium';

jest.mock('firebase-functions/logger');

const newPage = launchChromium();
const site = serveTripView();
let page;

const aMinutePasses = () => page.clock.runFor(MINUTE);
const readersPlace = () => page.evaluate('[scrollY, document.activeElement.textContent]');
const warning = () => page.getByRole('alert');

beforeEach(async () => {
  page = await newPage();
  await page.clock.install();
  await page.goto(site.link);
  await page.getByRole('link', { name: 'E-mail this report' }).focus();
});

test("a refresh brings the report up to date and keeps the reader's place", async () => {
  const place = await readersPlace();
  site.now = at('18:01');
  await aMinutePasses();
  await page.getByText('31 min late').waitFor();
  expect(await readersPlace()).toEqual(place);
});

test('the end of the trip is brought into view', async () => {
  site.shared = sharedTrip({ status: 'ended', endedAt: instantAt('18:00') });
  await aMinutePasses();
  await page.getByText('Trip ended').waitFor();
  expect(await readersPlace()).toEqual([0, 'Sam Rivera has checked in safe']);
});

test('a trip that was ended and deleted stops showing as overdue', async () => {
  site.shared = undefined;
  await aMinutePasses();
  await page.locator('#report').waitFor({ state: 'detached' });
  expect(await page.innerText('h1')).toBe('Not found');
});

test.each([
  ['no connection', () => page.context().setOffline(true)],
  ['a fault on the server', () => (site.databaseIsDown = true)],
  [
    'a Wi-Fi sign-in page',
    () => page.route(site.link, route => route.fulfill({ body: '<h1>Log in</h1>' })),
  ],
])("after %s the report and the reader's place stay, with a warning", async (_, breakIt) => {
  const before = [await page.innerText('#report'), await readersPlace()];
  await breakIt();
  await aMinutePasses();
  expect(await warning().innerText()).toBe('Not updated since 6:00 PM PDT. Still trying.');
  expect([await page.innerText('#report'), await readersPlace()]).toEqual(before);
});

test('a refresh that hangs for a minute counts as failed', async () => {
  await page.route(site.link, () => {});
  await aMinutePasses();
  await aMinutePasses();
  expect(await warning().innerText()).toContain('Not updated');
});

test('the page catches up as soon as the connection is back', async () => {
  await page.context().setOffline(true);
  await aMinutePasses();
  await warning().waitFor();
  site.now = at('18:10');
  await page.context().setOffline(false);
  await page.getByText('40 min late').waitFor();
  expect(await warning().isVisible()).toBe(false);
});
