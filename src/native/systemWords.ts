/** Words that the system draws for us, outside any screen. */
export const SYSTEM_WORDS = {
  ok: 'OK',
  extend: 'Extend',
  end: 'End trip',
  remindersChannel: 'Trip reminders',
  trackingChannel: 'Trip tracking',
};
