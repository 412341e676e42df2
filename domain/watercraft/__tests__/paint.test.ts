import { paintFor, PAINTS } from '../paint';

test.each([
  ['Dark Green', PAINTS.green],
  ['off-white', PAINTS.white],
  ['gray', PAINTS.grey],
  ['camouflage', undefined],
  ['constructor', undefined],
])('“%s” is drawn in %s', (words, paint) => {
  expect(paintFor(words)).toBe(paint);
});
