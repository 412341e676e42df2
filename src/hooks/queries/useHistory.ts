import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Returns } from '../../../domain/api';
import type { Trip } from '../../../domain/trip/trip';
import { useUser } from '../../context/ServicesContext';
import { QUERY_KEYS } from '../../services/queryCache';

export function useHistory(): UseInfiniteQueryResult<Trip[]> {
  const { call } = useUser();
  return useInfiniteQuery({
    queryKey: QUERY_KEYS.history,
    queryFn: ({ pageParam }) => call('listTrips', { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.trips),
    // Tabs stay mounted behind other screens, where a refresh would only use up the signal.
    subscribed: useIsFocused(),
  });
}

export function useTripDetail(tripId: string, enabled = true): UseQueryResult<Returns<'getTrip'>> {
  const { call } = useUser();
  return useQuery({
    queryKey: [...QUERY_KEYS.tripDetail, tripId],
    queryFn: () => call('getTrip', { tripId }),
    staleTime: 0,
    enabled,
  });
}

export function useDeleteTrip(): (tripId: string) => Promise<void> {
  const { call, queries } = useUser();
  return async tripId => {
    await call('deleteTrip', { tripId });
    await queries.cancelQueries({ queryKey: QUERY_KEYS.history });
    queries.setQueryData<InfiniteData<Returns<'listTrips'>>>(
      QUERY_KEYS.history,
      history =>
        history && {
          ...history,
          pages: history.pages.map(page => ({
            ...page,
            trips: page.trips.filter(trip => trip.id !== tripId),
          })),
        },
    );
  };
}
