import type { Returns } from '../../../domain/api';
import { readInput } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { watercraftSchema } from '../../../domain/watercraft/schema';
import { readId, type Session } from '../callable';
import { photosOf, tripsOf, watercraftOf } from '../store/documents';
import { readOpenTrip, readUser } from '../store/reads';
import { preparePhoto } from './photo';

export async function saveWatercraft(
  { db, owner }: Session,
  input: unknown,
): Promise<Returns<'saveWatercraft'>> {
  const { photo: sentPhoto, ...facts } = readInput(watercraftSchema, input);
  const photo = typeof sentPhoto === 'string' ? await preparePhoto(sentPhoto) : sentPhoto;
  const ref = watercraftOf(owner).doc(facts.id);

  return db.runTransaction(async transaction => {
    const trip = await readOpenTrip(transaction, owner, await readUser(transaction, owner));
    const old = (await transaction.get(ref)).data();
    if (!old) {
      const fleet = await transaction.get(watercraftOf(owner).select());
      if (fleet.size >= LIMITS.watercraft) throw new Refusal('watercraft_limit');
    }

    const watercraft = { ...facts, photoId: photo === undefined ? old?.photoId : photo?.photoId };
    transaction.set(ref, watercraft);
    if (photo) transaction.set(photosOf(owner).doc(facts.id), photo);
    if (photo === null) transaction.delete(photosOf(owner).doc(facts.id));
    if (trip?.watercraftId === facts.id) {
      transaction.set(tripsOf(owner).doc(trip.id), { ...trip, watercraft });
    }
    return watercraft;
  });
}

export async function getWatercraftPhoto(
  { db, owner }: Session,
  input: unknown,
): Promise<Returns<'getWatercraftPhoto'>> {
  const ref = photosOf(owner).doc(readId(input, 'id'));
  const [photo] = await Promise.all([ref.get(), readUser(db, owner)]);
  const jpeg = photo.data()?.jpeg;
  return { photoUri: jpeg ? `data:image/jpeg;base64,${jpeg.toString('base64')}` : null };
}

export async function deleteWatercraft(
  { db, owner }: Session,
  input: unknown,
): Promise<Returns<'deleteWatercraft'>> {
  const id = readId(input, 'id');
  await db.runTransaction(async transaction => {
    const trip = await readOpenTrip(transaction, owner, await readUser(transaction, owner));
    if (trip?.watercraftId === id) throw new Refusal('watercraft_in_use');
    transaction.delete(watercraftOf(owner).doc(id));
    transaction.delete(photosOf(owner).doc(id));
  });
  return {};
}
