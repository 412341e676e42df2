import type { Returns } from '../../../domain/api';
import { readInput } from '../../../domain/fields';
import { profileSchema } from '../../../domain/profile';
import { Refusal } from '../../../domain/refusal';
import { toInstant } from '../../../domain/time';
import { isOpen } from '../../../domain/trip/trip';
import type { Session } from '../callable';
import { eraseUser } from '../signIn/users';
import { signInRef, watercraftOf } from '../store/documents';
import { tripsWithWorkLeft } from '../store/queries';
import { oldestFirst, readCurrentTrip, readOpenTrip, readUser } from '../store/reads';
import { presentTrip } from '../trips/present';
import { presentContact } from './contacts';

export async function getAccount(session: Session): Promise<Returns<'getAccount'>> {
  const { db, owner, clock, siteUrl } = session;
  const [user, fleet] = await Promise.all([readUser(db, owner), watercraftOf(owner).get()]);
  const trip = await readCurrentTrip(db, owner, user);
  return {
    profile: user.profile,
    watercraft: oldestFirst(fleet).map(craft => craft.data()),
    contacts: user.contacts.map(contact => presentContact(contact, trip)),
    openTrip: trip && isOpen(trip) ? presentTrip(trip, user.contacts, siteUrl) : null,
    now: toInstant(clock.now()),
  };
}

export async function saveProfile(
  { db, owner }: Session,
  input: unknown,
): Promise<Returns<'saveProfile'>> {
  const { region, ...profile } = readInput(profileSchema, input);
  await db.runTransaction(async transaction => {
    transaction.set(owner, { ...(await readUser(transaction, owner)), profile });
  });
  return profile;
}

export async function deleteAccount(session: Session): Promise<Returns<'deleteAccount'>> {
  const { db, owner } = session;
  // The user's own document goes first: without it, no other call can write anything.
  await db.runTransaction(async transaction => {
    const user = (await transaction.get(owner)).data();
    if (!user) return;
    if (await readOpenTrip(transaction, owner, user)) throw new Refusal('trip_still_open');
    const unfinished = await transaction.get(tripsWithWorkLeft(owner).limit(1));
    if (!unfinished.empty) throw new Refusal('all_clear_waiting');
    transaction.delete(owner);
    transaction.delete(signInRef(db, user.pushId));
  });
  await eraseUser(session, owner.id);
  return {};
}
