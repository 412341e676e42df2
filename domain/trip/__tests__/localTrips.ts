import { newLocalTrip } from '../localTrip';

/** A time on the day of the sample trip, which leaves at 12:00 and is due at 14:00. */
export const at = (time: string) => Date.parse(`2027-06-12T${time}Z`);
export const iso = (time: string) => new Date(at(time)).toISOString();

export const PLAN = {
  id: '11111111-1111-4111-8111-111111111111',
  watercraftId: '22222222-2222-4222-8222-222222222222',
  start: { label: 'Marina', lat: 47.68, lon: -122.4 },
  destination: { label: 'Island', lat: 47.53, lon: -122.49 },
  submittedAt: iso('12:00'),
  expectedReturnAt: iso('14:00'),
  timeZone: 'UTC',
  peopleAboard: 1,
};

export const textTo = (name: string, state: string) => ({ name, state });

export const answer = (changes = {}) => ({
  ...PLAN,
  status: 'active',
  alertAt: iso('14:30'),
  texts: [textTo('Jonah', 'sent')],
  ...changes,
});

export const unfiled = (changes = {}) => ({ ...newLocalTrip(PLAN), ...changes });
export const filed = (changes = {}) => unfiled({ server: answer(), ...changes });

export const ENDED = { end: { tripId: PLAN.id, endedAt: iso('13:00') } };
export const EXTENDED = { plan: { ...PLAN, expectedReturnAt: iso('16:00') } };

export const NEXT_PLAN = {
  ...PLAN,
  id: '33333333-3333-4333-8333-333333333333',
  expectedReturnAt: iso('17:00'),
};

/** The two trips after "I'm OK, still out", before the server has heard of it. */
export const stillOut = (changes = {}) => [
  filed({ ...ENDED, continuedAs: NEXT_PLAN.id }),
  { ...newLocalTrip(NEXT_PLAN), ...changes },
];
