import { createBoater } from './support/boater';
import { aContact, aCraft, aPoint, PROFILE } from './support/samples';
import { minute, refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const PUBLIC = ['requestCode', 'verifyCode', 'sweep', 'getTripView', 'health'];
let boater;
let trip;

/** A valid request to each function, which names the boater's own things. */
const REQUESTS = {
  getAccount: () => ({}),
  saveProfile: () => ({ ...PROFILE, fullName: 'Someone Else' }),
  saveWatercraft: () => aCraft({ id: boater.craft.id, name: 'Renamed' }),
  getWatercraftPhoto: () => ({ id: boater.craft.id }),
  deleteWatercraft: () => ({ id: boater.craft.id }),
  saveContact: () => aContact({ id: boater.contacts[0].id }),
  deleteContact: () => ({ id: boater.contacts[0].id }),
  sendTestText: () => ({ contactId: boater.contacts[0].id }),
  deleteAccount: () => ({}),
  fileTrip: () => boater.plan({ ends: [boater.endOf(trip)] }),
  uploadPoints: () => ({ tripId: trip.id, points: [aPoint(minute(0))] }),
  extendTrip: () => ({ tripId: trip.id, expectedReturnAt: minute(200) }),
  endTrip: () => boater.endOf(trip),
  listTrips: () => ({ cursor: undefined }),
  getTrip: () => ({ tripId: trip.id }),
  deleteTrip: () => ({ tripId: trip.id }),
};
const NAMES = Object.keys(REQUESTS);

const outcomeOf = promise => promise.catch(error => error.details?.reason ?? 'crashed');

it('has a request here for every function that needs a sign-in', () => {
  expect([...NAMES, ...PUBLIC].sort()).toEqual(Object.keys(server.functions).sort());
});

it.each(NAMES)('%s refuses a missing sign-in', async name => {
  await expect(server.call(name)).rejects.toMatchObject({
    code: 'unauthenticated',
    ...refusal('signed_out'),
  });
});

it('gives a fault no reason, so that the app tries again', async () => {
  jest.spyOn(server.db, 'runTransaction').mockRejectedValue(new Error('Gone'));

  await expect(server.call('requestCode', PROFILE)).rejects.toMatchObject({
    code: 'internal',
    details: undefined,
  });
});

describe('with a trip open', () => {
  beforeEach(async () => {
    boater = await createBoater(server);
    trip = await boater.file();
  });

  const boatersData = async () =>
    Object.entries(await server.everything()).filter(([path]) => path.includes(boater.uid));

  it.each(NAMES)("%s neither shows nor changes another user's data", async name => {
    await server.db
      .doc(`users/${boater.uid}/photos/${boater.craft.id}`)
      .set({ jpeg: Buffer.from('photo') });
    const stranger = await createBoater(server);
    const before = await boatersData();

    const outcome = await outcomeOf(
      stranger.call(name, { ...REQUESTS[name](), uid: boater.uid, userId: boater.uid }),
    );
    expect(JSON.stringify(outcome)).not.toMatch(
      new RegExp(`${trip.shareToken}|data:image|crashed`),
    );
    expect(await boatersData()).toEqual(before);
  });

  it('every function refuses a request or a field of the wrong kind, and changes nothing', async () => {
    const { getAccount, deleteAccount, ...withInput } = REQUESTS;
    const requests = {
      ...withInput,
      requestCode: () => ({ email: boater.email }),
      verifyCode: () => ({ email: boater.email, code: '123456' }),
    };
    const before = await server.everything();

    for (const [name, valid] of Object.entries(requests)) {
      const badFields = Object.keys(valid()).flatMap(field =>
        [{ odd: [] }, { toString: 1 }].map(value => ({ ...valid(), [field]: value })),
      );
      for (const request of ['text', 7, [[]], ...badFields]) {
        expect([name, request, await outcomeOf(boater.call(name, request))]).toEqual([
          name,
          request,
          'invalid_input',
        ]);
      }
    }
    expect(await server.everything()).toEqual(before);
  });

  it('no field outside a schema is stored', async () => {
    const extras = {
      role: 'smuggled',
      paid: 'smuggled',
      status: 'smuggled',
      shareToken: 'smuggled',
      pushId: 'smuggled',
      photoId: 'smuggled',
    };
    for (const name of ['saveProfile', 'saveWatercraft', 'saveContact', 'extendTrip']) {
      await boater.call(name, { ...REQUESTS[name](), ...extras });
    }
    await boater.file({
      ...extras,
      start: { ...trip.start, ...extras },
      latest: aPoint(minute(0), extras),
      ends: [trip, boater.plan()].map(earlier => ({ ...boater.endOf(earlier), ...extras })),
    });

    expect(JSON.stringify(await server.everything())).not.toContain('smuggled');
  });
});
