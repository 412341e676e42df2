// npm run dev

import { DEMO_EMAIL, DEV_HOST, DEV_PORTS } from '../addresses';
import { signIn } from './client';
import { fillDemoAccount } from './demoAccount';
import { requireFreePorts } from './ports';
import { runScript, startChild } from './processes';
import { startStack } from './stack';

runScript(async onStop => {
  await requireFreePorts(DEV_PORTS);
  console.log('Starting the emulators. This takes about half a minute.');
  const { addresses, emulators, functionsBuild, state, page } = await startStack(
    DEV_PORTS,
    onStop,
    process.env.MAPBOX_TOKEN,
  );
  await fillDemoAccount(await signIn(addresses, DEMO_EMAIL, state.messages));
  await functionsBuild.watch();

  const metroArguments = [
    'start',
    '--host',
    DEV_HOST,
    '--port',
    `${DEV_PORTS.metro}`,
    '--no-interactive',
  ];
  const metro = startChild('react-native', metroArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onStop(metro.stop);

  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    clearScreen: false,
    server: { middlewareMode: true, hmr: { server: page.server } },
  });
  page.app.use(vite.middlewares);
  await page.listen();

  console.log(`
Due Ashore is running at ${addresses.pageUrl}

  Sign in as ${DEMO_EMAIL}. The code arrives in the inbox on that page.
  The functions log to ${emulators.logFile}
  Ctrl-C stops everything.
`);
  await emulators.exited;
  throw new Error('The emulators have stopped.');
});
