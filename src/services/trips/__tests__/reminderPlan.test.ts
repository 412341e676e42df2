import { toInstant, UTC } from '../../../../domain/time';
import {
  answer,
  ENDED,
  EXTENDED,
  filed,
  iso,
  unfiled,
} from '../../../../domain/trip/__tests__/localTrips';
import { plannedNotices } from '../reminderPlan';

const wantedFor = trip => plannedNotices(trip, UTC).filter(({ wanted }) => wanted);
const timesFor = trip => wantedFor(trip).map(({ at }) => toInstant(at).slice(11, 16));

const OLD_TIMELINE = ['14:00', '14:15', '14:25', '14:30'];

test('a confirmed trip is reminded at its return time and 15 minutes later', () => {
  expect(timesFor(filed())).toEqual(['14:00', '14:15']);
});

test('an unconfirmed End is warned of right up to the alert', () => {
  expect(timesFor(filed(ENDED))).toEqual(OLD_TIMELINE);
});

test.each([
  ['confirmed', filed],
  ['unanswered', unfiled],
])('an unconfirmed extension of a plan that is %s covers both timelines', (_, trip) => {
  expect(timesFor(trip(EXTENDED))).toEqual([...OLD_TIMELINE, '16:00', '16:15']);
});

test('the reminders of an unanswered plan promise no alert', () => {
  expect(wantedFor(unfiled()).map(({ notice }) => notice.body)).toEqual(
    Array(2).fill(expect.not.stringContaining('alerted')),
  );
});

test('a confirmed End leaves nothing scheduled', () => {
  expect(timesFor(filed({ ...ENDED, server: answer({ status: 'ended' }) }))).toEqual([]);
});

test('the reminders are taken down once the alert has gone', () => {
  expect(
    timesFor(filed({ server: answer({ status: 'overdue_alerted', alertedAt: iso('14:30') }) })),
  ).toEqual([]);
});
