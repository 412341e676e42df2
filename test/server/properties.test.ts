import fc from 'fast-check';
import { MINUTE, toInstant } from '../../domain/time';
import { createBoater } from './support/boater';
import { PHONES } from './support/samples';
import { createScene } from './support/scene';

const TWO = PHONES.slice(0, 2);

const anyStep = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(0, 1, 15, 45, 90, 200)) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.constant('gateway'), fc.constantFrom('works', 'refuses', 'refusesOne')),
  },
  { weight: 2, arbitrary: fc.tuple(fc.constant('crash'), fc.boolean()) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('extend'), fc.constantFrom(1, 30, 120)) },
  { weight: 3, arbitrary: fc.tuple(fc.constantFrom('file', 'fileAgain', 'end')) },
);

/** One boater with two contacts, and all that can happen to their trips. */
async function createVoyage(server) {
  const boater = await createBoater(server, 2);
  let plan = boater.plan();
  const voyage = { server, trip: await boater.file(plan), ends: [] };
  const noteEnd = () =>
    voyage.ends.push({ trip: voyage.trip, textsBefore: server.sms.sent.length });
  let gateway = 'works';

  const GATEWAYS = {
    works: () => server.sms.work(),
    refuses: () => server.sms.fail(),
    refusesOne: () => server.sms.fail(({ to }) => to === PHONES[0]),
  };

  voyage.steps = {
    wait: minutes => server.sweepAfter(minutes),
    gateway(state) {
      gateway = state;
      GATEWAYS[state]();
    },
    /** A sweep, 45 minutes on, that dies before or after its first text. */
    async crash(afterFirstText) {
      const { reached } = server.sms.hold(({ to }) => !afterFirstText || to !== PHONES[0]);
      await Promise.race([server.sweepAfter(45), reached]);
      await new Promise(setImmediate);
      GATEWAYS[gateway]();
    },
    async extend(minutes) {
      await boater
        .extend(voyage.trip, toInstant(server.clock.now() + minutes * MINUTE))
        .catch(error => {
          if (error.details?.reason !== 'trip_alerted') throw error;
        });
    },
    async file() {
      noteEnd();
      plan = boater.plan({ ends: [boater.endOf(voyage.trip)] });
      voyage.trip = await boater.file(plan);
    },
    fileAgain: () => boater.file(plan),
    async end() {
      noteEnd();
      voyage.trip = await boater.end(voyage.trip);
    },
  };
  return voyage;
}

function afterAnySteps(check) {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 6, maxLength: 12 }),
    async steps => {
      // With one trip at a time, a sweep that has crashed does nothing more in the background.
      const server = createScene();
      server.sms.connections = 1;
      try {
        const voyage = await createVoyage(server);
        for (const [name, argument] of steps) await voyage.steps[name](argument);
        await check(voyage);
      } finally {
        await server.stop();
      }
    },
  );
  return fc.assert(property, { seed: 20270612, numRuns: 12 });
}

it('alerts each contact of a trip left open, if the gateway works within a day', () =>
  afterAnySteps(async voyage => {
    const { server, steps } = voyage;
    if (voyage.trip.endedAt) await steps.file();
    steps.gateway('works');
    await steps.wait(150);

    const alerts = server.texts('overdue').filter(({ body }) => body.includes(voyage.trip.viewUrl));
    expect(new Set(alerts.map(({ to }) => to))).toEqual(new Set(TWO));
  }));

it('sends no overdue text after a confirmed End', () =>
  afterAnySteps(async ({ server, steps, ends }) => {
    await steps.end();
    steps.gateway('works');
    await steps.wait(150);

    const falseAlerts = ends.flatMap(({ trip, textsBefore }) =>
      server.sms.sent
        .slice(textsBefore)
        .filter(({ body }) => body.startsWith('OVERDUE') && body.includes(trip.viewUrl)),
    );
    expect(falseAlerts).toEqual([]);
  }));

it('follows every alert with an all-clear, and never the other way round', () =>
  afterAnySteps(async ({ server, steps }) => {
    await steps.end();
    steps.gateway('works');
    await steps.wait(15);

    const lastNews = TWO.map(phone => server.storyOf(phone).findLast(kind => kind !== 'plan'));
    expect(lastNews).not.toContain('overdue');
  }));
