import * as yup from 'yup';
import { readInput } from '../fields';
import { formatPhone, mobileField, PHONE_PROBLEMS, regionField } from '../phone';

const schema = yup.object({ phone: mobileField(), region: regionField() });
const read = (phone, region) => readInput(schema, { phone, region }).phone;

test.each([
  '(206) 555-0142',
  '206.555.0142',
  '1 206 555 0142',
  ' +1 206 555 0142\n',
  '206–555–0142',
  '206\u2011555\u20110142',
  '２０６５５５０１４２',
  'tel:+12065550142',
  2065550142,
])('%j typed in the US is +12065550142', typed => {
  expect(read(typed, 'US')).toBe('+12065550142');
});

test.each(['202D', '200E', '202F', 'FE0D'])('U+%s pasted inside a number is ignored', code => {
  const mark = String.fromCodePoint(parseInt(code, 16));
  expect(read(`${mark}(206)${mark}555-0142${mark}`, 'US')).toBe('+12065550142');
});

test.each([
  '+61 (0)491 570 156',
  '0061 491 570 156',
  '011 61 491 570 156',
  '(+61) 491 570 156',
  '(0061) 491 570 156',
])('%s typed in the US is an Australian mobile', typed => {
  expect(read(typed, 'US')).toBe('+61491570156');
});

test('a region in lower case is understood', () => {
  expect(read('0491 570 156', 'au')).toBe('+61491570156');
});

test('a number with its country code needs no region', () => {
  expect(read('+12065550142')).toBe('+12065550142');
});

test.each([
  ['555-0142', 'US', 'incomplete'],
  ['911', 'US', 'shortCode'],
  ['206-555-0142 x12', 'US', 'extension'],
  ['206-555-0142 ext. 12', 'US', 'extension'],
  ['1-900-555-0142', 'US', 'service'],
  ['020 7946 0018', 'GB', 'landline'],
  ['206 555 0142', undefined, 'unknown'],
  ['206 555 0142 / 206 555 0143', 'US', 'unknown'],
  ['ask Sam', 'US', 'unknown'],
  [' ', 'US', 'missing'],
])('%j in %s is refused as %s', (typed, region, problem) => {
  expect(() => read(typed, region)).toThrow(PHONE_PROBLEMS[problem]);
});

test.each([
  ['+12065550142', 'US', '(206) 555-0142'],
  ['+12065550142', 'GB', '+1 206 555 0142'],
  ['+12065550142', undefined, '+1 206 555 0142'],
])('%s is shown to a reader in %s as %s', (number, region, shown) => {
  expect(formatPhone(number, region)).toBe(shown);
});

test('a satellite phone, which has no country, always keeps its prefix', () => {
  expect(formatPhone('+881612345678', undefined)).toMatch(/^\+881 /);
});

test('a Mexican mobile with the old 1 is read without it', () => {
  expect(read('+52 1 55 1234 5678', 'US')).toBe('+525512345678');
});
