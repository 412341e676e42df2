import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { followServerClock } from '../../../dev/followServerClock';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { NEW_PHONE } from '../../../dev/standIns/simulatedPhone';
import { MINUTE, UTC } from '../../../domain/time';
import { createServices } from '../../../src/services/createServices';
import { memoryStorage } from '../../fakes/memoryStorage';
import { fakePlaceSearch } from '../../fakes/placeSearch';
import {
  advanceClock,
  authUrl,
  functionsUrl,
  pageUrl,
  projectId,
  serverNow,
  setFaults,
  siteUrl,
} from '../../support/stack';
import { newestCode } from './boater';
import { newProcess } from './process';

const ALL_GRANTED = {
  location: 'granted',
  notifications: 'granted',
  contacts: 'granted',
  bluetooth: 'granted',
};

const serverClock = followServerClock(pageUrl);
const running = new Set();
const unanswered = [];

afterEach(async () => {
  running.forEach(phone => phone.kill());
  await setFaults({ smtp: 'ok', push: 'ok' });
});

function openAuth() {
  const app = initializeApp({ apiKey: 'test', projectId }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  return auth;
}

/** The real services on a simulated phone, talking to the emulators. */
export function newPhone({ permissions = {}, clockErrorMinutes = 0, ...switches } = {}) {
  const state = createStore(() => ({
    ...NEW_PHONE,
    permissions: { ...ALL_GRANTED, ...permissions },
    ...switches,
  }));

  let process;

  const phone = {
    state,
    set: state.setState,
    storage: memoryStorage(),
    auth: openAuth(),
    audio: { loop: jest.fn(async () => {}), stop: jest.fn() },
    photoPicker: { pick: jest.fn() },
    /** The name of each function that the app has tried to call. */
    requests: [],

    get user() {
      return phone.services.session.store.getState().user;
    },

    async launch() {
      await serverClock.refresh();
      const clock = { now: () => serverClock.now() + clockErrorMinutes * MINUTE };
      const standIns = createStandIns({
        phone: state,
        serverClock: clock,
        functionsUrl,
        timeZone: 'UTC',
        zone: UTC,
      });
      const post = (name, ...rest) => {
        phone.requests.push(name);
        const request = standIns.http.post(name, ...rest);
        unanswered.push(request.catch(() => {}));
        return request;
      };
      process = newProcess();
      phone.standIns = standIns;

      phone.services = createServices({
        ...standIns,
        siteUrl,
        auth: phone.auth,
        audio: phone.audio,
        photoPicker: phone.photoPicker,
        placeSearch: fakePlaceSearch,
        http: process.tie({ post }, ['post']),
        storage: process.tie(phone.storage, ['setItem', 'removeItem', 'removeMany']),
        notifier: process.tie(standIns.notifier, ['show', 'schedule', 'cancel']),
        tracker: process.tie(standIns.tracker, ['start', 'stop']),
      });
      phone.services.start();
      running.add(phone);
      await phone.services.session.restore();
    },

    kill() {
      process.kill();
      running.delete(phone);
      // Only stops its timers: the dead process can no longer touch the phone.
      void phone.user?.close();
    },

    async restart() {
      phone.kill();
      await phone.launch();
    },

    /** Signs in and skips the set-up steps, without the screens. */
    async signIn({ email }) {
      await phone.launch();
      await phone.services.session.requestCode(email);
      await phone.services.session.signIn(email, await newestCode(email));
      await phone.user.preferences.set({ onboarded: true });
      await phone.user.queries.fetchQuery(phone.user.account.query);
      return phone;
    },
  };
  return phone;
}

/** Moves every clock, with one sweep at the end and a GPS fix for each minute. */
export async function passMinutes(minutes) {
  // A jump in the middle of a request would run out its lease, which real time never does.
  await Promise.all(unanswered.splice(0));
  await advanceClock(minutes);
  await serverClock.refresh();
  for (const phone of running) await phone.standIns.tick();
}

/** Moves to a second past `minutes` after the trip's return time. */
export async function passReturnTimeBy({ expectedReturnAt }, minutes) {
  await passMinutes((Date.parse(expectedReturnAt) + 1000 - (await serverNow())) / MINUTE + minutes);
}
