// npm test: Jest, against a stack of its own on free ports.

import { freePort } from '../dev/stack/ports';
import { runScript, startChild } from '../dev/stack/processes';
import { startStack } from '../dev/stack/stack';

// Trip View offers its map only when there is a token. The browser tests answer the map's requests.
const MAPBOX_TOKEN = 'pk.test';

runScript(async onStop => {
  const ports = {
    page: await freePort(),
    hosting: await freePort(),
    functions: await freePort(),
    auth: await freePort(),
    firestore: await freePort(),
    smtp: await freePort(),
  };
  const { addresses, emulators, page } = await startStack(ports, onStop, MAPBOX_TOKEN);
  await page.listen();

  const jest = startChild('jest', process.argv.slice(2), {
    stdio: 'inherit',
    env: { ...process.env, ...emulators.environment, STACK_ADDRESSES: JSON.stringify(addresses) },
  });
  onStop(jest.stop);
  return jest.exited;
});
