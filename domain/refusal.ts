import { LIMITS } from './limits';

export const REFUSAL_MESSAGES = {
  invalid_input: 'Something in this request is not valid.',
  signed_out: 'Sign in to continue.',
  account_deleted: 'This account has been deleted. Sign in again to start a new one.',

  code_wrong: 'That code is not right. Check the newest e-mail and try again.',
  code_expired: 'That code has expired or was already used. Ask for a new one.',
  code_locked: `That code was tried ${LIMITS.codeAttempts} times. Ask for a new one.`,
  code_not_sent: 'We could not send the e-mail. Check the address and try again.',
  codes_per_hour: `Maximum ${LIMITS.codesPerHour} codes an hour. Use the newest one, or try later.`,
  codes_per_day: `Maximum ${LIMITS.codesPerDay} codes a day. Use the newest one, or try tomorrow.`,

  watercraft_limit: `Maximum ${LIMITS.watercraft} watercraft. Delete one to add another.`,
  watercraft_missing: 'That watercraft no longer exists. Choose another.',
  watercraft_in_use: 'This watercraft is on your open trip. End the trip before deleting it.',
  photo_too_large: `Maximum ${LIMITS.photoMegabytes} MB a photo. Choose a smaller one.`,
  photo_unreadable: 'That file is not a photo we can read. Choose a JPEG, PNG or WebP.',

  contact_limit: `Maximum ${LIMITS.contacts} contacts`,
  contact_missing: 'That contact no longer exists.',
  contact_duplicate: 'Another contact already has this number.',
  contact_last: 'Your open trip needs one contact with texts on. Add another, or end the trip.',
  extra_texts_per_day: `Maximum ${LIMITS.extraTextsPerDay} test texts and mid-trip changes of number a day.`,

  profile_needed: 'Fill in your profile before filing a plan.',
  contact_needed: 'Add a contact with texts on before filing a plan.',
  plans_per_day: `Maximum ${LIMITS.plansPerDay} new plans a day.`,
  return_too_soon: `Choose a return time at least ${LIMITS.shortestTripMinutes} minutes from now.`,
  return_too_late: `Choose a return time within ${LIMITS.longestTripDays} days.`,
  return_not_later: 'Choose a time after your current return time.',
  clock_wrong: `This phone's clock is more than ${LIMITS.clockDriftMinutes} minutes out. Set its date and time to automatic, then try again.`,
  zone_unknown: 'timeZone must be an IANA name, such as Europe/London.',
  trip_already_open: 'You already have an open trip. End it before filing another plan.',
  trip_missing: 'That trip no longer exists.',
  trip_alerted: 'Your contacts have been alerted already. End this trip, or file a new plan.',
  trip_still_open: 'A trip is still open. End it first.',
  all_clear_waiting: 'Your contacts have not been told yet that you are safe. Try again later.',
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

/** A "no" that a person can act on. Code branches on `reason`, never on the wording. */
export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string = REFUSAL_MESSAGES[reason]) {
    super(message);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

export function isRefusal(error: unknown, ...reasons: RefusalReason[]): boolean {
  return error instanceof Refusal && reasons.includes(error.reason);
}
