import { at } from '../../texts/__tests__/sampleTrip';
import { DAY } from '../../time';
import { alertTime, extendedReturn, returnTimeRefusal } from '../timeline';

test('contacts are alerted 30 minutes after the return time', () => {
  expect(alertTime(at('17:30'), at('09:00'))).toBe(at('18:00'));
});

test('the 30 minutes are real ones on the night the clocks go back', () => {
  const due = Date.parse('2027-11-07T05:45Z');
  expect(alertTime(due, due - DAY)).toBe(Date.parse('2027-11-07T06:15Z'));
});

test('a plan that arrives late alerts on the first sweep 10 minutes later', () => {
  expect(alertTime(at('17:30'), at('19:00') + 1)).toBe(at('19:11'));
});

test.each([
  ['14 minutes', 'return_too_soon', at('09:14')],
  ['15 minutes', undefined, at('09:15')],
  ['7 days', undefined, at('09:00') + 7 * DAY],
  ['7 days and a minute', 'return_too_late', at('09:01') + 7 * DAY],
])('the refusal of a trip of %s is %s', (_, reason, returnAt) => {
  expect(returnTimeRefusal(returnAt, at('09:00'), at('09:00'))?.reason).toBe(reason);
});

test('a plan that syncs after its return time is judged by when it was submitted', () => {
  expect(returnTimeRefusal(at('10:00'), at('09:00'), at('15:00'))).toBeUndefined();
});

test.each([
  ['17:00', '18:00'],
  ['17:50', '18:20'],
])('30 more minutes on a 17:30 return, asked at %s, is %s', (now, extended) => {
  expect(extendedReturn(at('17:30'), at(now), 30)).toBe(at(extended));
});
