import EncryptedStorage from 'react-native-encrypted-storage';
import { createSessionStorage } from '../sessionStorage';

jest.mock('react-native-encrypted-storage', () => ({ __esModule: true, default: {} }));

function newInstall() {
  const marks = new Map();
  return {
    getItem: async key => marks.get(key) ?? null,
    setItem: async (key, value) => marks.set(key, value),
  };
}

beforeEach(() => {
  const keychain = new Map();
  Object.assign(EncryptedStorage, {
    getItem: async key => keychain.get(key),
    setItem: async (key, value) => keychain.set(key, value),
    clear: async () => keychain.clear(),
    async removeItem(key) {
      if (!keychain.delete(key)) throw new Error('-25300');
    },
  });
});

test('a sign-in survives a restart', async () => {
  const install = newInstall();
  await createSessionStorage(install).setItem('user', 'ana');
  expect(await createSessionStorage(install).getItem('user')).toBe('ana');
});

test('a sign-in does not survive a reinstall', async () => {
  await createSessionStorage(newInstall()).setItem('user', 'ana');
  expect(await createSessionStorage(newInstall()).getItem('user')).toBeNull();
});

test('a sign-in is kept when the install mark cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await createSessionStorage(newInstall()).setItem('user', 'ana');
  const unreadable = { getItem: () => Promise.reject(new Error('Database locked')) };
  expect(await createSessionStorage(unreadable).getItem('user')).toBe('ana');
});

test('a removed sign-in is gone', async () => {
  const storage = createSessionStorage(newInstall());
  await storage.setItem('user', 'ana');
  await storage.removeItem('user');
  expect(await storage.getItem('user')).toBeNull();
});

test('removing what is not there does not reject', async () => {
  await expect(createSessionStorage(newInstall()).removeItem('user')).resolves.toBeUndefined();
});
