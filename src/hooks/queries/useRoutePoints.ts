import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { inTimeOrder } from '../../../domain/trip/points';
import type { TrackPoint } from '../../../domain/trip/trip';
import { useUser } from '../../context/ServicesContext';
import { QUERY_KEYS } from '../../services/queryCache';
import { useTripDetail } from './useHistory';

/** The route so far, oldest first: this phone's points, and the server's if another phone began it. */
export function useRoutePoints({
  plan,
  pointsRecorded,
  filedElsewhere = false,
}: LocalTrip): TrackPoint[] {
  const { trips } = useUser();
  const fromServer = useTripDetail(plan.id, filedElsewhere).data?.points;
  const { data: fromPhone } = useQuery({
    queryKey: [...QUERY_KEYS.route, plan.id, pointsRecorded],
    queryFn: () => trips.points.read(plan.id, 0, pointsRecorded),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return useMemo(() => {
    const byId = new Map(
      [...(fromServer ?? []), ...(fromPhone ?? [])].map(point => [point.id, point]),
    );
    return inTimeOrder([...byId.values()]);
  }, [fromServer, fromPhone]);
}
