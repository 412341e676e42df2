import fc from 'fast-check';
import { SIGNALS } from '../../dev/standIns/simulatedPhone';
import { HOUR, toInstant } from '../../domain/time';
import { isUnderway, mayAlert } from '../../domain/trip/localTrip';
import { protectionOf } from '../../domain/trip/protection';
import { passMinutes } from './support/testPhone';
import { choicesFor, findSignal, signedIn } from './support/trips';

const move = fc.record({
  signal: fc.constantFrom(...SIGNALS),
  action: fc.constantFrom('extend', 'end', 'sail', 'sail'),
  // The app is killed this many milliseconds later, in whatever it was doing by then.
  killAfter: fc.option(fc.nat(40), { freq: 2 }),
});
const DAYS = fc.sample(fc.array(move, { minLength: 12, maxLength: 16 }), {
  seed: 20270108,
  numRuns: 5,
});

/** Does the next thing a boater would, and notes in `asked` what the server should end up with. */
async function act(action, { boater, phone }, asked) {
  const { actions, store } = phone.user.trips;
  const plan = store.getState().find(isUnderway)?.plan;
  if (!plan) {
    const tripId = await actions.file(choicesFor({ boater, phone }, 600));
    asked.set(tripId, {
      status: 'active',
      expectedReturnAt: store.find(tripId).plan.expectedReturnAt,
    });
  } else if (action === 'extend') {
    const later = Date.parse(plan.expectedReturnAt) + HOUR;
    await actions.extend(plan.id, later);
    asked.get(plan.id).expectedReturnAt = toInstant(later);
  } else if (action === 'end') {
    await actions.end(plan.id, { cancelled: false });
    asked.get(plan.id).status = 'ended';
  } else {
    await passMinutes(12);
  }
}

async function liveThrough(moves) {
  const { boater, phone } = await signedIn({ contacts: 1 });
  const day = { boater, asked: new Map(), recorded: new Set(), claims: [] };
  const watchPoints = () =>
    phone.user.trips.store.subscribe(trips =>
      trips.forEach(({ newestPoint }) => newestPoint && day.recorded.add(newestPoint.id)),
    );

  watchPoints();
  for (const { signal, action, killAfter } of moves) {
    phone.set({ signal });
    await act(action, { boater, phone }, day.asked);
    if (killAfter !== null) {
      await new Promise(resolve => setTimeout(resolve, killAfter));
      await phone.restart();
      watchPoints();
    }
    const claimed = phone.user.trips.store
      .getState()
      .find(
        trip => mayAlert(trip) && protectionOf(trip, phone.services.clock.now()) === 'protected',
      );
    if (claimed)
      day.claims.push({ plan: claimed.plan, onServer: (await boater.account()).openTrip });
  }
  await findSignal(phone);

  const { trips } = await boater.call('listTrips');
  return { ...day, details: await Promise.all(trips.map(trip => boater.trip(trip.id))) };
}

describe.each(DAYS.map((moves, index) => [index + 1, moves]))(
  'seeded day %i of lost requests, lost answers and restarts',
  (_, moves) => {
    let day;
    beforeAll(async () => {
      day = await liveThrough(moves);
    });

    test('the server ends up with every plan, extension and end, and no other trip', () => {
      const onServer = day.details.map(({ trip: { id, status, expectedReturnAt } }) => [
        id,
        { status, expectedReturnAt },
      ]);
      expect(new Map(onServer)).toEqual(day.asked);
    });

    test('the server has each point once', () => {
      const onServer = day.details.flatMap(({ points }) => points.map(point => point.id));
      expect(onServer.sort()).toEqual([...day.recorded].sort());
    });

    test('no plan is texted twice', async () => {
      const links = (await day.boater.texts('Float plan')).map(
        ({ body }) => body.match(/\/t\/\w+/)[0],
      );
      expect(links).toEqual([...new Set(links)]);
    });

    test('“Protected” shows only for a plan that the server has, with that return time', () => {
      const withTime = trip => [trip?.id, trip?.expectedReturnAt];
      expect(day.claims.map(({ onServer }) => withTime(onServer))).toEqual(
        day.claims.map(({ plan }) => withTime(plan)),
      );
    });
  },
);
