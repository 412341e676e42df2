import { skipToken, useQuery } from '@tanstack/react-query';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useUser } from '../../context/ServicesContext';
import { QUERY_KEYS } from '../../services/queryCache';

/** The photo's URI, once it has loaded. */
export function useCraftPhoto(craft: Watercraft | undefined): string | undefined {
  const { call } = useUser();
  const { data } = useQuery({
    queryKey: [...QUERY_KEYS.photo, craft?.photoId],
    queryFn: craft?.photoId ? () => call('getWatercraftPhoto', { id: craft.id }) : skipToken,
    staleTime: Infinity,
  });
  return data?.photoUri ?? undefined;
}
