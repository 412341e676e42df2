import Contacts from 'react-native-contacts';
import { addressBook } from '../addressBook';

jest.mock('react-native-contacts', () => ({ getAllWithoutPhotos: jest.fn() }));

const PHONES = [{ label: 'mobile', number: '(206) 555-0142' }];

function listOne(fields) {
  const contact = { recordID: '7', phoneNumbers: PHONES, emailAddresses: [], ...fields };
  Contacts.getAllWithoutPhotos.mockResolvedValue([contact]);
  return addressBook.list();
}

test('an entry has the numbers as stored and the first e-mail address', async () => {
  const emailAddresses = [{ email: 'ana@example.com' }, { email: 'work@example.com' }];
  expect(await listOne({ displayName: 'Ana', emailAddresses })).toEqual([
    { id: '7', name: 'Ana', phones: PHONES, email: 'ana@example.com' },
  ]);
});

test.each([
  [{ givenName: 'Ana', familyName: 'Ruiz' }, 'Ana Ruiz'],
  [{ givenName: 'Ana', familyName: null }, 'Ana'],
  [{ givenName: '', company: 'Harbour Office' }, 'Harbour Office'],
  [{}, '(206) 555-0142'],
])('%j is named %s', async (fields, name) => {
  expect(await listOne(fields)).toMatchObject([{ name }]);
});

test('someone with no number is left out', async () => {
  expect(await listOne({ phoneNumbers: [] })).toEqual([]);
});
