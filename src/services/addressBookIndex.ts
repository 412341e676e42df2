import { searchKey } from '../../domain/typedText';
import type { AddressBookEntry } from '../types/systemUi';

export interface AddressBookIndex {
  /** Everyone whose name or number holds each typed word, in name order. */
  search(typed: string): AddressBookEntry[];
}

export function indexAddressBook(entries: AddressBookEntry[]): AddressBookIndex {
  const indexed = entries
    .map(entry => {
      const numbers = entry.phones.map(({ number }) => number.replace(/\D/g, ''));
      return { entry, key: [searchKey(entry.name), ...numbers].join(' ') };
    })
    // localeCompare takes seconds over a large address book on Android.
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  return {
    search(typed) {
      const words = searchKey(typed.replace('+', '')).split(' ');
      return indexed
        .filter(({ key }) => words.every(word => key.includes(word)))
        .map(({ entry }) => entry);
    },
  };
}
