// The browser entry: the real app, with stand-ins for all that only a phone has.
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createPhoneZone } from '../../src/native/zone';
import { createServices } from '../../src/services/createServices';
import { createPlaceSearch } from '../../src/services/placeSearch';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT, DEV_REGION } from '../addresses';
import { followServerClock } from '../followServerClock';
import { createStandIns } from '../standIns/createStandIns';
import { standInMaps } from '../standIns/maps';
import { SystemOverlay } from '../standIns/SystemOverlay';
import { browserAudio, browserStorage, filePhotoPicker } from './browserAdapters';
import { BrowserTimePicker } from './BrowserTimePicker';
import { phone } from './sharedPhone';

const TICK_EVERY = 300;

const auth = initializeAuth(initializeApp({ apiKey: 'dev', projectId: DEV_PROJECT }), {
  persistence: browserLocalPersistence,
});
connectAuthEmulator(auth, `http://${DEV_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });

const serverClock = followServerClock(location.origin);
await serverClock.refresh();

const standIns = createStandIns({
  phone,
  serverClock,
  functionsUrl: `http://${DEV_HOST}:${DEV_PORTS.functions}/${DEV_PROJECT}/${DEV_REGION}`,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  zone: createPhoneZone(),
});

const services = createServices({
  ...standIns,
  auth,
  audio: browserAudio(),
  photoPicker: filePhotoPicker,
  placeSearch: createPlaceSearch(),
  siteUrl: `http://${DEV_HOST}:${DEV_PORTS.hosting}`,
  storage: browserStorage,
});
services.start();
setInterval(() => serverClock.refresh().then(standIns.tick), TICK_EVERY);

createRoot(document.getElementById('app')!).render(
  <>
    <App services={services} views={{ ...standInMaps(phone), DateTimePicker: BrowserTimePicker }} />
    <SystemOverlay phone={phone} standIns={standIns} />
  </>,
);
