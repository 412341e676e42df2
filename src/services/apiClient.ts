import { isAxiosError, type AxiosInstance } from 'axios';
import type { FunctionName, Returns, Takes } from '../../domain/api';
import { Refusal } from '../../domain/refusal';
import { SECOND } from '../../domain/time';

// Android's HTTP client would otherwise wait for ever.
const TIMEOUT = 30 * SECOND;

export type Call = <Name extends FunctionName>(
  name: Name,
  data: Takes<Name>,
) => Promise<Returns<Name>>;

/** Our server did not answer. It may still have received the request. */
export class NoAnswer extends Error {}

function failureOf(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) return new NoAnswer(error.message);
  const { message, details } = error.response.data?.error ?? {};
  // A plain Error, because axios's own carries the ID token and would put it in the logs.
  return details?.reason ? new Refusal(details.reason, message) : new Error(error.message);
}

/** Speaks the Firebase callable protocol. Rejects with a Refusal, NoAnswer or a server fault. */
export function createApiClient(http: AxiosInstance, idToken?: () => Promise<string>): Call {
  return async (name, data) => {
    const headers = idToken && { Authorization: `Bearer ${await idToken()}` };
    const response = await http
      .post(name, { data }, { headers, timeout: TIMEOUT })
      .catch(error => Promise.reject(failureOf(error)));
    // Marina Wi-Fi answers everything with its own login page.
    if (response.data?.result === undefined) throw new NoAnswer('The answer was not ours');
    return response.data.result;
  };
}
