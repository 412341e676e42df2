// A whole account, with a trip that is due at minute 60. Never edit it: every later release has to work with it as it is.
import format1 from './storedFormat1.json';
import { PHONES } from './support/samples';
import { serverForEachTest } from './support/scene';

const server = serverForEachTest();
const call = (name, data) => server.call(name, data, 'maya');

describe('an account stored in format 1', () => {
  beforeEach(() =>
    Promise.all(Object.entries(format1).map(([path, data]) => server.db.doc(path).set(data))),
  );

  it('opens with its profile, craft, contact and trip', async () => {
    expect(await call('getAccount')).toMatchObject({
      profile: { fullName: 'Maya Lindqvist' },
      watercraft: [{ name: 'Otter' }],
      contacts: [{ phone: PHONES[0] }],
      openTrip: { status: 'active' },
    });
  });

  it('keeps its route and alert log', async () => {
    const { openTrip } = await call('getAccount');

    expect(await call('getTrip', { tripId: openTrip.id })).toMatchObject({
      points: [openTrip.lastPoint],
      alerts: [{ kind: 'plan_sent', result: 'ok' }],
    });
  });

  it('still alerts', async () => {
    await server.sweepAfter(90);

    expect(server.readersOf('overdue')).toEqual([PHONES[0]]);
  });
});
