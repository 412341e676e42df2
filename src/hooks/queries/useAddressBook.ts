import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { indexAddressBook, type AddressBookIndex } from '../../services/addressBookIndex';
import { QUERY_KEYS } from '../../services/queryCache';

export function useAddressBook(): UseQueryResult<AddressBookIndex> {
  const { addressBook } = useServices();
  return useQuery({
    // Under the permission's key, so that it reloads after the boater shares more in Settings.
    queryKey: [...QUERY_KEYS.permission, 'addressBook'],
    queryFn: async () => indexAddressBook(await addressBook.list()),
    gcTime: 0,
  });
}
