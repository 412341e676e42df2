import { readInput } from '../fields';
import { profileSchema } from '../profile';

const profile = {
  fullName: 'Sam Rivera',
  address: '1 Dock St',
  phone: '+12065550142',
  email: 'sam@example.com',
  units: 'metric',
};
const read = changes => readInput(profileSchema, { ...profile, ...changes });

test('a line break in a name becomes a space', () => {
  expect(read({ fullName: ' Sam\r\nRivera ' }).fullName).toBe('Sam Rivera');
});

test('an address keeps its lines', () => {
  expect(read({ address: '1 Dock St \r\n Seattle\n' }).address).toBe('1 Dock St\nSeattle');
});

test('a field outside the schema is dropped', () => {
  expect(read({ role: 'admin' })).toEqual(profile);
});

test('a value of the wrong kind is refused by name', () => {
  expect(() => read({ fullName: { first: 'Sam' } })).toThrow('Your name must be text.');
});

test.each(['Sam', 7, [[]]])('a request of %j is refused', input => {
  expect(() => readInput(profileSchema, input)).toThrow('The request must be an object.');
});
