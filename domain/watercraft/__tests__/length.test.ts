import { formatLength, parseLength } from '../length';

test.each([
  ['5,2', 'm', '5.2 m'],
  ['17', 'ft', '17 ft'],
  ["17'", 'm', '17 ft'],
  [`17' 6"`, 'm', '17.5 ft'],
  ['17’6”', 'm', '17.5 ft'],
  ['17 ft 6 in', 'm', '17.5 ft'],
  ['17½ Feet', 'm', '17.5 ft'],
  ['17 1/2', 'ft', '17.5 ft'],
  ['5.2 m', 'ft', '5.2 m'],
  ['5,2 meters', 'ft', '5.2 m'],
  ['520cm', 'ft', '5.2 m'],
])('%s typed with %s chosen is %s', (typed, unit, shown) => {
  expect(formatLength(parseLength(typed, unit))).toBe(shown);
});

test.each(['', 'long', '17 6', '-5', '16-17', `17' 14"`, '5.2.1'])(
  '%j is not guessed at',
  typed => {
    expect(parseLength(typed, 'ft')).toBeUndefined();
  },
);

test.each([
  [17, 'ft', 'm', '5.2 m'],
  [3.2, 'm', 'ft', '10.5 ft'],
])('%d %s in %s is %s', (lengthValue, lengthUnit, unit, shown) => {
  expect(formatLength({ lengthValue, lengthUnit }, unit)).toBe(shown);
});
