import { Refusal } from '../../../../domain/refusal';
import {
  answer,
  at,
  ENDED,
  EXTENDED,
  filed,
  NEXT_PLAN,
  PLAN,
  stillOut,
  unfiled,
} from '../../../../domain/trip/__tests__/localTrips';
import { memoryStorage } from '../../../../test/fakes/memoryStorage';
import { createPointLog } from '../../../stores/pointLog';
import { openTripStore } from '../../../stores/tripStore';
import { NoAnswer } from '../../apiClient';
import { createTripRequests } from '../tripRequests';
import { createTripSync } from '../tripSync';

/** Runs one sync over `stored`, against a server on which the functions in `failing` throw. */
async function syncOnce(stored, failing = {}) {
  const storage = memoryStorage();
  const trips = await openTripStore(storage);
  const points = createPointLog(storage);
  await trips.update(() => stored);
  for (let id = 0; id < stored[0].pointsRecorded; id++) await points.write(PLAN.id, id, { id });

  const sent = [];
  async function call(name, data) {
    sent.push({ name, ...data });
    if (failing[name]) throw failing[name];
    return answer({
      ...data,
      id: data.id ?? data.tripId,
      status: data.endedAt ? 'ended' : 'active',
    });
  }
  const parts = {
    call,
    clock: { now: () => at('13:10') },
    points,
    trips,
    reminders: { refresh: async () => {} },
  };
  await createTripSync({ ...parts, requests: createTripRequests(parts) }).run();
  return { sent, names: sent.map(({ name }) => name), left: trips.getState() };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('a backlog goes oldest first: a small request, then 500 points at a time', async () => {
  const { sent } = await syncOnce([filed({ pointsRecorded: 1008 })]);
  expect(sent.map(({ points }) => [points[0].id, points.length])).toEqual([
    [0, 10],
    [10, 500],
    [510, 498],
  ]);
});

test('the first request of a backlog already carries the newest position', async () => {
  const { sent } = await syncOnce([filed({ pointsRecorded: 1008, newestPoint: { id: 1007 } })]);
  expect(sent[0].latest).toEqual({ id: 1007 });
});

test('the open plan goes first with each unconfirmed End, and points go last', async () => {
  const { sent } = await syncOnce([
    filed({ ...ENDED, pointsRecorded: 1 }),
    unfiled({ plan: NEXT_PLAN }),
  ]);
  expect(sent).toMatchObject([
    { name: 'fileTrip', ends: [ENDED.end] },
    { name: 'endTrip' },
    { name: 'uploadPoints' },
  ]);
});

test('a server fault on a new plan does not hold up an earlier End', async () => {
  const { names } = await syncOnce([filed(ENDED), unfiled({ plan: NEXT_PLAN })], {
    fileTrip: new Error('500'),
  });
  expect(names).toEqual(['fileTrip', 'endTrip']);
});

test('the End behind “I’m OK, still out” does not go without its new plan', async () => {
  const { names } = await syncOnce(stillOut(), { fileTrip: new Error('500') });
  expect(names).toEqual(['fileTrip']);
});

test('a refused “I’m OK, still out” does not end the trip that it was to replace', async () => {
  const { names } = await syncOnce(stillOut(), { fileTrip: new Refusal('plans_per_day') });
  expect(names).toEqual(['fileTrip']);
});

test('an extension is not sent ahead of its plan', async () => {
  const { names } = await syncOnce([unfiled(EXTENDED)], { fileTrip: new Error('500') });
  expect(names).toEqual(['fileTrip']);
});

test('with no signal, a run stops at its first request', async () => {
  const { names } = await syncOnce([filed({ ...ENDED, pointsRecorded: 1 })], {
    endTrip: new NoAnswer(),
  });
  expect(names).toEqual(['endTrip']);
});

test('a finished trip that the server refuses for good leaves the queue', async () => {
  const { left } = await syncOnce([unfiled(ENDED)], {
    fileTrip: new Refusal('watercraft_missing'),
  });
  expect(left).toEqual([]);
});

test('a lost sign-in is not taken for a refusal', async () => {
  const { left } = await syncOnce([unfiled(ENDED)], { fileTrip: new Refusal('signed_out') });
  expect(left).toEqual([unfiled(ENDED)]);
});

test('the End of a trip that the server has is never given up', async () => {
  const { left } = await syncOnce([filed(ENDED)], { endTrip: new Refusal('invalid_input') });
  expect(left).toEqual([filed(ENDED)]);
});
