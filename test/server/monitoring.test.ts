import { createBoater, newestCode } from './support/boater';
import { aPoint } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();

describe('/health', () => {
  async function health() {
    const response = await server.get('/health');
    return [response.status, ...(await response.json()).problems];
  }

  async function failToAlertFor(minutes) {
    await (await createBoater(server)).file();
    server.sms.fail();
    await server.sweepAfter(90);
    await server.sweepEachMinute(minutes);
  }

  it('is 503 before the first sweep', async () => {
    expect(await health()).toEqual([503, 'sweep_silent']);
  });

  it.each([
    [2.9, [200]],
    [3, [503, 'sweep_silent']],
  ])('%d minutes after a sweep is %j', async (minutes, expected) => {
    await server.sweep();
    server.clock.advance(minutes);

    expect(await health()).toEqual(expected);
  });

  it.each([
    [4, [200]],
    [5, [503, 'alert_waiting']],
  ])('with an alert that has waited %i minutes is %j', async (minutes, expected) => {
    await failToAlertFor(minutes);

    expect(await health()).toEqual(expected);
  });

  it('recovers once the alert has gone', async () => {
    await failToAlertFor(5);
    server.sms.work();
    await server.sweepAfter(1);

    expect(await health()).toEqual([200]);
  });
});

describe('the logs', () => {
  it('have an error when an overdue text is given up after a day', async () => {
    await (await createBoater(server)).file();
    server.sms.fail();
    for (const minutes of [90, 1, 5, 15, 24 * 60]) await server.sweepAfter(minutes);

    expect(server.logs.filter(({ level }) => level === 'error')).toMatchObject([
      { event: 'alert_abandoned' },
    ]);
  });

  it('hold no code, token, address, number or position, though errors quote them', async () => {
    const boater = await createBoater(server);
    await boater.call('saveContact', { ...boater.contacts[0], email: 'sam@example.com' });
    [server.sms, server.mail, server.push].forEach(sender => sender.fail());
    const { shareToken } = await boater.file({ latest: aPoint(minute(0)) });
    await boater.call('sendTestText', { contactId: boater.contacts[0].id });
    await server.call('requestCode', boater).catch(() => {});
    await server.sweepAfter(60);
    await server.sweepAfter(30);

    expect(server.logs.filter(({ smtpStatus }) => smtpStatus === 451).length).toBeGreaterThan(5);
    expect(JSON.stringify(server.logs)).not.toMatch(
      new RegExp(`\\b${newestCode(server)}\\b|${shareToken}|@example|206555|47\\.5385`),
    );
  });
});
