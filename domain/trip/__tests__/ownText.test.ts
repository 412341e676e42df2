import { UTC } from '../../time';
import { ownTextFor } from '../ownText';
import { at, ENDED, EXTENDED, filed, stillOut, unfiled } from './localTrips';

const boater = { fullName: 'Maya', phone: '+12065550142' };
const craft = { type: 'kayak', name: 'Otter', hullColour: 'red', lengthValue: 5, lengthUnit: 'm' };

const textFor = (trip, all = [trip]) =>
  ownTextFor(trip, all, { boater, craft, plan: trip.plan, zone: UTC }, at('14:40'));

test.each([
  ['a plan with no answer', 'Here is my float plan', unfiled()],
  ['an extended plan with no answer', 'Here is my float plan', unfiled(EXTENDED)],
  ['an unconfirmed extension', 'staying out longer', filed(EXTENDED)],
  ['an unconfirmed End', 'safely off the water', filed(ENDED)],
  ['an overdue trip', 'Trip update', filed()],
])('for %s it says “%s”', (_, words, trip) => {
  expect(textFor(trip)).toContain(words);
});

test.each([
  ['earlier', 0],
  ['new', 1],
])('after “I’m OK, still out”, the %s trip’s text gives the new time', (_, index) => {
  const trips = stillOut();
  expect(textFor(trips[index], trips)).toContain(
    'staying out longer.\nNow due back Sat Jun 12, 5:00 PM UTC.',
  );
});
