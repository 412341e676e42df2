import type { Returns } from '../../../domain/api';
import type { TextState } from '../../../domain/contact';
import { Refusal } from '../../../domain/refusal';
import { testMessage } from '../../../domain/texts/test';
import { spend } from '../allowance';
import { readId, type Session } from '../callable';
import { errorFacts } from '../log';
import { readUser } from '../store/reads';

async function sendOnce({ sms, log }: Session, phone: string, text: string): Promise<TextState> {
  try {
    await sms.send(phone, text);
    return 'sent';
  } catch (error) {
    log.warn('send_failed', { kind: 'test', ...errorFacts(error) });
    return 'failed';
  }
}

/** Is not retried: the boater is waiting for the result, and can send another. */
export async function sendTestText(
  session: Session,
  input: unknown,
): Promise<Returns<'sendTestText'>> {
  const { db, owner, clock } = session;
  const contactId = readId(input, 'contactId');
  const at = clock.now();

  const { phone, boater } = await db.runTransaction(async transaction => {
    const user = await readUser(transaction, owner);
    const contact = user.contacts.find(({ id }) => id === contactId);
    if (!contact) throw new Refusal('contact_missing');
    if (!user.profile) {
      throw new Refusal('profile_needed', 'Fill in your profile first, so the text can name you.');
    }
    const extraTextTimes = spend(user.extraTextTimes, at, 'extra_texts_per_day');
    transaction.set(owner, { ...user, extraTextTimes });
    return { phone: contact.phone, boater: user.profile };
  });

  const state = await sendOnce(session, phone, testMessage(boater, phone).sms);

  await db.runTransaction(async transaction => {
    const user = await readUser(transaction, owner);
    const contacts = user.contacts.map(contact =>
      contact.phone === phone ? { ...contact, lastTest: { state, at } } : contact,
    );
    transaction.set(owner, { ...user, contacts });
  });
  return { state };
}
