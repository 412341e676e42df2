import placesByArea from '../../assets/places.json';
import { createPlaceSearch } from '../placeSearch';

const { search } = createPlaceSearch();
const SEATTLE = { lat: 47.6, lon: -122.3 };
const BOSTON = { lat: 42.4, lon: -71.1 };

test('the nearest namesake comes first', () => {
  expect(search('portland', BOSTON)[0].area).toBe('ME, United States');
  expect(search('portland', SEATTLE)[0].area).toBe('OR, United States');
});

test.each([
  'FRIDAY HARBOR',
  '  frídäy   harb',
  'harbor friday',
  'Friday Harbor, WA',
  'friday harbour',
])('“%s” finds Friday Harbor', typed => {
  expect(search(typed, SEATTLE)[0]).toMatchObject({
    label: 'Friday Harbor',
    lat: expect.closeTo(48.55, 1),
    lon: expect.closeTo(-123.01, 1),
  });
});

test('a typed position is the one result', () => {
  expect(search('47.5385, -122.493')).toEqual([
    { label: '47 32.310N 122 29.580W', lat: 47.5385, lon: -122.493 },
  ]);
});

test('punctuation alone finds nothing', () => {
  expect(search(' . ')).toEqual([]);
});

test('the bundled list is under 400 KB', () => {
  expect(Buffer.byteLength(JSON.stringify(placesByArea))).toBeLessThan(400_000);
});
