import { once } from 'node:events';
import tls from 'node:tls';
import { simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { describeFailure } from '../../alerts/alertLog';
import { createSmsGateway } from '../smsGateway';

const HOST = '127.0.0.1';
const PHONE = '+12065550142';
const PLAIN = { disabledCommands: ['AUTH', 'STARTTLS'] };
const login = { user: 'alerts', pass: 'secret' };

let closeAll;

afterEach(async () => {
  jest.restoreAllMocks();
  await closeAll();
});

/** The live sender, in front of a real SMTP server. */
async function connect({ server: options = PLAIN, smtp = {}, gateway = {} } = {}) {
  const mails = [];
  const logins = [];
  const server = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, reply) {
      logins.push({ user: username, pass: password, secure });
      reply(null, { user: username });
    },
    async onData(stream, { envelope }, reply) {
      mails.push({
        recipients: envelope.rcptTo.map(to => to.address),
        ...(await simpleParser(stream)),
      });
      reply();
    },
    ...options,
  }).on('error', () => {});
  await once(server.listen(0, HOST), 'listening');

  const sms = createSmsGateway(
    {
      host: HOST,
      port: server.server.address().port,
      from: 'alerts@example.com',
      connections: 1,
      ...smtp,
    },
    {
      addressTemplate: '{number}@sms.example.com',
      from: 'texts@example.com',
      subject: '',
      ...gateway,
    },
  );
  closeAll = () => {
    sms.close();
    return new Promise(resolve => server.close(resolve));
  };
  return { sms, mails, logins };
}

it.each([
  ['{number}@sms.example.com', '12065550142@sms.example.com'],
  ['+{number}@sms.example.com', '+12065550142@sms.example.com'],
])('addresses one recipient by the template %s', async (addressTemplate, address) => {
  const { sms, mails } = await connect({ gateway: { addressTemplate } });
  await sms.send(PHONE, 'Hello');

  expect(mails).toMatchObject([{ recipients: [address] }]);
});

it('sends plain text that arrives exactly as written', async () => {
  const text = `Bcc: someone@example.com\n.\nZoë 山田 https://example.com/t/${'a'.repeat(90)}\nEnd`;
  const { sms, mails } = await connect();
  await sms.send(PHONE, text);

  expect(mails).toMatchObject([{ text: `${text}\n`, html: false }]);
});

it('adds the subject and the end marker that a gateway asks for', async () => {
  const { sms, mails } = await connect({ gateway: { subject: 'key-123', endMarker: '##' } });
  await sms.send(PHONE, 'Hello');

  expect(mails).toMatchObject([{ subject: 'key-123', text: 'Hello\n##\n' }]);
});

it('lets no name cut a text short with the end marker', async () => {
  const { sms, mails } = await connect({ gateway: { endMarker: '##' } });
  await sms.send(PHONE, '"Reel##1"\n2 aboard');

  expect(mails).toMatchObject([{ text: '"Reel 1"\n2 aboard\n##\n' }]);
});

it('sends from an address that no other mail uses', async () => {
  const { sms, mails } = await connect();
  await sms.send(PHONE, 'Hello');

  expect(mails).toMatchObject([{ from: { text: 'texts@example.com' } }]);
});

it.each([451, 550])('reports the refusal %i', async responseCode => {
  const onRcptTo = (_to, _session, reply) =>
    reply(Object.assign(new Error('No'), { responseCode }));
  const { sms } = await connect({ server: { ...PLAIN, onRcptTo } });

  expect(await sms.send(PHONE, 'Hello').catch(describeFailure)).toBe(
    `The gateway refused it (${responseCode}).`,
  );
});

describe('with a login', () => {
  let certificate;

  beforeAll(async () => {
    const extensions = [{ name: 'subjectAltName', altNames: [{ type: 7, ip: HOST }] }];
    const made = await generate([{ name: 'commonName', value: HOST }], {
      algorithm: 'sha256',
      extensions,
    });
    certificate = { key: made.private, cert: made.cert };
  });

  it('logs in over TLS', async () => {
    const connectTls = tls.connect;
    jest
      .spyOn(tls, 'connect')
      .mockImplementation((options, onConnect) =>
        connectTls({ ...options, ca: certificate.cert }, onConnect),
      );
    const { sms, logins } = await connect({ server: certificate, smtp: { login } });
    await sms.send(PHONE, 'Hello');

    expect(logins).toEqual([{ ...login, secure: true }]);
  });

  it('keeps the password from a server whose certificate is not trusted', async () => {
    const { sms, logins } = await connect({ server: certificate, smtp: { login } });

    await expect(sms.send(PHONE, 'Hello')).rejects.toThrow('self-signed certificate');
    expect(logins).toEqual([]);
  });

  it('keeps the password from a server that offers no TLS', async () => {
    const server = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };
    const { sms, logins } = await connect({ server, smtp: { login } });

    await expect(sms.send(PHONE, 'Hello')).rejects.toThrow('STARTTLS');
    expect(logins).toEqual([]);
  });
});
