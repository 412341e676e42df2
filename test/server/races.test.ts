import { createBoater } from './support/boater';
import { PHONES } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const THREE = PHONES.slice(0, 3);
let boater;
let trip;

beforeEach(async () => {
  boater = await createBoater(server, 3);
  trip = await boater.file();
  server.clock.advance(90);
});

/** Runs `action` while a sweep is in the middle of sending the alerts. */
async function whileAlertIsOnItsWay(action) {
  const { reached, release } = server.sms.hold(({ body }) => body.startsWith('OVERDUE'));
  const sweep = server.sweep();
  await reached;
  await action();
  release();
  await sweep;
}

it('sends three texts to three contacts when a sweep is repeated', async () => {
  await server.sweep();
  await server.sweep();

  expect(server.readersOf('overdue')).toEqual(THREE);
});

it('sends three texts to three contacts when two sweeps start at once', async () => {
  await Promise.all([server.sweep(), server.sweep()]);

  expect(server.readersOf('overdue')).toEqual(THREE);
});

it('sends three texts to three contacts when a sweep starts during the sends of another', async () => {
  await whileAlertIsOnItsWay(() => server.sweepAfter(0.25));

  expect(server.readersOf('overdue')).toEqual(THREE);
});

it('sends no alert when End beats a late sweep', async () => {
  await boater.end(trip);
  await server.sweep();

  expect(server.storyOf(PHONES[0])).toEqual(['plan']);
});

it('sends both the alert and its all-clear, or neither, when End races the sweep', async () => {
  await Promise.all([server.sweep(), boater.end(trip)]);
  await server.sweepAfter(1);

  expect([['plan'], ['plan', 'overdue', 'allClear']]).toContainEqual(server.storyOf(PHONES[0]));
});

it('either extends or alerts when Extend races the sweep', async () => {
  const [, extension] = await Promise.allSettled([
    server.sweep(),
    boater.extend(trip, minute(180)),
  ]);

  expect(server.readersOf('overdue')).toEqual(extension.status === 'fulfilled' ? [] : THREE);
});

it('holds the all-clear until an alert that is on its way has gone', async () => {
  await whileAlertIsOnItsWay(() => boater.end(trip));

  expect(server.storyOf(PHONES[0])).toEqual(['plan', 'overdue', 'allClear']);
});

it('sends the all-clear on the next sweep when the sender of the alert has died', async () => {
  const { reached } = server.sms.hold();
  server.sweep();
  await reached;
  server.sms.work();
  await boater.end(trip);
  await server.sweepAfter(1);

  expect(server.storyOf(PHONES[0])).toEqual(['plan', 'allClear']);
});
