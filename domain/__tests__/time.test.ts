import { zoneNamed } from '../../functions/src/trips/zone';
import {
  formatDayAndTime,
  formatDuration,
  formatTime,
  formatTimeFrom,
  MINUTE,
  roundUpToMinute,
} from '../time';

const losAngeles = zoneNamed('America/Los_Angeles');

test.each([
  ['2027-11-07T05:45Z', '1:45 AM EDT'],
  ['2027-11-07T06:45Z', '1:45 AM EST'],
])('on the night the clocks go back in New York, %s is %s', (instant, shown) => {
  expect(formatTime(Date.parse(instant), zoneNamed('America/New_York'))).toBe(shown);
});

test("the day is the trip's, not the server's", () => {
  expect(formatDayAndTime(Date.parse('2027-07-11T01:00Z'), losAngeles)).toBe(
    'Sat Jul 10, 6:00 PM PDT',
  );
});

test.each([
  ['2027-07-10T20:00Z', '6:00 PM PDT'],
  ['2027-07-11T07:00Z', 'Sat Jul 10, 6:00 PM PDT'],
])('a time names its day only from another local day: at %s it reads %s', (now, shown) => {
  expect(formatTimeFrom(Date.parse(now), Date.parse('2027-07-11T01:00Z'), losAngeles)).toBe(shown);
});

test.each([
  [-3, '0 min'],
  [48.9, '48 min'],
  [65, '1 h 5 min'],
  [240, '4 h'],
  [1440, '1 d'],
  [3075, '2 d 3 h'],
])('%d minutes read as %s', (minutes, shown) => {
  expect(formatDuration(minutes * MINUTE)).toBe(shown);
});

test.each([
  [MINUTE, MINUTE],
  [MINUTE + 1, 2 * MINUTE],
])('%d ms rounds up to %d', (at, rounded) => {
  expect(roundUpToMinute(at)).toBe(rounded);
});
