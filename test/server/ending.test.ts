import { createBoater } from './support/boater';
import { PHONES } from './support/samples';
import { minute, refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const [SAM] = PHONES;
let boater;
let trip;

beforeEach(async () => {
  boater = await createBoater(server);
  trip = await boater.file();
});

async function whileGatewayIsDown(action) {
  server.sms.fail();
  await action();
  server.sms.work();
}

describe('ending a trip', () => {
  it('after the first reminder stops all that was to follow', async () => {
    await server.sweepAfter(60);
    await boater.end(trip);
    await server.sweepEachMinute(35);

    expect(server.push.sent).toHaveLength(1);
    expect(server.storyOf(SAM)).toEqual(['plan']);
  });

  it('withdraws a plan text that is waiting for a retry', async () => {
    await boater.end(trip);
    await whileGatewayIsDown(async () => boater.end(await boater.file()));
    await server.sweepAfter(1);

    expect(server.storyOf(SAM)).toEqual(['plan']);
  });

  it('records an extension that had not been sent yet', async () => {
    const ended = await boater.end(trip, { expectedReturnAt: minute(120) });

    expect(ended).toMatchObject({ status: 'ended', expectedReturnAt: minute(120) });
  });

  it('a second time changes nothing', async () => {
    await server.sweepAfter(90);
    const ended = await boater.end(trip);
    server.clock.advance(5);

    expect(await boater.end(trip, { cancelled: true })).toEqual(ended);
    expect(server.texts('allClear')).toHaveLength(1);
  });

  it('keeps the time at which End was tapped', async () => {
    server.clock.advance(50);

    expect((await boater.end(trip, { endedAt: minute(20) })).endedAt).toBe(minute(20));
  });

  it.each(['1970-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
    'works from a phone whose clock says %s',
    async endedAt => {
      server.clock.advance(50);

      expect(await boater.end(trip, { endedAt })).toMatchObject({
        status: 'ended',
        endedAt: minute(50),
      });
    },
  );

  it('before its plan has arrived keeps the plan from opening it', async () => {
    await boater.end(trip);
    const delayed = boater.plan();
    await expect(boater.end(delayed)).rejects.toMatchObject(refusal('trip_missing'));

    expect((await boater.file(delayed)).status).toBe('ended');
  });
});

describe('the all-clear', () => {
  it.each([
    ['has arrived safely', () => boater.end(trip)],
    ['is safe and did not go', () => boater.end(trip, { cancelled: true })],
    ['is OK and still on the water', () => boater.file({ ends: [boater.endOf(trip)] })],
  ])('says that the boater %s', async (news, finish) => {
    await server.sweepAfter(90);
    await finish();

    expect(server.texts('allClear')).toEqual([{ to: SAM, body: expect.stringContaining(news) }]);
  });

  it('replaces an alert that failed, since that may still have arrived', async () => {
    await whileGatewayIsDown(() => server.sweepAfter(90));
    await boater.end(trip);
    await server.sweepAfter(1);

    expect(server.storyOf(SAM)).toEqual(['plan', 'allClear']);
  });

  it('goes by mail where the alert did', async () => {
    await boater.call('saveContact', { ...boater.contacts[0], email: 'sam@example.com' });
    await server.sweepAfter(90);
    await boater.end(trip);

    expect(server.mail.sent.at(-1)).toMatchObject({
      to: 'sam@example.com',
      subject: 'Maya Lindqvist has arrived safely',
    });
  });

  it('reaches a number that was alerted and has been replaced since', async () => {
    await server.sweepAfter(90);
    await boater.call('saveContact', { ...boater.contacts[0], phone: PHONES[1] });
    await boater.end(trip);

    expect(server.readersOf('allClear')).toEqual([SAM, PHONES[1]]);
  });

  describe('that is still waiting when the next trip', () => {
    let next;

    beforeEach(async () => {
      await server.sweepAfter(90);
      await whileGatewayIsDown(() => boater.end(trip));
      next = await boater.file();
    });

    it('has begun says "still on the water"', async () => {
      await server.sweepAfter(1);

      expect(server.texts('allClear')[0].body).toContain('still on the water');
    });

    it('has ended gives the time of that End', async () => {
      server.clock.advance(30);
      await boater.end(next);
      await server.sweep();

      expect(server.texts('allClear')[0].body).toMatch(/arrived safely.*11:00 AM/s);
    });

    it('goes overdue is held, so that it cannot call off the search', async () => {
      await server.sweepAfter(90);

      expect(server.storyOf(SAM)).toEqual(['plan', 'overdue', 'plan', 'overdue']);
    });

    it('goes overdue and ends still reaches someone who is no longer a contact', async () => {
      await boater.call('saveContact', { ...boater.contacts[0], phone: PHONES[1] });
      await server.sweepAfter(90);
      await boater.end(next);
      await server.sweepAfter(5);

      expect(server.storyOf(SAM).at(-1)).toBe('allClear');
    });
  });
});
