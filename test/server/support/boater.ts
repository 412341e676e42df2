import { randomUUID } from 'node:crypto';
import type { FunctionName } from '../../../domain/api';
import { toInstant } from '../../../domain/time';
import { aContact, aCraft, aPlan, PHONES, PROFILE } from './samples';
import type { Server } from './server';

export const newestCode = (server: Server) => server.mail.sent.at(-1)?.body.match(/\d{6}/)?.[0];

export async function signIn(server: Server, email = `${randomUUID()}@example.com`) {
  await server.call('requestCode', { email });
  await server.call('verifyCode', { email, code: newestCode(server) });
  const { uid } = await server.auth.getUserByEmail(email);
  const call = <Name extends FunctionName>(name: Name, data?: unknown) =>
    server.call(name, data, uid);
  return { uid, email, call };
}

/** Someone who is ready to file. Their contacts have the first of `PHONES`. */
export async function createBoater(server: Server, contactCount = 1) {
  const user = await signIn(server);
  const { call } = user;
  await call('saveProfile', PROFILE);
  const craft = await call('saveWatercraft', aCraft());
  const contacts = [];
  for (const phone of PHONES.slice(0, contactCount))
    contacts.push(await call('saveContact', aContact({ phone })));

  const plan = (changes = {}) => ({ ...aPlan(craft.id, server.clock.now()), ...changes });
  const endOf = (trip: { id: string }) => ({
    tripId: trip.id,
    endedAt: toInstant(server.clock.now()),
  });
  return {
    ...user,
    craft,
    contacts,
    plan,
    endOf,
    file: (changes = {}) => call('fileTrip', plan(changes)),
    extend: (trip: { id: string }, expectedReturnAt: string) =>
      call('extendTrip', { tripId: trip.id, expectedReturnAt }),
    end: (trip: { id: string }, changes = {}) => call('endTrip', { ...endOf(trip), ...changes }),
    upload: (trip: { id: string }, points: unknown[], latest?: unknown) =>
      call('uploadPoints', { tripId: trip.id, points, latest }),
    detail: (trip: { id: string }) => call('getTrip', { tripId: trip.id }),
  };
}
