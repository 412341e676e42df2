// The one server test that goes through the Functions emulator, Hosting and real SMTP.

import { fillDemoAccount } from '../../dev/stack/demoAccount';
import { toInstant } from '../../domain/time';
import {
  advanceClock,
  functionsUrl,
  sentMessages,
  serverNow,
  setFaults,
  signUp,
  siteUrl,
} from '../support/stack';
import { aPlan } from './support/samples';

async function fileDemoTrip() {
  const { email, call } = await signUp();
  await fillDemoAccount(call);
  const { watercraft } = await call('getAccount');
  const trip = await call('fileTrip', aPlan(watercraft[0].id, await serverNow()));
  return { email, call, trip };
}

const linkedTo = async trip =>
  (await sentMessages()).filter(({ body }) => body.includes(trip.viewUrl));

describe('a trip on the running stack', () => {
  let filed;

  beforeEach(async () => {
    filed = await fileDemoTrip();
  });

  afterEach(async () => {
    await setFaults({ smtp: 'ok' });
    await filed.call('endTrip', { tripId: filed.trip.id, endedAt: toInstant(await serverNow()) });
  });

  it('alerts by text and by mail over real SMTP', async () => {
    await advanceClock(91);

    const alerts = (await linkedTo(filed.trip)).filter(({ body }) => body.startsWith('OVERDUE'));
    expect(alerts.map(({ to }) => to).sort()).toEqual([
      '+12065550142',
      '+12065550177',
      'sam@example.com',
    ]);
  });

  it('reminds the boater through the push fake', async () => {
    await advanceClock(61);

    expect(await sentMessages()).toContainEqual(
      expect.objectContaining({
        channel: 'push',
        to: filed.email,
        body: expect.stringContaining('Time to end your trip'),
      }),
    );
  });

  it("logs the gateway's refusal when the fault switch is on", async () => {
    await setFaults({ smtp: 'refuse' });
    await advanceClock(91);

    const { alerts } = await filed.call('getTrip', { tripId: filed.trip.id });
    expect(alerts.at(-1)).toMatchObject({
      result: 'failed',
      error: 'The gateway refused it (451).',
    });
  });

  it('has a link that Hosting serves with no sign-in', async () => {
    const response = await fetch(filed.trip.viewUrl);

    expect(await response.text()).toContain('Maya Lindqvist');
  });
});

it('serves /health through Hosting', async () => {
  // Lets any alert that an earlier test's fault held up go out.
  await advanceClock(16);
  const response = await fetch(`${siteUrl}/health`);

  expect([response.status, await response.json()]).toEqual([200, { ok: true, problems: [] }]);
});

it('refuses a made-up ID token', async () => {
  const response = await fetch(`${functionsUrl}/getAccount`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer garbage' },
    body: '{"data":{}}',
  });

  expect(response.status).toBe(401);
});
