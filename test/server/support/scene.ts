import { MINUTE, toInstant } from '../../../domain/time';
import { createServer, START } from './server';

/** The instant this many minutes after a test's start. A plan filed then is due at 60, and alerts at 90. */
export const minute = minutes => toInstant(START + minutes * MINUTE);

export const refusal = reason => ({ details: { reason } });

const KINDS = { plan: /^Float plan/, overdue: /^OVERDUE/, allClear: /tell them now/ };

async function documentsUnder(parent) {
  const found = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const data = (await ref.get()).data();
      Object.assign(found, data && { [ref.path]: data }, await documentsUnder(ref));
    }
  }
  return found;
}

/** A server, with ways to ask what it has sent and stored. */
export function createScene() {
  const server = {
    ...createServer(),
    texts: kind => server.sms.sent.filter(({ body }) => KINDS[kind].test(body)),
    readersOf: kind =>
      server
        .texts(kind)
        .map(({ to }) => to)
        .sort(),
    /** The kinds of text that one number got, in order. */
    storyOf: phone =>
      server.sms.sent
        .filter(({ to }) => to === phone)
        .map(({ body }) => Object.keys(KINDS).find(kind => KINDS[kind].test(body))),
    /** Every document in the database, by its path. */
    everything: () => documentsUnder(server.db),
    async sweepEachMinute(minutes) {
      for (let done = 0; done < minutes; done++) await server.sweepAfter(1);
    },
  };
  return server;
}

export function serverForEachTest() {
  const server = {};
  beforeEach(() => {
    Object.assign(server, createScene());
  });
  afterEach(() => server.stop());
  return server;
}
