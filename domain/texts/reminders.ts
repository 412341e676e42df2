import { formatTimeFrom, type Zone } from '../time';

interface AlertTiming {
  alertAt: number;
  /** When the notice will be read. For a scheduled one, that is when it fires. */
  now: number;
  zone: Zone;
}

interface Reminder {
  title: string;
  body: string;
}

export function reminderNotice(
  which: 'first' | 'second',
  { alertAt, now, zone }: AlertTiming,
): Reminder {
  const time = formatTimeFrom(now, alertAt, zone);
  return {
    title: which === 'first' ? 'Time to end your trip' : 'Last reminder: end your trip',
    body: `Your contacts will be alerted at ${time} unless you end or extend it. You can sign in to Due Ashore on any phone to do so.`,
  };
}

export function unconfirmedNotice(
  change: 'end' | 'extension',
  { alertAt, now, zone }: AlertTiming,
): Reminder {
  const time = formatTimeFrom(now, alertAt, zone);
  return {
    title: change === 'end' ? 'End of trip not confirmed' : 'New return time not confirmed',
    body:
      now < alertAt
        ? `Find signal and open Due Ashore, or your contacts will still be alerted at ${time}.`
        : `Your contacts may have been alerted at ${time}. Find signal and tell them you are OK.`,
  };
}
