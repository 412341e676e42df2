import { formatPosition, isOnEarth } from '../position';

test.each([
  [47.5385, -122.493, '47 32.310N 122 29.580W'],
  [32.9999999, -0.5, '33 00.000N 000 30.000W'],
  [-6.05, 179.99, '06 03.000S 179 59.400E'],
])('(%d, %d) reads %s', (lat, lon, shown) => {
  expect(formatPosition({ lat, lon })).toBe(shown);
});

test.each([
  [0, 0],
  [90.1, 10],
  [10, -180.1],
  [NaN, 10],
])('(%d, %d) is not a real position', (lat, lon) => {
  expect(isOnEarth({ lat, lon })).toBe(false);
});

test.each([
  [51.5, 0],
  [0, 6.5],
  [-16.8, 180],
])('(%d, %d) is a real position', (lat, lon) => {
  expect(isOnEarth({ lat, lon })).toBe(true);
});
