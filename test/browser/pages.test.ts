import { LIMITS } from '../../domain/limits';
import { at, instantAt, TOKEN } from '../../domain/texts/__tests__/sampleTrip';
import { DAY } from '../../domain/time';
import { sharedTrip, watercraft } from '../../functions/src/tripView/__tests__/sharedTrip';
import { serveTripView } from '../../functions/src/tripView/__tests__/site';
import { axeViolations } from './support/axe';
import { launchChromium } from './support/chromium';

const newPage = launchChromium();
const site = serveTripView();

const ended = sharedTrip({ status: 'ended', endedAt: instantAt('17:20') });
const longest = sharedTrip({ notes: 'W'.repeat(LIMITS.notesLength) });
longest.boater.fullName = 'W'.repeat(LIMITS.nameLength);

async function open({ path = `/t/${TOKEN}`, ...state } = {}, options = {}) {
  Object.assign(site, state);
  const page = await newPage(options);
  await page.goto(site.origin + path);
  return page;
}

describe.each([
  ['a trip under way', { now: at('17:15') }],
  ['a late trip', { now: at('17:45') }],
  ['an overdue trip', {}],
  ['an overdue trip with no position', { shared: sharedTrip({}, []) }],
  ['a trip with the longest words', { shared: longest }],
  ['an ended trip', { shared: ended }],
  ['a trip that ended yesterday', { shared: ended, now: at('18:00') + DAY }],
  ['the list of positions', { path: `/t/${TOKEN}/positions` }],
  ['"Not found"', { shared: undefined }],
  ['the privacy page', { path: '/privacy' }],
])('%s', (_, state) => {
  test.each(['light', 'dark'])('has no accessibility violations in %s', async colorScheme => {
    expect(await axeViolations(await open(state, { colorScheme }))).toEqual([]);
  });

  test('fits a screen 320 px wide', async () => {
    const page = await open(state);
    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
  });
});

describe('an overdue trip with JavaScript off', () => {
  let page;
  beforeEach(async () => {
    page = await open({}, { javaScriptEnabled: false });
  });

  test("has the boater's number on the first screen, large enough for a thumb", async () => {
    const { y, height } = await page.locator('[href="tel:+12065550142"]').boundingBox();
    expect(y + height).toBeLessThan(page.viewportSize().height);
    expect(height).toBeGreaterThanOrEqual(48);
  });

  test('gives the steps in order', async () => {
    expect(await page.getByRole('heading', { level: 3 }).allInnerTexts()).toEqual([
      'Call them',
      'No answer? Call for help',
      'Read out the report below',
      'Keep your phone free',
    ]);
  });

  test('shows the photo of the craft', async () => {
    const photo = page.getByRole('img', { name: 'yellow kayak' });
    expect(await photo.evaluate(image => image.naturalWidth)).toBe(640);
  });

  test('leads to every point as text', async () => {
    await page.getByRole('link', { name: 'All 24 positions' }).click();
    await page.waitForURL('**/positions');
    expect(await page.getByRole('listitem').count()).toBe(24);
  });

  test('says that it has to be reloaded', async () => {
    expect(await page.innerText('#freshness')).toContain('Reload the page');
  });
});

test('a phone in dark mode prints dark on white', async () => {
  const page = await open({}, { colorScheme: 'dark' });
  await page.emulateMedia({ media: 'print' });
  expect(await page.evaluate('getComputedStyle(document.body).color')).toBe('rgb(15, 34, 51)');
});

test('a name that looks like markup is shown exactly as typed', async () => {
  const name = '<b>Knot & "Co"</b>';
  const page = await open({ shared: sharedTrip({ watercraft: { ...watercraft, name } }) });
  expect(await page.innerText('#report')).toContain(name);
});
