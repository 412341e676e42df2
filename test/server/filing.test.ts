import { randomUUID } from 'node:crypto';
import { createBoater, signIn } from './support/boater';
import { PHONES } from './support/samples';
import { minute, refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const THREE = PHONES.slice(0, 3);
let boater;

beforeEach(async () => {
  boater = await createBoater(server, 3);
});

const openTrip = async () => (await boater.call('getAccount')).openTrip;

async function useUpPlans(count) {
  for (let filed = 0; filed < count; filed++) await boater.file({ endedAt: minute(0) });
}

describe('a new plan', () => {
  it('texts each contact the craft and the start', async () => {
    await boater.file();

    expect(server.readersOf('plan')).toEqual(THREE);
    expect(server.texts('plan')[0].body).toMatch(/17 ft yellow kayak.*q=47.6805,-122.407/s);
  });

  it('is answered with how each text went', async () => {
    server.sms.fail(({ to }) => to === PHONES[1]);

    const { texts } = await boater.file();
    expect(texts.map(({ state }) => state)).toEqual(['sent', 'retrying', 'sent']);
  });

  it('gets a link with 32 letters and digits', async () => {
    expect((await boater.file()).viewUrl).toMatch(
      /^https:\/\/dueashore\.test\/t\/[A-Za-z0-9]{32}$/,
    );
  });

  it('has its return time rounded up to a whole minute', async () => {
    expect((await boater.file({ expectedReturnAt: minute(60.1) })).expectedReturnAt).toBe(
      minute(61),
    );
  });

  it.each([15, 7 * 24 * 60])('may be %i minutes long', async minutes => {
    expect((await boater.file({ expectedReturnAt: minute(minutes) })).status).toBe('active');
  });

  it.each([
    ['return_too_soon', { expectedReturnAt: minute(14.9) }],
    ['return_too_late', { expectedReturnAt: minute(7 * 24 * 60 + 1) }],
    ['clock_wrong', { submittedAt: minute(6) }],
    ['watercraft_missing', { watercraftId: randomUUID() }],
    ['zone_unknown', { timeZone: 'Mars/Olympus' }],
    ['invalid_input', { peopleAboard: 100 }],
  ])('is refused as %s', async (reason, changes) => {
    await expect(boater.file(changes)).rejects.toMatchObject(refusal(reason));
  });

  it('needs a profile', async () => {
    const { call } = await signIn(server);

    await expect(call('fileTrip', boater.plan())).rejects.toMatchObject(refusal('profile_needed'));
  });

  it('needs a contact with texts on', async () => {
    for (const contact of boater.contacts)
      await boater.call('saveContact', { ...contact, textsEnabled: false });

    await expect(boater.file()).rejects.toMatchObject(refusal('contact_needed'));
  });

  it('is refused while another trip is open', async () => {
    await boater.file();

    await expect(boater.file()).rejects.toMatchObject(refusal('trip_already_open'));
  });

  it('opens one trip when two phones file at once', async () => {
    const results = await Promise.allSettled([boater.file(), boater.file()]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('is refused as the eleventh in a day', async () => {
    await useUpPlans(10);

    await expect(boater.file()).rejects.toThrow('Maximum 10 new plans a day.');
  });

  it('is allowed again a day after the limit', async () => {
    await useUpPlans(10);
    server.clock.advance(24 * 60);

    expect((await boater.file()).status).toBe('active');
  });
});

describe('the same plan again', () => {
  it('sends three texts to three contacts when both arrive at once', async () => {
    const plan = boater.plan();
    await Promise.all([boater.file(plan), boater.file(plan)]);

    expect(server.readersOf('plan')).toEqual(THREE);
  });

  it('is answered with the trip, though the limit has been reached since', async () => {
    const plan = boater.plan();
    const trip = await boater.file(plan);
    await useUpPlans(9);

    expect(await boater.file(plan)).toEqual(trip);
  });

  it('leaves the trip ended, and is answered though the craft has gone', async () => {
    const plan = boater.plan();
    await boater.end(await boater.file(plan));
    await boater.call('deleteWatercraft', boater.craft);

    expect((await boater.file(plan)).status).toBe('ended');
  });

  it.each([
    ['a later return time', { expectedReturnAt: minute(120) }, { alertAt: minute(150) }],
    ['an End', { endedAt: minute(1), cancelled: true }, { status: 'cancelled' }],
  ])('brings %s with it', async (_, changes, expected) => {
    const { id } = await boater.file();

    expect(await boater.file({ id, ...changes })).toMatchObject(expected);
  });

  it('cannot move the return time after the alert', async () => {
    const { id } = await boater.file();
    await server.sweepAfter(90);

    expect(await boater.file({ id, expectedReturnAt: minute(180) })).toMatchObject({
      status: 'overdue_alerted',
      expectedReturnAt: minute(60),
    });
  });
});

describe('a plan that syncs late', () => {
  async function fileAfter(minutes, changes = {}) {
    const plan = boater.plan(changes);
    server.clock.advance(minutes);
    return boater.file(plan);
  }

  it('is judged by when it was submitted', async () => {
    await fileAfter(55);

    expect(server.readersOf('plan')).toEqual(THREE);
  });

  it('texts nobody if it is already over', async () => {
    await fileAfter(200, { endedAt: minute(50) });
    await server.sweepAfter(60);

    expect(server.sms.sent).toEqual([]);
  });

  it('skips the plan text once T has passed', async () => {
    await fileAfter(65);
    await server.sweepAfter(25);

    expect(server.storyOf(PHONES[0])).toEqual(['overdue']);
  });

  it.each([
    [9, []],
    [10, THREE],
  ])('long after T+30 has, %i minutes on, alerted %j', async (minutes, readers) => {
    await fileAfter(200);
    await server.sweepAfter(minutes);

    expect(server.readersOf('overdue')).toEqual(readers);
  });

  it('leaves a newer open trip alone if it is already over', async () => {
    const { id } = await boater.file();
    await boater.file({ submittedAt: minute(-300), endedAt: minute(-200) });

    expect(await openTrip()).toMatchObject({ id });
  });
});

describe('a plan that ends earlier trips', () => {
  it('replaces the open trip', async () => {
    const old = await boater.file();
    const { id } = await boater.file({ ends: [boater.endOf(old)] });

    expect((await boater.detail(old)).trip.status).toBe('ended');
    expect(await openTrip()).toMatchObject({ id });
  });

  it('ends nothing if it is refused', async () => {
    const old = await boater.file();
    await boater.file({ ends: [boater.endOf(old)], expectedReturnAt: minute(1) }).catch(() => {});

    expect(await openTrip()).toMatchObject({ id: old.id });
  });

  it('may name a trip that has been deleted', async () => {
    const old = await boater.end(await boater.file());
    await boater.call('deleteTrip', { tripId: old.id });

    expect((await boater.file({ ends: [boater.endOf(old)] })).status).toBe('active');
  });

  it('keeps a trip that the server has not seen yet from opening later', async () => {
    const delayed = boater.plan();
    await boater.end(await boater.file({ ends: [boater.endOf(delayed)] }));

    expect(await boater.file(delayed)).toMatchObject({ status: 'ended', texts: [] });
  });
});
