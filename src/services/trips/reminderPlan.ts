import { reminderNotice, unconfirmedNotice } from '../../../domain/texts/reminders';
import { MINUTE, type Zone } from '../../../domain/time';
import {
  armedAlertAt,
  armedReturnAt,
  hasUnconfirmedEnd,
  hasUnconfirmedExtension,
  isUnderway,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { SECOND_REMINDER_AFTER } from '../../../domain/trip/timeline';
import { i18n } from '../../i18n';
import type { Notice } from '../../types/notifier';

/** For a change made in answer to the second reminder, which no other warning would follow. */
const LAST_WARNING_BEFORE_ALERT = 5 * MINUTE;

export interface PlannedNotice {
  notice: Notice;
  at: number;
  wanted: boolean;
}

/** The two reminders, at the return time that the boater has asked for. */
function reminders(trip: LocalTrip, zone: Zone): PlannedNotice[] {
  const returnAt = Date.parse(trip.plan.expectedReturnAt);
  const isConfirmed = trip.server !== undefined && !hasUnconfirmedExtension(trip);

  function reminder(which: 'first' | 'second', at: number): PlannedNotice {
    const words = reminderNotice(which, { alertAt: armedAlertAt(trip), now: at, zone });
    const body = isConfirmed ? words.body : i18n.t('notices.unconfirmedReminder');
    const notice = {
      id: `${trip.plan.id}-${which}`,
      title: words.title,
      body,
      withTripActions: true,
    };
    return { notice, at, wanted: isUnderway(trip) && !trip.server?.alertedAt };
  }

  return [reminder('first', returnAt), reminder('second', returnAt + SECOND_REMINDER_AFTER)];
}

/** Warnings along the timeline that the server still follows, while it lacks an End or extension. */
function warnings(trip: LocalTrip, zone: Zone): PlannedNotice[] {
  const returnAt = armedReturnAt(trip);
  const alertAt = armedAlertAt(trip);
  const wanted = hasUnconfirmedEnd(trip) || hasUnconfirmedExtension(trip);
  const times = [
    returnAt,
    returnAt + SECOND_REMINDER_AFTER,
    alertAt - LAST_WARNING_BEFORE_ALERT,
    alertAt,
  ];

  return times.map((at, index) => {
    const words = unconfirmedNotice(trip.end ? 'end' : 'extension', { alertAt, now: at, zone });
    return {
      notice: { id: `${trip.plan.id}-warning-${index}`, ...words, withTripActions: !trip.end },
      at,
      wanted,
    };
  });
}

/** Every notification that a trip can have scheduled, and whether it should have it now. */
export function plannedNotices(trip: LocalTrip, zone: Zone): PlannedNotice[] {
  return [...warnings(trip, zone), ...reminders(trip, zone)];
}
