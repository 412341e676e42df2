import { protectionOf } from '../protection';
import { answer, at, ENDED, EXTENDED, filed, textTo, unfiled } from './localTrips';

const withTexts = (states, status = 'active') =>
  filed({ server: answer({ status, texts: states.map(state => textTo('Jonah', state)) }) });

test.each([
  ['a confirmed plan', '13:00', 'protected', filed()],
  ['a confirmed plan', '14:00', 'timeToEnd', filed()],
  ['a confirmed plan not heard of since', '14:30', 'alertDue', filed()],
  ['a plan with no answer', '13:00', 'notProtected', unfiled()],
  ['a plan with no answer', '15:00', 'notProtected', unfiled()],
  ['a refused plan', '13:00', 'refused', unfiled({ refusal: 'No.' })],
  ['a plan that reached nobody', '13:00', 'textsFailing', withTexts(['retrying', 'failed'])],
  ['a plan that reached one of two', '13:00', 'protected', withTexts(['failed', 'sent'])],
  ['an unconfirmed extension', '13:00', 'extensionUnconfirmed', filed(EXTENDED)],
  ['an unconfirmed extension', '14:30', 'changeTooLate', filed(EXTENDED)],
  ['an unconfirmed End', '13:00', 'endUnconfirmed', filed(ENDED)],
  ['an unconfirmed End', '14:30', 'changeTooLate', filed(ENDED)],
  ['an extension of a plan with no answer', '13:00', 'extensionOfUnfiledPlan', unfiled(EXTENDED)],
  ['an End of a plan with no answer', '13:00', 'endOfUnfiledPlan', unfiled(ENDED)],
  [
    'an alert that reached nobody',
    '14:31',
    'alertUnsent',
    withTexts(['retrying'], 'overdue_alerted'),
  ],
  ['an alert that was sent', '14:31', 'alerted', withTexts(['sent'], 'overdue_alerted')],
])('%s at %s is %s', (_, time, expected, trip) => {
  expect(protectionOf(trip, at(time))).toBe(expected);
});
