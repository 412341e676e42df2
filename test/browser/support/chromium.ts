import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// No other host resolves, so a request that a test does not answer cannot leave the machine.
const OFFLINE = ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'];
const SOFTWARE_WEBGL = ['--use-angle=swiftshader'];

function findChromium() {
  const { CHROMIUM_PATH, PATH } = process.env;
  const onPath = PATH.split(delimiter).flatMap(folder => NAMES.map(name => join(folder, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(path => existsSync(path));
  if (found) return found;
  throw new Error('The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to it.');
}

export const startChromium = (flags = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...OFFLINE, ...flags] });

/** Gives a function that opens a phone-sized page, which is closed after the test. */
export function launchChromium(flags = SOFTWARE_WEBGL) {
  let browser;
  beforeAll(async () => {
    browser = await startChromium(flags);
  });
  afterEach(() => Promise.all((browser?.contexts() ?? []).map(context => context.close())));
  afterAll(() => browser?.close());
  return (options = {}) => browser.newPage({ viewport: { width: 320, height: 640 }, ...options });
}
