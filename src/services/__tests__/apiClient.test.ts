import { AxiosError } from 'axios';
import { Refusal } from '../../../domain/refusal';
import { createApiClient, NoAnswer } from '../apiClient';

const failureFrom = post =>
  createApiClient({ post }, async () => 'secret-token')('getAccount', {}).catch(error => error);

const answering = (status, data) => (_name, _body, config) =>
  Promise.reject(new AxiosError('Request failed', undefined, config, undefined, { status, data }));

test('an answer with a reason is a refusal', async () => {
  const failure = await failureFrom(
    answering(400, { error: { message: 'Gone.', details: { reason: 'trip_missing' } } }),
  );
  expect(failure).toMatchObject({ reason: 'trip_missing', message: 'Gone.' });
});

test.each([403, 404, 500, 503])(
  'a bare %i is no refusal, so the request is not given up',
  async status => {
    expect(await failureFrom(answering(status, '<html>'))).not.toBeInstanceOf(Refusal);
  },
);

test('a Wi-Fi login page is not taken for our answer', async () => {
  expect(
    await failureFrom(async () => ({ status: 200, data: '<html>Welcome aboard' })),
  ).toBeInstanceOf(NoAnswer);
});

test('a failure carries no ID token into the logs', async () => {
  expect(JSON.stringify(await failureFrom(answering(500, {})))).not.toContain('secret-token');
});
