import { MINUTE, SECOND } from '../../time';
import { isDoneWith, syncInterval } from '../syncPace';
import { answer, at, ENDED, EXTENDED, filed, textTo, unfiled } from './localTrips';

test('a protected trip with nothing to send leaves the radio alone for 5 minutes', () => {
  expect(syncInterval([filed()], at('13:00'))).toBe(5 * MINUTE);
});

test.each([
  ['an unconfirmed plan', unfiled()],
  ['an unconfirmed End', filed(ENDED)],
  ['an unconfirmed extension', filed(EXTENDED)],
  ['an unsynced point', filed({ pointsRecorded: 1 })],
  ['a text still on its way', filed({ server: answer({ texts: [textTo('Jonah', 'sending')] }) })],
])('%s is followed up every 30 seconds', (_, trip) => {
  expect(syncInterval([trip], at('13:00'))).toBe(30 * SECOND);
});

const confirmedEnd = (changes = {}, texts = []) =>
  filed({ ...ENDED, server: answer({ status: 'ended', texts }), ...changes });

test.each([
  ['its End is unconfirmed', filed(ENDED), '23:00'],
  ['it has unsynced points', confirmedEnd({ pointsRecorded: 1 }), '23:00'],
  ['its all-clear is being retried', confirmedEnd({}, [textTo('Jonah', 'retrying')]), '23:00'],
  ['its last fix may still come', confirmedEnd(), '13:01'],
])('an ended trip stays on the phone while %s', (_, trip, time) => {
  expect(isDoneWith(trip, at(time))).toBe(false);
});

test('an ended trip leaves the phone once the server has all of it', () => {
  expect(isDoneWith(confirmedEnd(), at('13:02'))).toBe(true);
});
