import { SECOND } from '../../../../domain/time';
import { at, filed, PLAN } from '../../../../domain/trip/__tests__/localTrips';
import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { createConditionStore } from '../../../stores/conditionStore';
import { createPointLog } from '../../../stores/pointLog';
import { openTripStore } from '../../../stores/tripStore';
import { createRecorder } from '../recorder';

async function adrift(trip = filed()) {
  const storage = memoryStorage();
  const trips = await openTripStore(storage);
  await trips.update(() => [trip]);
  const points = createPointLog(storage);
  const conditions = createConditionStore();
  const clock = { now: jest.fn() };
  const device = { newId: () => 'id', batteryPct: async () => 64 };
  const recorder = createRecorder({ clock, conditions, device, points, trips });
  const stored = () => points.read(PLAN.id, 0, trips.find(PLAN.id).pointsRecorded);

  return {
    conditions,
    stored,
    times: async () => (await stored()).map(point => point.recordedAt.slice(11, 19)),
    offer(now, fix = {}) {
      clock.now.mockReturnValue(now);
      return recorder.offer({ lat: 47.6, lon: -122.4, accuracyM: 8, takenAt: now, ...fix });
    },
  };
}

test.each([
  [1, ['12:00:00', '12:09:30', '12:19:30', '12:29:30']],
  [57, ['12:00:00', '12:09:30', '12:19:57', '12:30:24']],
])(
  'a boat that does not move, with a fix every %i s, gets a point every ten minutes',
  async (seconds, times) => {
    const boat = await adrift();
    for (let now = at('12:00'); now < at('12:31'); now += seconds * SECOND) await boat.offer(now);
    expect(await boat.times()).toEqual(times);
  },
);

test('each point has the battery level', async () => {
  const boat = await adrift();
  await boat.offer(at('12:00'));
  expect(await boat.stored()).toMatchObject([{ batteryPct: 64 }]);
});

test('the 12:00 fix offered again at 12:10 is no new point, and counts as no fix', async () => {
  const boat = await adrift();
  await boat.offer(at('12:00'));

  await boat.offer(at('12:10'), { takenAt: at('12:00') });

  expect(await boat.times()).toEqual(['12:00:00']);
  expect(boat.conditions.getState().lastFixFailed).toBe(true);
});

test.each([
  ['dated years ahead', { takenAt: Date.parse('2032-06-12') }],
  ['at (0, 0)', { lat: 0, lon: 0 }],
])('a fix %s is skipped, and the next is kept', async (_, fault) => {
  const boat = await adrift();
  await boat.offer(at('12:00'), fault);
  await boat.offer(at('12:01'));
  expect(await boat.times()).toEqual(['12:01:00']);
});

test('two fixes at once make one point', async () => {
  const boat = await adrift();
  await Promise.all([boat.offer(at('12:00:00')), boat.offer(at('12:00:01'))]);
  expect(await boat.times()).toEqual(['12:00:00']);
});

test('a phone that may be at home adds nothing to the route', async () => {
  const boat = await adrift(filed({ tracked: false }));
  await boat.offer(at('12:00'));
  expect(await boat.stored()).toEqual([]);
});
