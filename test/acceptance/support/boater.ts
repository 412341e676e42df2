import { randomUUID } from 'node:crypto';
import { aCraft, PROFILE } from '../../server/support/samples';
import { sentMessages, signUp } from '../../support/stack';

const CONTACTS = ['Jonah', 'Priya', 'Owen', 'Rosa', 'Kai'].map((name, index) => ({
  name,
  phone: `+1206555017${index}`,
}));

export async function newestCode(email) {
  const mail = (await sentMessages()).findLast(
    ({ channel, to }) => channel === 'mail' && to === email,
  );
  return mail.body.match(/\d{6}/)[0];
}

/** An account set up through the functions, with what a test needs to see the server's side. */
export async function newBoater({ contacts = 2 } = {}) {
  const { email, call } = await signUp();
  // Earlier tests' trips go overdue too, so each boater has a name that marks their own texts.
  const fullName = `Maya ${email.slice(0, 8)}`;
  await call('saveProfile', { ...PROFILE, fullName, email });
  const craft = await call('saveWatercraft', aCraft({ trimColour: 'black' }));
  for (const contact of CONTACTS.slice(0, contacts))
    await call('saveContact', { id: randomUUID(), ...contact });

  return {
    email,
    fullName,
    craft,
    call,
    account: () => call('getAccount'),
    trip: tripId => call('getTrip', { tripId }),
    texts: async (saying = '') =>
      (await sentMessages()).filter(
        ({ channel, body }) =>
          channel === 'sms' && body.includes(fullName) && body.includes(saying),
      ),
    pushes: async () =>
      (await sentMessages()).filter(({ channel, to }) => channel === 'push' && to === email),
  };
}
