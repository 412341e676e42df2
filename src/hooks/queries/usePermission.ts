import { useQuery } from '@tanstack/react-query';
import { useServices, useUser } from '../../context/ServicesContext';
import { QUERY_KEYS } from '../../services/queryCache';
import type { PermissionKind, PermissionState } from '../../types/permissions';

interface Permission {
  /** Undefined for the moment that it takes to check. */
  state: PermissionState | undefined;
  request(): Promise<PermissionState>;
  openSettings(): Promise<void>;
}

export function usePermission(kind: PermissionKind): Permission {
  const { permissions } = useServices();
  const { queries, trips } = useUser();
  const queryKey = [...QUERY_KEYS.permission, kind];
  const { data: state } = useQuery({ queryKey, queryFn: () => permissions.check(kind) });

  return {
    state,
    async request() {
      const answer = await permissions.request(kind);
      // Closing the prompt sets off a check, and on Android only a request can see "blocked".
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, answer);
      await trips.renew();
      return answer;
    },
    openSettings: () => permissions.openSettings(kind),
  };
}
