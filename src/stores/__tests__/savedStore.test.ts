import { memoryStorage } from '../../../test/fakes/memoryStorage';
import { openSavedStore } from '../savedStore';

const fail = () => Promise.reject(new Error('Disk trouble'));

test('changes made at the same moment all survive a restart', async () => {
  const storage = memoryStorage();
  const store = await openSavedStore(storage, 'list', []);

  await Promise.all(['a', 'b', 'c'].map(item => store.update(list => [...list, item])));

  expect((await openSavedStore(storage, 'list', [])).getState()).toEqual(['a', 'b', 'c']);
});

test('a change that could not be written is not shown', async () => {
  const store = await openSavedStore({ ...memoryStorage(), setItem: fail }, 'list', []);

  await expect(store.update(() => ['a'])).rejects.toThrow('Disk trouble');

  expect(store.getState()).toEqual([]);
});

test('a failed read is not taken for an empty store', async () => {
  await expect(openSavedStore({ ...memoryStorage(), getItem: fail }, 'list', [])).rejects.toThrow(
    'Disk trouble',
  );
});

test('a format from a later release is refused, so that it is never overwritten', async () => {
  const storage = memoryStorage(new Map([['list', '{"version":2,"state":[]}']]));
  await expect(openSavedStore(storage, 'list', [])).rejects.toThrow('unknown format 2');
});
