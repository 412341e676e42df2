import { hasUnconfirmedEnd, hasUnconfirmedExtension, isUnderway } from '../localTrip';
import { mergeAnswer } from '../mergeAnswer';
import { answer, at, ENDED, EXTENDED, filed, iso, PLAN } from './localTrips';

const merged = (trip, changes = {}) => mergeAnswer([trip], answer(changes), at('13:00'))[0];

test('an answer from before an extension leaves it waiting to be sent', () => {
  expect(hasUnconfirmedExtension(merged(filed(EXTENDED)))).toBe(true);
});

test('an answer from before an End leaves it waiting to be sent', () => {
  expect(hasUnconfirmedEnd(merged(filed(ENDED)))).toBe(true);
});

test('an extension made on another phone is taken over', () => {
  expect(merged(filed(), { expectedReturnAt: iso('18:00') }).plan.expectedReturnAt).toBe(
    iso('18:00'),
  );
});

test('an extension is dropped once the alert has gone', () => {
  expect(merged(filed(EXTENDED), { status: 'overdue_alerted' }).plan).toEqual(PLAN);
});

test('a trip ended on another phone is no longer under way', () => {
  expect(isUnderway(merged(filed(), { status: 'ended' }))).toBe(false);
});

test('an unknown open trip is shown but not tracked', () => {
  expect(mergeAnswer([], answer(), at('13:00'))).toMatchObject([{ plan: PLAN, tracked: false }]);
});

test('an unknown finished trip is ignored', () => {
  expect(mergeAnswer([], answer({ status: 'ended' }), at('13:00'))).toEqual([]);
});
