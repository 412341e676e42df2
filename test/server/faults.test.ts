import { createBoater } from './support/boater';
import { aPoint, PHONES } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const THREE = PHONES.slice(0, 3);
let boater;

beforeEach(async () => {
  boater = await createBoater(server, 3);
});

async function attemptTimes(trip, kind) {
  const { alerts } = await boater.detail(trip);
  return alerts
    .filter(row => row.kind === kind && row.recipient === PHONES[0])
    .map(row => row.sentAt);
}

/** More trips than the sweep takes at once, each with one contact. */
async function fileOthers(plan = {}, contact = {}) {
  for (let count = 0; count < 4; count++) {
    const other = await createBoater(server);
    await other.call('saveContact', { ...other.contacts[0], ...contact });
    await other.file(plan);
  }
}

describe('a gateway that refuses', () => {
  it('is tried again on the sweeps 1, 5 and 15 minutes after each failure', async () => {
    server.sms.fail();
    server.clock.set(Date.parse(minute(0.5)));
    const trip = await boater.file();
    server.clock.set(Date.parse(minute(0)));
    await server.sweepEachMinute(45);

    expect(await attemptTimes(trip, 'plan_sent')).toEqual([0.5, 1, 6, 21].map(minute));
  });

  it('leaves a plan text failed after its third retry, with the reason', async () => {
    server.sms.fail();
    const filed = await boater.file();
    await server.sweepEachMinute(21);

    const { trip, alerts } = await boater.detail(filed);
    expect(trip.texts[0].state).toBe('failed');
    expect(alerts.at(-1)).toMatchObject({
      result: 'failed',
      error: 'The gateway refused it (451).',
    });
  });

  it('for two hours gets the alert within 15 minutes of its return', async () => {
    await boater.file();
    server.sms.fail();
    await server.sweepAfter(90);
    await server.sweepEachMinute(120);
    server.sms.work();
    await server.sweepEachMinute(15);

    expect(server.readersOf('overdue')).toEqual(THREE);
  });

  it('gets a retry that carries the newest position and its true age', async () => {
    const trip = await boater.file();
    server.sms.fail();
    await server.sweepAfter(90);
    server.sms.work();
    await boater.upload(trip, [aPoint(minute(88), { lat: 48 })]);
    await server.sweepAfter(1);

    expect(server.texts('overdue')[0].body).toMatch(/48 00.000N .* 3 min before/);
  });

  it('one number repeats nothing to the others', async () => {
    await boater.file();
    server.sms.fail(({ to }) => to === PHONES[0]);
    await server.sweepAfter(90);
    await server.sweepAfter(1);

    expect(server.readersOf('overdue')).toEqual(THREE.slice(1));
  });
});

describe('a sender that dies', () => {
  async function dieWhileSending(which) {
    const { reached } = server.sms.hold(which);
    server.sweepAfter(90);
    await reached;
    server.sms.work();
  }

  const failNextTransaction = () =>
    jest.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Gone'));

  it('before the status change leaves the alert to the next sweep', async () => {
    await boater.file();
    const transactions = jest
      .spyOn(server.db, 'runTransaction')
      .mockRejectedValue(new Error('Gone'));
    await server.sweepAfter(90);
    transactions.mockRestore();
    await server.sweepAfter(1);

    expect(server.readersOf('overdue')).toEqual(THREE);
  });

  it('after the status change leaves every text to the next sweep', async () => {
    await boater.file();
    await dieWhileSending();
    await server.sweepAfter(1);

    expect(server.readersOf('overdue')).toEqual(THREE);
  });

  it('after the first text leaves the rest to the next sweep', async () => {
    await boater.file();
    await dieWhileSending(({ to }) => to !== PHONES[0]);
    await server.sweepAfter(1);

    expect(server.readersOf('overdue')).toEqual(expect.arrayContaining(THREE));
  });

  it('before recording has its texts repeated, not lost', async () => {
    const trip = await boater.file();
    server.sms.beforeEachSend(({ to }) => to === PHONES[0] && failNextTransaction());
    await server.sweepAfter(90);
    server.sms.work();
    await server.sweepAfter(1);

    expect(await attemptTimes(trip, 'overdue_sms')).toContain(minute(91));
  });

  it('while filing leaves the plan texts to the next sweep', async () => {
    const { reached } = server.sms.hold();
    boater.file();
    await reached;
    server.sms.work();
    await server.sweepAfter(1);

    expect(server.readersOf('plan')).toEqual(THREE);
  });
});

describe('one malformed trip', () => {
  it.each([
    ['no return time', { expectedReturnAt: 'soon' }],
    ['no craft', { watercraft: null }],
    ['no outbox', { outbox: 7 }],
  ])('with %s is logged as an error, and the overdue one alerts', async (_, damage) => {
    const other = await createBoater(server);
    const path = `users/${other.uid}/trips/${(await other.file()).id}`;
    await server.db.doc(path).update(damage);
    await boater.file();
    await server.sweepAfter(90);

    expect(server.readersOf('overdue')).toEqual(THREE);
    expect(server.logs).toContainEqual(expect.objectContaining({ level: 'error', trip: path }));
  });
});

it('reaches an overdue trip behind more than a page of malformed ones', async () => {
  const batch = server.db.batch();
  for (let count = 0; count < 260; count++) {
    batch.set(server.db.doc(`users/${count}/trips/broken`), {
      nextDueAt: minute(0),
      alertOwedAt: minute(0),
    });
  }
  await batch.commit();
  await boater.file();
  server.sms.connections = 50;
  await server.sweepAfter(90);

  expect(server.readersOf('overdue')).toEqual(THREE);
});

describe('no alert waits for', () => {
  // With one trip at a time, a sweep that hangs does nothing more after its test has ended.
  beforeEach(() => {
    server.sms.connections = 1;
  });

  it('reminders that hang', async () => {
    await fileOthers({ expectedReturnAt: minute(70) });
    await boater.file();
    const { reached } = server.push.hold();
    server.sweepAfter(90);
    await reached;

    expect(server.readersOf('overdue')).toEqual(THREE);
  });

  it('mail copies that hang', async () => {
    await fileOthers({}, { email: 'sam@example.com' });
    const { reached } = server.mail.hold();
    server.sweepAfter(90);
    await reached;

    expect(server.texts('overdue')).toHaveLength(4);
  });

  it("another contact's text that hangs", async () => {
    await boater.file();
    const { reached } = server.sms.hold(({ to }) => to === PHONES[0]);
    server.sweepAfter(90);
    await reached;
    await new Promise(setImmediate);

    expect(server.readersOf('overdue')).toEqual(THREE.slice(1));
  });
});

describe('a sweep that runs out of time', () => {
  beforeEach(async () => {
    await fileOthers();
    server.sms.beforeEachSend(() => server.clock.set(Date.parse(minute(90.75))));
    await server.sweepAfter(90);
    server.sms.work();
  });

  it('takes no more trips', () => {
    expect(server.texts('overdue')).toHaveLength(2);
  });

  it('leaves the rest to the next one', async () => {
    await server.sweepAfter(0.25);

    expect(server.texts('overdue')).toHaveLength(4);
  });
});
