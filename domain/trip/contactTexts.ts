import type { Contact, TextState } from '../contact';
import { toInstant } from '../time';
import type { Outbox, OutboxMessage } from './outbox';
import type { ContactText } from './trip';

type Text = OutboxMessage & Pick<ContactText, 'kind'>;

function isText(message: OutboxMessage): message is Text {
  return ['plan_sent', 'overdue_sms', 'safe_sms'].includes(message.kind);
}

/** A text that was withdrawn before anything went wrong says nothing about the number. */
export function newestTextTo(phone: string, outbox: Outbox): Text | undefined {
  return outbox
    .filter(isText)
    .filter(text => text.to === phone && (text.state !== 'withdrawn' || text.failures > 0))
    .pop();
}

export function textState({ state, failures }: OutboxMessage): TextState {
  if (state === 'waiting') return failures > 0 ? 'retrying' : 'sending';
  return state === 'sent' ? 'sent' : 'failed';
}

export function contactTexts(outbox: Outbox, contacts: Contact[]): ContactText[] {
  return contacts.flatMap(({ id, name, phone }) => {
    const text = newestTextTo(phone, outbox);
    if (!text) return [];
    const sentAt = text.sentAt === undefined ? undefined : toInstant(text.sentAt);
    return { contactId: id, name, phone, kind: text.kind, state: textState(text), sentAt };
  });
}
