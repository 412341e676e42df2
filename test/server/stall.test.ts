import { LOCAL_GATEWAY, localSmtp } from '../../dev/server/localMail';
import { startCatcher } from '../../dev/stack/catcher';
import { freePort } from '../../dev/stack/ports';
import { createSmsGateway } from '../../functions/src/senders/smsGateway';
import { createBoater } from './support/boater';
import { PHONES } from './support/samples';
import { minute, serverForEachTest } from './support/scene';

const server = serverForEachTest();

describe('a mail server that accepts the connection, then stalls', () => {
  let catcher;
  let gateway;
  let accepted;
  let timeouts;
  let boater;
  let trip;

  beforeEach(async () => {
    accepted = [];
    const port = await freePort();
    catcher = await startCatcher(port, ({ to }) => accepted.push(to));
    // One connection for two texts, so that the second stalls in the queue.
    gateway = createSmsGateway({ ...localSmtp(port), connections: 1 }, LOCAL_GATEWAY);
    server.sms.beforeEachSend(({ to, body }) => gateway.send(to, body));
    boater = await createBoater(server, 2);

    // The real time-out is cut short here, to spare the wait.
    const timeout = AbortSignal.timeout;
    const quickened = jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => timeout(500));
    catcher.setFault('hang');
    trip = await boater.file();
    catcher.setFault('ok');
    timeouts = quickened.mock.calls.flat();
    quickened.mockRestore();
  });

  afterEach(() => {
    gateway.close();
    return catcher.stop();
  });

  it('is given under 15 s, after which the filing is answered', () => {
    expect(Math.max(...timeouts)).toBeLessThan(15_000);
    expect(trip.texts).toMatchObject([{ state: 'retrying' }, { state: 'retrying' }]);
  });

  it('is logged as a time-out, and tried again a minute later', async () => {
    await server.sweepAfter(1);

    const { alerts } = await boater.detail(trip);
    expect(alerts.filter(({ recipient }) => recipient === PHONES[0])).toMatchObject([
      { sentAt: minute(0), result: 'failed', error: 'The gateway timed out.' },
      { sentAt: minute(1), result: 'ok' },
    ]);
  });

  it('never gets a text that was given up on', async () => {
    await server.sweepAfter(1);

    expect(accepted).toEqual(PHONES.slice(0, 2));
  });
});
