import { connectAuthEmulator } from 'firebase/auth';
import { SECOND } from '../../domain/time';
import { launch } from '../../launch';
import type { AppSettings } from '../../src/config/appSettings';
import { createAdapters } from '../../src/native/createAdapters';
import { createViews } from '../../src/native/createViews';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT, DEV_REGION } from '../addresses';
import { followServerClock } from '../followServerClock';
import { mapboxToken } from './mapboxToken';
import { onDevClock } from './onDevClock';

const CLOCK_CHECK_INTERVAL = 2 * SECOND;

const local = (port: number): string => `http://${DEV_HOST}:${port}`;

const settings: AppSettings = {
  firebaseProjectId: DEV_PROJECT,
  firebaseApiKey: 'any-key-suits-the-emulator',
  functionsUrl: `${local(DEV_PORTS.functions)}/${DEV_PROJECT}/${DEV_REGION}`,
  siteUrl: local(DEV_PORTS.hosting),
  mapboxToken: mapboxToken(),
};

const adapters = createAdapters(settings);
connectAuthEmulator(adapters.auth, local(DEV_PORTS.auth), { disableWarnings: true });

const { catchUp, ...shifted } = onDevClock(adapters, followServerClock(local(DEV_PORTS.page)));
void catchUp();
setInterval(catchUp, CLOCK_CHECK_INTERVAL);

launch({ ...adapters, ...shifted }, createViews(settings));
