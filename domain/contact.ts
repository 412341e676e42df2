import * as yup from 'yup';
import { emailField, flagField, idField, lineField } from './fields';
import { LIMITS } from './limits';
import { mobileField, regionField } from './phone';
import { Refusal } from './refusal';

export interface Contact {
  id: string;
  name: string;
  /** E.164. */
  phone: string;
  email?: string;
  textsEnabled: boolean;
  /** 1 to 5. */
  order: number;
}

/** `sent` means that the gateway accepted the text, not that the handset got it. */
export type TextState = 'sending' | 'sent' | 'retrying' | 'failed';

export interface ListedContact extends Contact {
  /** How the newest text to this number went. Absent if there was none. */
  lastText?: TextState;
}

export const contactSchema = yup.object({
  id: idField('id'),
  name: lineField('The name', LIMITS.nameLength).required('Enter their name.'),
  phone: mobileField(),
  email: emailField(),
  textsEnabled: flagField('textsEnabled'),
  region: regionField(),
});

export type ContactInput = yup.InferType<typeof contactSchema>;

/** Why this contact cannot join the list or change in it, if there is a reason. */
export function contactRefusal(
  contact: Pick<Contact, 'id' | 'phone'>,
  saved: Contact[],
): Refusal | undefined {
  const others = saved.filter(other => other.id !== contact.id);
  if (others.length >= LIMITS.contacts) return new Refusal('contact_limit');
  const twin = others.find(other => other.phone === contact.phone);
  return twin && new Refusal('contact_duplicate', `${twin.name} already has this number.`);
}

export function withTextsOn<Item extends Contact>(contacts: Item[]): Item[] {
  return contacts.filter(contact => contact.textsEnabled);
}
