import { readInput } from '../../fields';
import { facts } from '../../texts/__tests__/sampleTrip';
import { planChoicesSchema } from '../schema';

const read = changes => readInput(planChoicesSchema, { ...facts.plan, ...changes });

test('a time with any offset is kept in UTC', () => {
  expect(read({ expectedReturnAt: '2027-07-10T18:00-07:00' }).expectedReturnAt).toBe(
    '2027-07-11T01:00:00.000Z',
  );
});

test('notes keep their lines', () => {
  expect(read({ notes: 'North side.\r\nBack by the ferry. ' }).notes).toBe(
    'North side.\nBack by the ferry.',
  );
});

test('notes past their limit are refused with it', () => {
  expect(() => read({ notes: 'a'.repeat(501) })).toThrow('at most 500 characters');
});

test('people aboard can come as typed text', () => {
  expect(read({ peopleAboard: ' 2 ' }).peopleAboard).toBe(2);
});

test.each([
  [{ expectedReturnAt: '2027-07-10T18:00' }, 'with its offset'],
  [{ expectedReturnAt: '2027-02-30T18:00Z' }, 'ISO 8601'],
  [{ expectedReturnAt: '2027-07-10T18:00+99:99' }, 'ISO 8601'],
  [{ peopleAboard: 0 }, 'from 1 to 99'],
  [{ peopleAboard: 100 }, 'from 1 to 99'],
  [{ peopleAboard: 1.5 }, 'from 1 to 99'],
  [{ start: undefined }, 'Choose where you start.'],
  [{ destination: null }, 'Choose where you are going.'],
  [{ start: { label: 'Swapped', lat: -122, lon: 47 } }, 'Latitude must be'],
])('%j is refused with "%s"', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});
