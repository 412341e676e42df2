import { randomUUID } from 'node:crypto';
import { readInput } from '../../fields';
import { facts } from '../../texts/__tests__/sampleTrip';
import { watercraftSchema } from '../schema';

const read = changes =>
  readInput(watercraftSchema, { id: randomUUID(), ...facts.craft, ...changes });

test.each([
  ['name', '<b>Knot & "Co"</b>', '<b>Knot & "Co"</b>'],
  ['hullColour', ' Sea  Green', 'sea green'],
  ['hullId', 'home built 7', 'HOMEBUILT7'],
  ['registration', 'wn  1234 ab ', 'WN 1234 AB'],
  ['mmsi', '338 123 456', '338123456'],
  ['beaconId', '2dce8-4c3a2-ffbff', '2DCE84C3A2FFBFF'],
  ['safetyGear', ['flares', 'flares'], ['flares']],
  ['trimColour', '', undefined],
])('%s typed as %j is kept as %j', (field, typed, kept) => {
  expect(read({ [field]: typed })[field]).toEqual(kept);
});

test('a unit typed with the length beats the chosen one', () => {
  expect(read({ lengthValue: ` 17' 6" `, lengthUnit: 'm' })).toMatchObject({
    lengthValue: 17.5,
    lengthUnit: 'ft',
  });
});

test('reading a saved craft again changes nothing', () => {
  const saved = read({ hullId: 'GB-ABC00042-A3-99', lengthValue: '5,2 m' });
  expect(read(saved)).toEqual(saved);
});

test.each([
  [{ lengthValue: '17 6' }, 'Enter a length like'],
  [{ lengthValue: 0 }, 'Enter a length like'],
  [{ lengthValue: '520 m' }, 'at most 100 m or 330 ft'],
  [{ type: 'submarine' }, 'Choose the type'],
  [{ hullColour: ' ' }, 'Choose the hull colour'],
  [{ mmsi: '12345' }, '9 digits'],
  [{ radios: ['cb'] }, 'radios must be a list from'],
])('%j is refused with "%s"', (changes, message) => {
  expect(() => read(changes)).toThrow(message);
});
