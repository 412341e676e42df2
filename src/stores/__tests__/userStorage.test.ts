import { memoryStorage } from '../../../test/fakes/memoryStorage';
import { userStorage } from '../userStorage';

test('one user cannot read what another stored on the same phone', async () => {
  const storage = memoryStorage();
  await userStorage(storage, 'maya').setItem('trips', 'hers');
  expect(await userStorage(storage, 'jonah').getItem('trips')).toBeNull();
});

test('a write that comes after signing out stores nothing', async () => {
  const storage = memoryStorage();
  const mayas = userStorage(storage, 'maya');

  mayas.seal();
  await mayas.setItem('trips', 'hers');

  expect(storage.items.size).toBe(0);
});
