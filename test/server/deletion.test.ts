import sharp from 'sharp';
import { createBoater, signIn } from './support/boater';
import { aContact, aCraft, aPoint, PROFILE } from './support/samples';
import { minute, refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
const NOBODYS = ['system/lastSweep'];
let boater;
let trip;

beforeEach(async () => {
  boater = await createBoater(server);
  trip = await boater.file({ latest: aPoint(minute(0)) });
  await server.sweepAfter(90);
});

const deleteTrip = () => boater.call('deleteTrip', { tripId: trip.id });
const deleteAccount = () => boater.call('deleteAccount');

describe.each([
  ['a trip', deleteTrip],
  ['an account', deleteAccount],
])('%s cannot be deleted', (_, remove) => {
  it('while the trip is open', async () => {
    await expect(remove()).rejects.toMatchObject(refusal('trip_still_open'));
  });

  it('while an all-clear is waiting', async () => {
    server.sms.fail();
    await boater.end(trip);

    await expect(remove()).rejects.toMatchObject(refusal('all_clear_waiting'));
  });
});

describe('a deleted trip', () => {
  beforeEach(async () => {
    await boater.end(trip);
    await deleteTrip();
  });

  it('leaves nothing but its id', async () => {
    const left = Object.entries(await server.everything()).filter(([path]) =>
      path.includes(trip.id),
    );

    expect(left).toEqual([[`users/${boater.uid}/closedTrips/${trip.id}`, { deleted: true }]]);
  });

  it('has a link that is not found', async () => {
    expect((await server.get(`/t/${trip.shareToken}`)).status).toBe(404);
  });

  it('can be deleted again', async () => {
    expect(await deleteTrip()).toEqual({});
  });

  it.each([
    ['filing', () => boater.file({ id: trip.id })],
    ['extending', () => boater.extend(trip, minute(200))],
    ['ending', () => boater.end(trip)],
    ['an upload', () => boater.upload(trip, [aPoint(minute(5))])],
  ])('is not brought back by %s', async (_, request) => {
    await expect(request()).rejects.toMatchObject(refusal('trip_missing'));
  });
});

describe('a deleted account', () => {
  beforeEach(async () => {
    const photo = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    await boater.call('saveWatercraft', aCraft({ photo: photo.toString('base64') }));
    await boater.end(trip);
    await boater.end(boater.plan()).catch(() => {});
  });

  async function cutShort() {
    jest.spyOn(server.db, 'recursiveDelete').mockRejectedValueOnce(new Error('Gone'));
    await deleteAccount().catch(() => {});
  }

  it('leaves nothing in any collection, and no Auth user', async () => {
    await deleteAccount();

    expect(Object.keys(await server.everything())).toEqual(NOBODYS);
    expect((await server.auth.listUsers()).users).toEqual([]);
  });

  it("leaves other people's trips alone", async () => {
    const other = await createBoater(server);
    const theirs = await other.file();
    await deleteAccount();

    expect((await other.call('getAccount')).openTrip).toEqual(theirs);
  });

  it('can be deleted again', async () => {
    await deleteAccount();

    expect(await deleteAccount()).toEqual({});
  });

  it('is finished by a second run if the first was cut short', async () => {
    await cutShort();
    await deleteAccount();

    expect(Object.keys(await server.everything())).toEqual(NOBODYS);
  });

  it('is finished by signing in again if it was cut short', async () => {
    await cutShort();
    await signIn(server, boater.email);

    expect(JSON.stringify(await server.everything())).not.toContain(boater.uid);
  });

  it('has dead links even if it was cut short', async () => {
    await cutShort();

    expect((await server.get(`/t/${trip.shareToken}`)).status).toBe(404);
  });

  it('gets nothing back through a token from before', async () => {
    await deleteAccount();

    const results = await Promise.allSettled([
      boater.call('getAccount'),
      boater.call('saveProfile', PROFILE),
      boater.call('saveWatercraft', aCraft()),
      boater.call('saveContact', aContact()),
      boater.file(),
      boater.end(trip),
      boater.upload(trip, [aPoint(minute(5))]),
      deleteTrip(),
    ]);
    expect(results).toMatchObject(results.map(() => ({ reason: refusal('account_deleted') })));
    expect(Object.keys(await server.everything())).toEqual(NOBODYS);
  });
});
