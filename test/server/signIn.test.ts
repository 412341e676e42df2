import { newestCode, signIn } from './support/boater';
import { refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const email = 'maya@example.com';
const SIGNED_IN = { token: expect.any(String) };

async function requestCodes(count = 1) {
  for (let asked = 0; asked < count; asked++) await server.call('requestCode', { email });
  return newestCode(server);
}

const verify = code => server.call('verifyCode', { email, code });
const anotherThan = code => (code === '000000' ? '000001' : '000000');
const uidIn = token => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;

describe('a code', () => {
  it('opens the same account, however the address and the code are typed', async () => {
    const { uid } = await signIn(server, email);
    await server.call('requestCode', { email: 'Maya@Example.com ' });
    const code = newestCode(server).replace(/^\d{3}/, '$& ');

    const { token } = await server.call('verifyCode', { email: ' MAYA@example.com', code });
    expect(uidIn(token)).toBe(uid);
  });

  it('does not open the account of someone who has claimed the address in Auth', async () => {
    const other = await signIn(server);
    await server.auth.updateUser(other.uid, { email });

    expect(uidIn((await verify(await requestCodes())).token)).not.toBe(other.uid);
  });

  it('is stored only as a hash', async () => {
    const code = await requestCodes();

    expect(JSON.stringify(await server.everything())).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('is refused when wrong', async () => {
    await expect(verify(anotherThan(await requestCodes()))).rejects.toMatchObject(
      refusal('code_wrong'),
    );
  });

  it('does not work for another address', async () => {
    const answer = { email: 'sam@example.com', code: await requestCodes() };

    await expect(server.call('verifyCode', answer)).rejects.toMatchObject(refusal('code_expired'));
  });

  it('works once', async () => {
    const code = await requestCodes();
    await verify(code);

    await expect(verify(code)).rejects.toMatchObject(refusal('code_expired'));
  });

  it('works in its tenth minute, on the fifth attempt', async () => {
    const code = await requestCodes();
    for (let tried = 0; tried < 4; tried++) await verify(anotherThan(code)).catch(() => {});
    server.clock.advance(9.9);

    expect(await verify(code)).toEqual(SIGNED_IN);
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCodes();
    server.clock.advance(10);

    await expect(verify(code)).rejects.toMatchObject(refusal('code_expired'));
  });

  it('gets five attempts, also when they are made in parallel', async () => {
    const wrong = anotherThan(await requestCodes());

    const errors = await Promise.all(
      Array.from({ length: 7 }, () => verify(wrong).catch(error => error)),
    );
    expect(errors.filter(error => error.details?.reason === 'code_wrong')).toHaveLength(5);
    await expect(verify(newestCode(server))).rejects.toMatchObject(refusal('code_locked'));
  });
});

describe('asking for codes', () => {
  it('is limited to 5 an hour', async () => {
    await requestCodes(5);

    await expect(requestCodes()).rejects.toMatchObject(refusal('codes_per_hour'));
  });

  it('is limited to 10 a day', async () => {
    await requestCodes(5);
    server.clock.advance(60);
    await requestCodes(5);
    server.clock.advance(60);

    await expect(requestCodes()).rejects.toMatchObject(refusal('codes_per_day'));
  });

  it('says so when the mail cannot be sent', async () => {
    server.mail.fail();

    await expect(requestCodes()).rejects.toMatchObject(refusal('code_not_sent'));
  });

  it('does not count mail that could not be sent', async () => {
    server.mail.fail();
    for (let tried = 0; tried < 5; tried++) await requestCodes().catch(() => {});
    server.mail.work();

    expect(await verify(await requestCodes())).toEqual(SIGNED_IN);
  });
});
