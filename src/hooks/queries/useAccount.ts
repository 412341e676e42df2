import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account } from '../../../domain/account';
import { useUser } from '../../context/ServicesContext';

/** Refreshed at launch, on return to the app and on reconnect, not by each screen that shows it. */
export function useAccount(): UseQueryResult<Account> {
  return useQuery({ ...useUser().account.query, staleTime: Infinity });
}
