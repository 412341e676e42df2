import { formatDayAndTime, formatTimeFrom, type Zone } from '../time';
import { ALERT_AFTER } from '../trip/timeline';
import type { TrackPoint } from '../trip/trip';
import type { UnlinkedFacts } from './facts';
import { foldForSms } from './gsm';
import { joinLines } from './message';
import { describeFix, dueTime, mapLink } from './phrases';
import { planLines } from './plan';

// The boater sends these from their own phone, so they are in the first person.

interface AlertTiming {
  alertAt: number;
  now: number;
}

/** The server does not know this return time, so the contact has to keep the watch. */
function whenToRaiseAlarm({ plan, zone }: UnlinkedFacts): string {
  const time = formatDayAndTime(Date.parse(plan.expectedReturnAt) + ALERT_AFTER, zone);
  return `If you have not heard from me by ${time}, call me. No answer? Call your emergency number and ask for the coast guard.`;
}

export function unsyncedPlanText(facts: UnlinkedFacts): string {
  return foldForSms(
    joinLines([
      `This is ${facts.boater.fullName}. Here is my float plan.`,
      ...planLines(facts),
      'Do not rely on an automatic alert, though one may follow.',
      whenToRaiseAlarm(facts),
    ]),
  );
}

function falseAlarmWarning({ alertAt, now }: AlertTiming, zone: Zone): string {
  const time = formatTimeFrom(now, alertAt, zone);
  return now < alertAt
    ? `Due Ashore has not confirmed this, so an automatic overdue text may still come at ${time}. You can ignore that one.`
    : `Due Ashore has not confirmed this, so an automatic overdue text may have gone out at ${time}. If you called the coast guard, tell them I am OK.`;
}

export function unconfirmedEndText(
  { boater, zone }: UnlinkedFacts,
  { cancelled, ...timing }: AlertTiming & { cancelled?: boolean },
): string {
  const news = cancelled ? 'I am safe and did not go out.' : 'I am safely off the water.';
  return foldForSms(
    joinLines([`This is ${boater.fullName}. ${news}`, falseAlarmWarning(timing, zone)]),
  );
}

/** `facts.plan` holds the new return time, and `alertAt` is the alert that is still armed. */
export function unconfirmedExtensionText(facts: UnlinkedFacts, timing: AlertTiming): string {
  return foldForSms(
    joinLines([
      `This is ${facts.boater.fullName}. I am OK and staying out longer.`,
      `Now due back ${dueTime(facts)}.`,
      falseAlarmWarning(timing, facts.zone),
      whenToRaiseAlarm(facts),
    ]),
  );
}

/** Not folded, as the share sheet also leads to mail and chat apps. */
export function shareUpdateText(
  facts: UnlinkedFacts & { viewUrl?: string },
  { lastPoint, now }: { lastPoint?: TrackPoint; now: number },
): string {
  return joinLines([
    `Trip update from ${facts.boater.fullName}`,
    lastPoint ? `I was at ${describeFix(lastPoint, now, facts.zone)}` : 'No position recorded yet.',
    facts.viewUrl ?? (lastPoint && mapLink(lastPoint)),
    `Due back ${dueTime(facts)}.`,
  ]);
}
