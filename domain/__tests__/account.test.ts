import { missingSetup } from '../account';

const ready = { profile: {}, watercraft: [{}], contacts: [{ textsEnabled: true }] };

test('a new account lacks every step', () => {
  expect(missingSetup({ profile: null, watercraft: [], contacts: [] })).toEqual([
    'profile',
    'watercraft',
    'contacts',
  ]);
});

test('a profile, a craft and a contact are enough', () => {
  expect(missingSetup(ready)).toEqual([]);
});

test('a contact with texts off does not count', () => {
  expect(missingSetup({ ...ready, contacts: [{ textsEnabled: false }] })).toEqual(['contacts']);
});
