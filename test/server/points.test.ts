import { createBoater } from './support/boater';
import { aPoint } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();
let boater;
let trip;

beforeEach(async () => {
  boater = await createBoater(server);
  trip = await boater.file();
  server.clock.advance(40);
});

const route = async () => (await boater.detail(trip)).points;
const manyPoints = count => Array.from({ length: count }, (_, at) => aPoint(minute(at / 20)));

it('stores a point once, however often it is sent', async () => {
  const points = [aPoint(minute(10), { batteryPct: 80 }), aPoint(minute(20))];
  await boater.upload(trip, [points[0], points[0]], points[1]);
  await boater.upload(trip, points);

  expect(await route()).toEqual(points);
});

it('keeps the points of two uploads that arrive at once', async () => {
  const points = [aPoint(minute(10)), aPoint(minute(20))];
  await Promise.all(points.map(point => boater.upload(trip, [point])));

  expect(await route()).toEqual(points);
});

it('orders the route and the last position by when points were recorded', async () => {
  for (const minutes of [30, 10, 20]) await boater.upload(trip, [aPoint(minute(minutes))]);

  const detail = await boater.detail(trip);
  expect(detail.points.map(point => point.recordedAt)).toEqual([10, 20, 30].map(minute));
  expect(detail.trip.lastPointAt).toBe(minute(30));
});

it('has the newest position after one request from a long backlog', async () => {
  const latest = aPoint(minute(40));

  expect((await boater.upload(trip, manyPoints(500), latest)).lastPoint).toEqual(latest);
});

it('does not let a point dated five years ahead hide the real last position', async () => {
  await boater.upload(trip, [aPoint('2032-06-12T16:00:00.000Z')]);

  expect((await boater.upload(trip, [aPoint(minute(40))])).lastPointAt).toBe(minute(40));
});

it('skips a bad point alone', async () => {
  const good = aPoint(minute(10));
  await boater.upload(trip, [null, 'here', aPoint('noon'), good], { lat: 'north' });

  expect(await route()).toEqual([good]);
});

it('takes the backlog of a trip that has ended', async () => {
  await boater.end(trip);
  await boater.upload(trip, manyPoints(3));

  expect(await route()).toHaveLength(3);
});

it('refuses more than 500 points a call', async () => {
  await expect(boater.upload(trip, manyPoints(501))).rejects.toThrow('Maximum 500 points a call.');
});

it('stops the route at 10,000 points, while the last position still moves', async () => {
  for (let calls = 0; calls < 21; calls++) await boater.upload(trip, manyPoints(490));

  expect((await boater.upload(trip, [aPoint(minute(40))])).lastPointAt).toBe(minute(40));
  expect(await route()).toHaveLength(10_000);
});

it("answers an empty upload with the trip's state, and takes no lock", async () => {
  await server.sweepAfter(50);
  const transactions = jest.spyOn(server.db, 'runTransaction');

  expect(await boater.upload(trip, [])).toMatchObject({
    status: 'overdue_alerted',
    texts: [{ kind: 'overdue_sms', state: 'sent', sentAt: minute(90) }],
  });
  expect(transactions).not.toHaveBeenCalled();
});
