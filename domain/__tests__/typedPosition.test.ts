import fc from 'fast-check';
import { formatPosition } from '../position';
import { parsePosition } from '../typedPosition';

const near = (lat, lon) => ({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });

test.each([
  '47.5385, -122.493',
  '47.5385,-122.493',
  '47.5385 -122.493',
  '(47.5385, −122.493)',
  '47,5385 -122,493',
  '47,5385; -122,493',
  '47.5385° N, 122.493° W',
  '47 32.310N 122 29.580W',
  '47 32,31 n 122 29,58 w',
  '47-32.310N 122-29.580W',
  "N47°32.310' W122°29.580'",
  '47°32′18.6″N 122°29′34.8″W',
  '\u200e47.5385,\u00a0-122.493 ',
])('%s is Blake Island', typed => {
  expect(parsePosition(typed)).toEqual(near(47.5385, -122.493));
});

test('half a degree south and west keeps both signs', () => {
  expect(parsePosition('-0.5, -0.5')).toEqual({ lat: -0.5, lon: -0.5 });
});

test.each([
  ['a name', 'Pier 39'],
  ['a latitude alone', '47 32.310'],
  ['a latitude alone, with a decimal comma', '47,53'],
  ['longitude first', '-122.493, 47.5385'],
  ['more than 59 minutes', '47 72.3N 122 29.5W'],
  ['the null position', '0, 0'],
])('%s is not taken for a position', (_, typed) => {
  expect(parsePosition(typed)).toBeUndefined();
});

test('any position in our own texts reads back', () => {
  const angle = bound =>
    fc.double({ min: -bound, max: bound, noNaN: true }).filter(value => Math.abs(value) > 0.001);
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lon) => {
      expect(parsePosition(formatPosition({ lat, lon }))).toEqual(near(lat, lon));
    }),
    { seed: 1 },
  );
});
