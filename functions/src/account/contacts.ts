import type { Returns } from '../../../domain/api';
import {
  contactRefusal,
  contactSchema,
  withTextsOn,
  type ListedContact,
} from '../../../domain/contact';
import { readInput } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusal';
import { newestTextTo, textState } from '../../../domain/trip/contactTexts';
import { readdress } from '../../../domain/trip/recipients';
import type { TripRecord } from '../../../domain/trip/record';
import { isOpen } from '../../../domain/trip/trip';
import { sendQueued } from '../alerts/delivery';
import { spend } from '../allowance';
import { readId, type Session } from '../callable';
import { tripsOf, type ContactRecord } from '../store/documents';
import { readCurrentTrip, readUser } from '../store/reads';

type Edit = (contacts: ContactRecord[]) => Omit<ContactRecord, 'order'>[];

export function presentContact(
  { lastTest, ...contact }: ContactRecord,
  currentTrip: TripRecord | undefined,
): ListedContact {
  const text = newestTextTo(contact.phone, currentTrip?.outbox ?? []);
  const isNewest = text && (text.sentAt ?? text.queuedAt) >= (lastTest?.at ?? 0);
  return { ...contact, lastText: isNewest ? textState(text) : lastTest?.state };
}

/** Changes the list and the open trip's messages together. */
function editContacts(
  { db, owner, clock }: Session,
  edit: Edit,
): Promise<{ contacts: ContactRecord[]; trip?: TripRecord }> {
  return db.runTransaction(async transaction => {
    const user = await readUser(transaction, owner);
    const current = await readCurrentTrip(transaction, owner, user);
    const contacts = edit(user.contacts).map((contact, at) => ({ ...contact, order: at + 1 }));
    if (!current || !isOpen(current)) {
      transaction.set(owner, { ...user, contacts });
      return { contacts, trip: current };
    }

    if (withTextsOn(contacts).length === 0) throw new Refusal('contact_last');
    const now = clock.now();
    const change = { before: user.contacts, after: contacts };
    const { trip, hasNewAddress } = readdress(current, change, now);
    const extraTextTimes = hasNewAddress
      ? spend(user.extraTextTimes, now, 'extra_texts_per_day')
      : user.extraTextTimes;
    transaction.set(owner, { ...user, contacts, extraTextTimes });
    transaction.set(tripsOf(owner).doc(trip.id), trip);
    return { contacts, trip };
  });
}

export async function saveContact(
  session: Session,
  input: unknown,
): Promise<Returns<'saveContact'>> {
  const { region, ...typed } = readInput(contactSchema, input);
  const { contacts, trip } = await editContacts(session, saved => {
    const refusal = contactRefusal(typed, saved);
    if (refusal) throw refusal;
    const old = saved.find(({ id }) => id === typed.id);
    const contact = {
      ...typed,
      textsEnabled: typed.textsEnabled ?? old?.textsEnabled ?? true,
      lastTest: old?.phone === typed.phone ? old.lastTest : undefined,
    };
    return old ? saved.map(other => (other === old ? contact : other)) : [...saved, contact];
  });
  const [contact] = contacts.filter(({ id }) => id === typed.id);
  return presentContact(contact, trip && (await sendQueued(session, trip)));
}

export async function deleteContact(
  session: Session,
  input: unknown,
): Promise<Returns<'deleteContact'>> {
  const id = readId(input, 'id');
  await editContacts(session, saved => saved.filter(contact => contact.id !== id));
  return {};
}
