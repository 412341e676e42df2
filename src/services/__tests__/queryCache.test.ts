import { memoryStorage } from '../../../test/fakes/memoryStorage';
import { openQueryCache, QUERY_KEYS } from '../queryCache';

async function afterRestart(fill) {
  const storage = memoryStorage();
  await fill((await openQueryCache(storage)).queries);
  await new Promise(resolve => setTimeout(resolve, 20));
  return (await openQueryCache(storage)).queries;
}

test('the account stays on the phone after a refresh fails', async () => {
  const restored = await afterRestart(async queries => {
    queries.setQueryData(QUERY_KEYS.account, { profile: 'Maya' });
    await queries.prefetchQuery({
      queryKey: QUERY_KEYS.account,
      queryFn: () => Promise.reject(new Error('No signal')),
      staleTime: 0,
    });
  });
  expect(restored.getQueryData(QUERY_KEYS.account)).toEqual({ profile: 'Maya' });
});

test('only the first page of History stays on the phone', async () => {
  const restored = await afterRestart(queries =>
    queries.setQueryData(QUERY_KEYS.history, {
      pages: ['first', 'second'],
      pageParams: ['', 'cursor'],
    }),
  );
  expect(restored.getQueryData(QUERY_KEYS.history)).toEqual({ pages: ['first'], pageParams: [''] });
});
