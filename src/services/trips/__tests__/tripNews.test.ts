import { UTC } from '../../../../domain/time';
import {
  answer,
  at,
  ENDED,
  filed,
  iso,
  textTo,
  unfiled,
} from '../../../../domain/trip/__tests__/localTrips';
import { newsOf } from '../tripNews';

const hearing = changes => filed({ server: answer(changes) });
const ALERTED = hearing({ status: 'overdue_alerted', alertedAt: iso('14:30') });

test.each([
  ['Your plan got through', '12:20', unfiled(), filed()],
  ['Your plan arrived after its return time', '14:10', unfiled(), filed()],
  [
    'Texts to your contacts are failing',
    '12:20',
    unfiled(),
    hearing({ texts: [textTo('Jonah', 'retrying')] }),
  ],
  ['Not protected: plan refused', '12:20', unfiled(), unfiled({ refusal: 'No.' })],
  ['Your contacts are being alerted', '14:31', filed(), ALERTED],
  ['Your trip was ended from another phone', '13:00', filed(), hearing({ status: 'ended' })],
])('a phone in a pocket says “%s”', (title, time, before, after) => {
  expect(newsOf(before, after, at(time), UTC)).toMatchObject({ title });
});

test.each([
  ['a plan that is confirmed at once', unfiled(), filed()],
  ['the boater’s own End', filed(ENDED), { ...hearing({ status: 'ended' }), ...ENDED }],
  ['the same answer again', ALERTED, ALERTED],
])('%s is no news', (_, before, after) => {
  expect(newsOf(before, after, at('12:00:05'), UTC)).toBeUndefined();
});

test('the battery notice does not replace word of the alert', () => {
  const alert = newsOf(filed(), ALERTED, at('14:31'), UTC);
  const battery = newsOf(ALERTED, { ...ALERTED, warnedOfBattery: true }, at('14:40'), UTC);
  expect(battery.id).not.toBe(alert.id);
});
