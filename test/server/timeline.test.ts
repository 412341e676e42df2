import { createBoater } from './support/boater';
import { aContact, aPoint, PHONES, PROFILE } from './support/samples';
import { minute, refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
let boater;

beforeEach(async () => {
  boater = await createBoater(server, 2);
});

const statusOf = async trip => (await boater.detail(trip)).trip.status;

describe('a trip that is not ended', () => {
  it.each([
    [59, 'active'],
    [60, 'reminded'],
    [74, 'reminded'],
    [75, 'reminded2'],
    [89, 'reminded2'],
    [90, 'overdue_alerted'],
  ])('due at minute 60 is, at minute %i, %s', async (minutes, status) => {
    const trip = await boater.file();
    await server.sweepAfter(minutes);

    expect(await statusOf(trip)).toBe(status);
  });

  it('logs the plan, a reminder at T and T+15, and the alert at T+30', async () => {
    const trip = await boater.file();
    await server.sweepEachMinute(95);

    const { alerts } = await boater.detail(trip);
    expect(alerts.map(row => [row.sentAt, row.kind, row.recipient, row.result])).toEqual([
      [minute(0), 'plan_sent', PHONES[0], 'ok'],
      [minute(0), 'plan_sent', PHONES[1], 'ok'],
      [minute(60), 'reminder1', boater.email, 'ok'],
      [minute(75), 'reminder2', boater.email, 'ok'],
      [minute(90), 'overdue_sms', PHONES[0], 'ok'],
      [minute(90), 'overdue_sms', PHONES[1], 'ok'],
    ]);
  });

  it('alerts at once, with no reminders, when the first sweep comes at T+47', async () => {
    await boater.file();
    await server.sweepAfter(107);

    expect(server.texts('overdue')).toHaveLength(2);
    expect(server.push.sent).toEqual([]);
  });

  it.each([
    ['the second reminder', 15, 1],
    ['the alert', 30, 0],
  ])('drops a reminder that is still unsent when %s is due', async (_, minutes, reminders) => {
    await boater.file();
    server.push.fail();
    await server.sweepAfter(60);
    server.push.work();
    await server.sweepAfter(minutes);

    expect(server.push.sent).toHaveLength(reminders);
  });

  it('alerts 30 real minutes after T on the night the clocks go back', async () => {
    server.clock.set(Date.parse('2027-11-07T04:45Z'));
    const trip = await boater.file({ timeZone: 'America/New_York' });

    expect(server.texts('plan')[0].body).toContain('1:45 AM EDT');
    expect(trip.alertAt).toBe('2027-11-07T06:15:00.000Z');
  });

  it.each([
    ['America/Los_Angeles', 'Sat Jul 10, 6:00 PM PDT'],
    ['Asia/Kathmandu', 'Sun Jul 11, 6:45 AM UTC+05:45'],
  ])("gives times in %s, and not in the server's zone", async (timeZone, due) => {
    server.clock.set(Date.parse('2027-07-11T00:00Z'));
    await boater.file({ timeZone });

    expect(server.texts('plan')[0].body).toContain(due);
  });
});

describe('the overdue alert', () => {
  it('has the last position and the link', async () => {
    const trip = await boater.file({ latest: aPoint(minute(0)) });
    await server.sweepAfter(90);

    const [{ body }] = server.texts('overdue');
    expect(body).toContain('47 32.310N 122 29.580W at 9:00 AM PDT');
    expect(body).toContain(trip.viewUrl);
  });

  it("uses today's profile and craft", async () => {
    await boater.file();
    await boater.call('saveProfile', { ...PROFILE, fullName: 'Maya Berg' });
    await boater.call('saveWatercraft', { ...boater.craft, hullColour: 'red' });
    await server.sweepAfter(90);

    expect(server.texts('overdue')[0].body).toMatch(/Maya Berg.*red kayak/s);
  });

  it('also goes by mail, once to an address that two contacts share', async () => {
    for (const contact of boater.contacts)
      await boater.call('saveContact', { ...contact, email: 'home@example.com' });
    await boater.file();
    await server.sweepAfter(90);

    const copies = server.mail.sent.filter(({ to }) => to === 'home@example.com');
    expect(copies).toMatchObject([{ subject: expect.stringContaining('OVERDUE') }]);
  });

  it('skips a contact whose texts are off', async () => {
    await boater.call('saveContact', { ...boater.contacts[1], textsEnabled: false });
    await boater.file();
    await server.sweepAfter(90);

    expect(server.storyOf(PHONES[1])).toEqual([]);
  });
});

describe('extending', () => {
  it('after the second reminder moves the whole timeline', async () => {
    const trip = await boater.file();
    await server.sweepAfter(75);
    await boater.extend(trip, minute(135));
    await server.sweepEachMinute(90);

    const { alerts } = await boater.detail(trip);
    expect(alerts.slice(3).map(row => [row.sentAt, row.kind])).toEqual([
      [minute(135), 'reminder1'],
      [minute(150), 'reminder2'],
      [minute(165), 'overdue_sms'],
      [minute(165), 'overdue_sms'],
    ]);
  });

  it('makes a reminded trip active again', async () => {
    const trip = await boater.file();
    await server.sweepAfter(60);

    expect(await boater.extend(trip, minute(120))).toMatchObject({
      status: 'active',
      alertAt: minute(150),
    });
  });

  it('withdraws a reminder that is waiting for a retry', async () => {
    const trip = await boater.file();
    server.push.fail();
    await server.sweepAfter(60);
    server.push.work();
    await boater.extend(trip, minute(120));
    await server.sweepAfter(1);

    expect(server.push.sent).toEqual([]);
  });

  it('keeps the later time when two extensions arrive out of order', async () => {
    const trip = await boater.file();
    await boater.extend(trip, minute(180));

    expect((await boater.extend(trip, minute(120))).expectedReturnAt).toBe(minute(180));
  });

  it('is refused beyond 7 days from now', async () => {
    const trip = await boater.file();

    await expect(boater.extend(trip, minute(7 * 24 * 60 + 1))).rejects.toMatchObject(
      refusal('return_too_late'),
    );
  });

  it('is refused after the alert', async () => {
    const trip = await boater.file();
    await server.sweepAfter(90);

    await expect(boater.extend(trip, minute(180))).rejects.toMatchObject(refusal('trip_alerted'));
  });

  it('answers a repeat with the trip, also after the alert', async () => {
    const trip = await boater.file();
    await boater.extend(trip, minute(120));
    await server.sweepAfter(150);

    expect((await boater.extend(trip, minute(120))).status).toBe('overdue_alerted');
  });

  it('leaves a finished trip as it is', async () => {
    const ended = await boater.end(await boater.file());

    expect(await boater.extend(ended, minute(180))).toEqual(ended);
  });
});

it('gives each contact the emergency number of their own country', async () => {
  const skipper = await createBoater(server, 0);
  const [inUs, inAustralia] = ['+12065550199', '+61491570156'];
  for (const phone of [inUs, inAustralia]) await skipper.call('saveContact', aContact({ phone }));
  await skipper.file();
  await server.sweepAfter(90);

  const alertTo = phone => server.texts('overdue').find(({ to }) => to === phone).body;
  expect(alertTo(inUs)).toContain('Call 911');
  expect(alertTo(inAustralia)).toContain('Call 000');
});
