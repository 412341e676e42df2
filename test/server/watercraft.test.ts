import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createBoater } from './support/boater';
import { aCraft } from './support/samples';
import { refusal, serverForEachTest } from './support/scene';

const server = serverForEachTest();
let boater;

beforeEach(async () => {
  boater = await createBoater(server);
});

const save = changes => boater.call('saveWatercraft', { ...boater.craft, ...changes });
const fleet = async () => (await boater.call('getAccount')).watercraft;

describe('a watercraft', () => {
  it('keeps all that was typed, also what is unusual for its type', async () => {
    const extras = {
      name: '<b>Knot & "Co"</b>',
      engine: 'Electric pod',
      radios: ['hf'],
      safetyGear: ['life_raft'],
      vehicle: 'Green Subaru',
    };
    await save(extras);

    expect(await fleet()).toEqual([{ ...boater.craft, ...extras }]);
  });

  it('loses a field that is emptied', async () => {
    await save({ trimColour: 'black' });
    await save({ trimColour: '' });

    expect(await fleet()).toEqual([boater.craft]);
  });

  it('keeps its place in the list when it is edited', async () => {
    await save(aCraft({ name: 'Loon' }));
    await save({ name: 'Sea Otter' });

    expect((await fleet()).map(({ name }) => name)).toEqual(['Sea Otter', 'Loon']);
  });

  it('can be edited but not added at the limit of 20', async () => {
    for (let count = 1; count < 20; count++) await save(aCraft());

    await expect(save(aCraft())).rejects.toMatchObject(refusal('watercraft_limit'));
    await expect(save({ name: 'Sea Otter' })).resolves.toMatchObject({ name: 'Sea Otter' });
  });

  it('cannot be deleted during its trip', async () => {
    await boater.file();

    await expect(boater.call('deleteWatercraft', boater.craft)).rejects.toMatchObject(
      refusal('watercraft_in_use'),
    );
  });

  it('stays as it was on a finished trip', async () => {
    const trip = await boater.end(await boater.file());
    await save({ hullColour: 'red' });
    await boater.call('deleteWatercraft', boater.craft);

    expect((await boater.detail(trip)).trip.watercraft).toEqual(boater.craft);
  });
});

describe('its photo', () => {
  const picture = (width = 40, height = 30) =>
    sharp({ create: { width, height, channels: 3, background: 'yellow' } }).jpeg();
  const savePhoto = async image => save({ photo: (await image.toBuffer()).toString('base64') });
  const photoUri = async () => (await boater.call('getWatercraftPhoto', boater.craft)).photoUri;
  const stored = async () =>
    sharp(
      Buffer.from((await photoUri()).replace('data:image/jpeg;base64,', ''), 'base64'),
    ).metadata();

  it('is turned upright and shrunk', async () => {
    await savePhoto(picture(4000, 3000).withMetadata({ orientation: 6 }));

    expect(await stored()).toMatchObject({ format: 'jpeg', width: 960, height: 1280 });
  });

  it('loses its metadata', async () => {
    await savePhoto(picture().withExif({ IFD3: { GPSLatitude: '47/1 40/1 0/1' } }));

    expect(await stored()).not.toHaveProperty('exif');
  });

  it('fits a document even when it is pure grain', async () => {
    const grain = randomBytes(1280 * 1280).map(value => (value < 128 ? 0 : 255));
    await savePhoto(sharp(grain, { raw: { width: 1280, height: 1280, channels: 1 } }).png());

    expect((await stored()).size).toBeLessThan(1_000_000);
  });

  it('is kept by a save that does not mention it', async () => {
    const { photoId } = await savePhoto(picture());

    expect(await save({ name: 'Sea Otter' })).toMatchObject({ photoId });
  });

  it.each([
    ['null', () => save({ photo: null })],
    ['deleting the craft', () => boater.call('deleteWatercraft', boater.craft)],
  ])('is removed by %s', async (_, remove) => {
    await savePhoto(picture());
    await remove();

    expect(await photoUri()).toBeNull();
  });

  it.each([
    ['photo_unreadable', 'text', 'Dear diary'],
    [
      'photo_unreadable',
      'a drawing',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['photo_too_large', 'over 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1)],
  ])('is refused as %s when it is %s', async (reason, _, content) => {
    await expect(save({ photo: Buffer.from(content).toString('base64') })).rejects.toMatchObject(
      refusal(reason),
    );
  });

  it('is served to the holder of the link', async () => {
    await savePhoto(picture());
    const { shareToken } = await boater.file();

    expect((await server.get(`/t/${shareToken}/photo`)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  it('is not shown through the link of a trip that ended before it was taken', async () => {
    await savePhoto(picture());
    const { shareToken } = await boater.end(await boater.file());
    await savePhoto(picture(50, 50));

    expect(await (await server.get(`/t/${shareToken}`)).text()).not.toContain('/photo');
    expect((await server.get(`/t/${shareToken}/photo`)).status).toBe(404);
  });
});
