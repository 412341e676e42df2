import { regionOf } from '../../../domain/phone';
import { allClearMessage } from '../../../domain/texts/allClear';
import type { Message } from '../../../domain/texts/facts';
import { overdueMessage } from '../../../domain/texts/overdue';
import { planMessage } from '../../../domain/texts/plan';
import { reminderNotice } from '../../../domain/texts/reminders';
import type { MessageId } from '../../../domain/trip/outbox';
import type { TripRecord } from '../../../domain/trip/record';
import { profileOf, type OwnedTrip } from '../store/reads';
import { viewUrl } from '../trips/shareToken';
import { zoneNamed } from '../trips/zone';

export interface WordedMessage extends MessageId {
  channel: 'sms' | 'mail' | 'push';
  subject: string;
  body: string;
}

/** How things stand at the moment of sending. */
interface Situation extends OwnedTrip {
  /** The boater's newest trip: this one, unless they have filed another since. */
  newest: TripRecord;
  siteUrl: string;
  now: number;
}

function outcomeOf({ trip, newest }: Situation): Parameters<typeof allClearMessage>[1] {
  if (!newest.endedAt) return { kind: 'still_out', expectedReturnAt: newest.expectedReturnAt };
  const neverWent = trip.status === 'cancelled' && newest.status === 'cancelled';
  return { kind: neverWent ? 'cancelled' : 'arrived', endedAt: newest.endedAt };
}

type Words = Omit<WordedMessage, keyof MessageId>;

const asText = ({ subject, sms }: Message): Words => ({ channel: 'sms', subject, body: sms });
const asMail = ({ subject, body }: Message): Words => ({ channel: 'mail', subject, body });

/** Messages are worded for each attempt, so a retry carries today's details and the newest position. */
export function word(messages: MessageId[], situation: Situation): WordedMessage[] {
  const { user, trip, siteUrl, now } = situation;
  const zone = zoneNamed(trip.timeZone);
  const facts = {
    boater: profileOf(user),
    craft: trip.watercraft,
    plan: trip,
    viewUrl: viewUrl(siteUrl, trip.shareToken),
    zone,
  };

  // Contacts in one country read the same alert, and wording it is a tenth of a sweep's work.
  const alertByRegion: Record<string, Message> = {};
  const overdue = (readerPhone: string): Message =>
    (alertByRegion[regionOf(readerPhone) ?? readerPhone] ??= overdueMessage(facts, readerPhone, {
      lastPoint: trip.lastPoint,
      now,
    }));

  function reminder(which: 'first' | 'second'): Words {
    const { title, body } = reminderNotice(which, { alertAt: Date.parse(trip.alertAt), now, zone });
    return { channel: 'push', subject: title, body };
  }

  function wordsFor({ kind, to }: MessageId): Words {
    switch (kind) {
      case 'plan_sent':
        return asText(planMessage(facts, to));
      case 'reminder1':
        return reminder('first');
      case 'reminder2':
        return reminder('second');
      case 'overdue_sms':
        return asText(overdue(to));
      case 'overdue_email':
        return asMail(
          overdue((user.contacts.find(({ email }) => email === to) ?? facts.boater).phone),
        );
      case 'safe_sms':
        return asText(allClearMessage(facts, outcomeOf(situation)));
      case 'safe_email':
        return asMail(allClearMessage(facts, outcomeOf(situation)));
    }
  }

  return messages.map(({ kind, to }) => ({ kind, to, ...wordsFor({ kind, to }) }));
}
