import { randomUUID } from 'node:crypto';
import type { SentMessage } from '../../dev/server/sharedState';
import { requestJson, signIn, type StackAddresses } from '../../dev/stack/client';
import type { Faults } from '../../dev/stack/controls';

if (!process.env.STACK_ADDRESSES)
  throw new Error('These tests need the stack. Run them with `npm test`.');

const addresses: StackAddresses = JSON.parse(process.env.STACK_ADDRESSES);

export const { projectId, functionsUrl, authUrl, siteUrl, pageUrl } = addresses;

async function askClock(jump?: { advanceMinutes: number }) {
  const { now } = await requestJson<{ now: string }>(`${pageUrl}/dev/clock`, jump);
  return Date.parse(now);
}

/** In epoch milliseconds. */
export const serverNow = () => askClock();

/** Jumps the clock, waits for one sweep, and gives the new time in epoch milliseconds. */
export const advanceClock = (minutes: number) => askClock({ advanceMinutes: minutes });

/** Every test's messages, oldest first. Tell yours apart by their address or link. */
export const sentMessages = () => requestJson<SentMessage[]>(`${pageUrl}/dev/messages`);

export const setFaults = (faults: Faults) => requestJson(`${pageUrl}/dev/faults`, faults);

export async function signUp(email = `${randomUUID()}@example.com`) {
  return { email, call: await signIn(addresses, email, sentMessages) };
}
