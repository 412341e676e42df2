import Contacts, { type Contact } from 'react-native-contacts';
import type { AddressBook, AddressBookEntry } from '../types/systemUi';

function nameOf({ displayName, givenName, familyName, company, phoneNumbers }: Contact): string {
  // Only Android has `displayName`.
  const personalName = displayName || [givenName, familyName].filter(Boolean).join(' ');
  return personalName || company || phoneNumbers[0].number;
}

function toEntry(contact: Contact): AddressBookEntry {
  return {
    id: contact.recordID,
    name: nameOf(contact),
    phones: contact.phoneNumbers.map(({ label, number }) => ({ label: label ?? '', number })),
    email: contact.emailAddresses[0]?.email,
  };
}

export const addressBook: AddressBook = {
  async list() {
    const contacts = await Contacts.getAllWithoutPhotos();
    return contacts.filter(contact => contact.phoneNumbers.length > 0).map(toEntry);
  },
};
