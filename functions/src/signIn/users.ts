import { toInstant } from '../../../domain/time';
import type { Dependencies } from '../dependencies';
import { userRef } from '../store/documents';

function unlessNotFound(error: { code?: string }): undefined {
  if (error.code !== 'auth/user-not-found') throw error;
}

/** The Auth user goes last, so that a run which is cut short can be repeated. */
export async function eraseUser({ db, auth }: Dependencies, uid: string): Promise<void> {
  await db.recursiveDelete(userRef(db, uid));
  await auth.deleteUser(uid).catch(unlessNotFound);
}

export async function findOrCreateUser(dependencies: Dependencies, email: string): Promise<string> {
  const { db, auth, clock } = dependencies;
  const known = await auth.getUserByEmail(email).catch(unlessNotFound);
  if (known) {
    const user = (await userRef(db, known.uid).get()).data();
    if (user?.pushId === email) return known.uid;
    if (user) {
      // Auth can let a client set its own address, so someone may have claimed one they do not own.
      await auth.updateUser(known.uid, { email: `${known.uid}@unproven.invalid` });
    } else {
      // An Auth user with no document is what an interrupted deletion leaves behind.
      await eraseUser(dependencies, known.uid);
    }
  }

  const { uid } = await auth.createUser({ email, emailVerified: true });
  await userRef(db, uid).create({
    pushId: email,
    createdAt: toInstant(clock.now()),
    profile: null,
    contacts: [],
    planTimes: [],
    extraTextTimes: [],
  });
  return uid;
}
