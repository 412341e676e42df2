import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import type { CallableRequest, Request } from 'firebase-functions/https';
import type { FunctionName, Returns } from '../../../domain/api';
import { MINUTE, toInstant } from '../../../domain/time';
import { createFunctions } from '../../../functions/src/createFunctions';
import { firebaseServices } from '../../../functions/src/dependencies';
import type { LogFields } from '../../../functions/src/log';
import { createFakeMailSender, createFakeSmsSender } from '../../fakes/senders';

/** 9:00 AM PDT on a Saturday. */
export const START = Date.parse('2027-06-12T16:00:00Z');

export type Server = ReturnType<typeof createServer>;

/**
 * The real functions in this process, with a hand-set clock and fake senders, on an emulator
 * project of their own.
 */
export function createServer() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, randomUUID());
  const logs: LogFields[] = [];
  const logAs = (level: string) => (event: string, fields: LogFields) =>
    logs.push({ level, event, ...fields });
  let now = START;

  const parts = {
    ...firebaseServices(app),
    clock: {
      now: () => now,
      set: (at: number) => (now = at),
      advance: (minutes: number) => (now += minutes * MINUTE),
    },
    log: { info: logAs('info'), warn: logAs('warn'), error: logAs('error') },
    sms: createFakeSmsSender(),
    mail: createFakeMailSender(),
    push: createFakeMailSender(),
    siteUrl: 'https://dueashore.test',
  };
  const functions = createFunctions(() => parts);
  const sweep = async () => functions.sweep.run({ scheduleTime: toInstant(now) });

  const site = express()
    .use((request, response) => {
      const serve = request.path === '/health' ? functions.health : functions.getTripView;
      return serve(request as Request, response);
    })
    .listen(0, '127.0.0.1');
  const listening = once(site, 'listening');

  return {
    ...parts,
    projectId,
    functions,
    logs,
    sweep,
    /** Jumps the clock, then sweeps once. */
    async sweepAfter(minutes: number) {
      parts.clock.advance(minutes);
      await sweep();
    },
    call<Name extends FunctionName>(name: Name, data: unknown = {}, uid?: string) {
      const request = { data, auth: uid && { uid } } as CallableRequest;
      return functions[name].run(request) as Promise<Returns<Name>>;
    },
    async get(path: string) {
      await listening;
      return fetch(`http://127.0.0.1:${(site.address() as AddressInfo).port}${path}`);
    },
    async stop() {
      await listening;
      site.close().closeAllConnections();
      await parts.db.terminate();
      await deleteApp(app);
    },
  };
}
