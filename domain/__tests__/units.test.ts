import { formatDistance, unitsForRegion } from '../units';

test.each([
  [8.4, 'metric', '8 m'],
  [999.6, 'metric', '1 km'],
  [2440, 'metric', '2.4 km'],
  [12_600, 'metric', '13 km'],
  [8, 'imperial', '26 ft'],
  [3000, 'imperial', '1.9 mi'],
])('%d m in %s units reads %s', (metres, units, shown) => {
  expect(formatDistance(metres, units)).toBe(shown);
});

test.each([
  ['US', 'imperial'],
  ['NZ', 'metric'],
])('a phone in %s starts with %s units', (region, units) => {
  expect(unitsForRegion(region)).toBe(units);
});
