import example from '../../../app-settings.example.json';
import { readAppSettings } from '../appSettings';

const FILLED_IN = {
  firebaseProjectId: 'ashore',
  firebaseApiKey: 'key',
  functionsUrl: 'https://functions.example.com',
  siteUrl: 'https://example.com',
};
const REQUIRED = Object.keys(FILLED_IN);

test('the Mapbox token may be left blank', () => {
  expect(readAppSettings({ ...FILLED_IN, mapboxToken: '' })).toEqual(FILLED_IN);
});

test.each(REQUIRED)('an empty file is refused, naming %s', name => {
  expect(() => readAppSettings({})).toThrow(`${name} is missing`);
});

test.each(REQUIRED)('a plain copy of the example is refused, naming %s', name => {
  expect(() => readAppSettings(example)).toThrow(`${name} is still the example's`);
});

test('a pasted address loses its spaces and last slash', () => {
  expect(readAppSettings({ ...FILLED_IN, siteUrl: ' https://example.com/ ' })).toEqual(FILLED_IN);
});

test('an address without encryption is refused', () => {
  const file = { ...FILLED_IN, functionsUrl: 'http://functions.example.com' };
  expect(() => readAppSettings(file)).toThrow('functionsUrl must start with https://');
});

test('a secret Mapbox token is refused', () => {
  const file = { ...FILLED_IN, mapboxToken: 'sk.secret' };
  expect(() => readAppSettings(file)).toThrow('mapboxToken must be a public token');
});
