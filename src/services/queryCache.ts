import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { MINUTE } from '../../domain/time';
import type { KeyValueStorage } from '../types/storage';
import { inBackground } from './inBackground';

/** Everything here can be fetched again, so raising this simply drops the older copy. */
const FORMAT_VERSION = '1';

export const QUERY_KEYS = {
  account: ['account'],
  history: ['history'],
  tripDetail: ['tripDetail'],
  route: ['route'],
  photo: ['photo'],
  ownPosition: ['ownPosition'],
  permission: ['permission'],
} as const;

// The cache is one storage entry, which Android limits in size. So routes and photos stay out,
// and history keeps only its first page.
const KEPT_ON_PHONE: unknown[] = [...QUERY_KEYS.account, ...QUERY_KEYS.history];

export async function openQueryCache(
  storage: KeyValueStorage,
): Promise<{ queries: QueryClient; stopSaving: () => void }> {
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: MINUTE, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const [stopSaving, restored] = persistQueryClient({
    queryClient: queries,
    persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 0 }),
    buster: FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps only successes, which would drop the account after one failed refresh.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        KEPT_ON_PHONE.includes(queryKey[0]) && state.data !== undefined,
      serializeData: data =>
        data.pages
          ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
          : data,
    },
  });
  await inBackground(restored);
  return { queries, stopSaving };
}
