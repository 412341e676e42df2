import { DAY } from '../../time';
import { reminderNotice } from '../reminders';
import { notices } from './examples';
import { at, facts } from './sampleTrip';

test('the first reminder, whole', () => {
  expect(notices.first).toEqual({
    title: 'Time to end your trip',
    body: 'Your contacts will be alerted at 6:00 PM PDT unless you end or extend it. You can sign in to Due Ashore on any phone to do so.',
  });
});

test('the second reminder says that it is the last', () => {
  expect(notices.second).toEqual({ ...notices.first, title: 'Last reminder: end your trip' });
});

test('a reminder names the day of an alert that falls after midnight', () => {
  const timing = { now: at('23:45'), alertAt: at('00:15') + DAY, zone: facts.zone };
  expect(reminderNotice('first', timing).body).toContain('Sun Jun 13, 12:15 AM PDT');
});

test('the notice of an unconfirmed end, whole', () => {
  expect(notices.end).toEqual({
    title: 'End of trip not confirmed',
    body: 'Find signal and open Due Ashore, or your contacts will still be alerted at 6:00 PM PDT.',
  });
});

test('the notice of an extension still unconfirmed after the alert time, whole', () => {
  expect(notices.lateExtension).toEqual({
    title: 'New return time not confirmed',
    body: 'Your contacts may have been alerted at 6:00 PM PDT. Find signal and tell them you are OK.',
  });
});
