import { createStore } from 'zustand/vanilla';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import { NEW_PHONE } from '../../../dev/standIns/simulatedPhone';
import { UTC } from '../../../domain/time';
import { protectionOf } from '../../../domain/trip/protection';
import { memoryStorage } from '../../../test/fakes/memoryStorage';
import { QUERY_KEYS } from '../queryCache';
import { createSession } from '../session';
// A phone's whole storage, mid-trip. Never edit it: every later release has to open it as it is.
import format1 from './storedFormat1.json';

const NOW = Date.parse('2027-01-08T04:40:22.825Z');

describe('a phone with format 1 in storage', () => {
  let user;

  beforeAll(async () => {
    const stored = new Map(
      Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    const session = createSession({
      ...createStandIns({
        phone: createStore(() => NEW_PHONE),
        serverClock: { now: () => NOW },
        zone: UTC,
      }),
      storage: memoryStorage(stored),
      // Firebase never answers, which a cold start must not wait for.
      auth: { authStateReady: () => new Promise(() => {}) },
    });
    await session.restore();
    user = session.store.getState().user;
  });
  afterAll(() => user.close());

  test('still has its trip, with the extension that it has yet to send', () => {
    const [trip] = user.trips.store.getState();
    expect(protectionOf(trip, NOW)).toBe('extensionUnconfirmed');
  });

  test('still has its points', async () => {
    const [{ plan, pointsRecorded }] = user.trips.store.getState();
    expect(await user.trips.points.read(plan.id, 0, pointsRecorded)).toHaveLength(4);
  });

  test('still has its paired light', () => {
    expect(user.preferences.getState().signalDevice).toMatchObject({
      label: 'Simulated light',
      lastBatteryPct: 87,
    });
  });

  test('still has the account, to file a plan with no signal', () => {
    expect(user.queries.getQueryData(QUERY_KEYS.account)).toMatchObject({
      profile: { fullName: 'Maya Lindqvist' },
      watercraft: [{ type: 'powerboat' }],
      contacts: [{ name: 'Jonah' }],
    });
  });
});
