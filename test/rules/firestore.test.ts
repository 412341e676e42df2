import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

const OWNED = [
  'users/maya',
  'users/maya/watercraft/otter',
  'users/maya/photos/otter',
  'users/maya/trips/today',
  'users/maya/trips/today/route/000',
  'users/maya/trips/today/alertLog/first',
  'users/maya/closedTrips/yesterday',
];
const SERVER_ONLY = ['signIns/maya', 'system/lastSweep'];
const DENIED = { code: 'permission-denied' };

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const db = context.firestore();
    await Promise.all(
      [...OWNED, ...SERVER_ONLY].map(path => setDoc(doc(db, path), { stored: true })),
    );
  });
  clients = {
    'the owner': environment.authenticatedContext('maya').firestore(),
    'a stranger': environment.authenticatedContext('sam').firestore(),
    'a signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe.each(['the owner', 'a stranger', 'a signed-out client'])('%s', who => {
  it.each([...OWNED, ...SERVER_ONLY])('cannot write %s', async path => {
    await expect(setDoc(doc(clients[who], `${path}-new`), {})).rejects.toMatchObject(DENIED);
    await expect(updateDoc(doc(clients[who], path), { stored: false })).rejects.toMatchObject(
      DENIED,
    );
    await expect(deleteDoc(doc(clients[who], path))).rejects.toMatchObject(DENIED);
  });

  it.each(SERVER_ONLY)('cannot read %s', async path => {
    await expect(getDoc(doc(clients[who], path))).rejects.toMatchObject(DENIED);
  });

  it("cannot list the users or everyone's trips", async () => {
    await expect(getDocs(collection(clients[who], 'users'))).rejects.toMatchObject(DENIED);
    await expect(getDocs(collectionGroup(clients[who], 'trips'))).rejects.toMatchObject(DENIED);
  });
});

describe.each(OWNED)('%s', path => {
  it('can be read by the owner', async () => {
    expect((await getDoc(doc(clients['the owner'], path))).data()).toEqual({ stored: true });
  });

  it.each(['a stranger', 'a signed-out client'])('cannot be read by %s', async who => {
    await expect(getDoc(doc(clients[who], path))).rejects.toMatchObject(DENIED);
  });
});

it.each([
  ['a status', 'users/maya/trips/today', { status: 'ended' }],
  ['a role', 'users/maya', { role: 'admin' }],
  ['a paid flag', 'users/maya', { paid: true }],
])('keeps the owner from writing %s', async (_, path, fields) => {
  await expect(updateDoc(doc(clients['the owner'], path), fields)).rejects.toMatchObject(DENIED);
});
