import { MINUTE, toInstant } from '../../time';
import { usablePoints } from '../points';

const at = minutes => toInstant(Date.parse('2027-06-12T16:00Z') + minutes * MINUTE);
const NOW = Date.parse(at(60));
const point = {
  id: '3f2b8c1e-7a54-4d09-9b6e-2c8f5a1d7e30',
  lat: 47.5,
  lon: -122.5,
  accuracyM: 8,
  recordedAt: at(30),
};

const judge = (changes, trip = {}) =>
  usablePoints([{ ...point, ...changes }], { submittedAt: at(0), ...trip }, NOW);

it.each([
  { lat: 51.5, lon: 0 },
  { accuracyM: 3000 },
  { batteryPct: 0 },
  { recordedAt: at(-5) },
  { recordedAt: at(65) },
])('keeps a point with %j', changes => {
  expect(judge(changes)).toEqual([{ ...point, ...changes }]);
});

it.each([
  { lat: 0, lon: 0 },
  { lat: 91 },
  { lon: -181 },
  { lat: null },
  { accuracyM: -1 },
  { id: 'first' },
  { recordedAt: at(-5.1) },
  { recordedAt: at(65.1) },
])('skips a point with %j', changes => {
  expect(judge(changes)).toEqual([]);
});

it('skips a point from more than 5 minutes after the end', () => {
  expect(judge({}, { endedAt: at(24) })).toEqual([]);
});

it.each([-1, null, 'low'])('keeps the position when the battery level is %j', batteryPct => {
  expect(judge({ batteryPct })).toEqual([point]);
});
