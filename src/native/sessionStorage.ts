import type { ReactNativeAsyncStorage } from 'firebase/auth';
import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStorage } from '../types/storage';

const HAS_RUN = 'hasRun';

/** The Keychain outlives the app, so a new install would start signed in as whoever had the last. */
async function forgetEarlierInstall(installMarks: KeyValueStorage): Promise<void> {
  if (await installMarks.getItem(HAS_RUN)) return;
  // Marked first, so that a failure here can never erase a later sign-in.
  await installMarks.setItem(HAS_RUN, 'true');
  await EncryptedStorage.clear();
}

/** Where Firebase Auth keeps the sign-in: iOS's Keychain, or Android's encrypted preferences. */
export function createSessionStorage(installMarks: KeyValueStorage): ReactNativeAsyncStorage {
  const opened = forgetEarlierInstall(installMarks).catch(error => {
    console.warn('An earlier sign-in may still be stored.', error);
  });

  async function getItem(key: string): Promise<string | null> {
    await opened;
    return (await EncryptedStorage.getItem(key)) ?? null;
  }

  return {
    getItem,

    async setItem(key, value) {
      await opened;
      await EncryptedStorage.setItem(key, value);
    },

    async removeItem(key) {
      // iOS rejects a key that is not there, which would make signing out fail.
      if ((await getItem(key)) !== null) await EncryptedStorage.removeItem(key);
    },
  };
}
