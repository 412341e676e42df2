import { fireEvent, screen } from '@testing-library/react-native';
import { setFaults } from '../support/stack';
import { fillIn, openTab, showApp, shown, tap } from './support/screens';
import { onTheWater, signedIn } from './support/trips';

async function openContacts({ boater, phone }) {
  showApp(phone);
  await openTab('Settings');
  await tap('Contacts');
  return boater;
}

async function addContact(name, number) {
  await tap('Add contact');
  await fillIn({ 'Their name': name, 'Their mobile number': number });
  await tap('Save contact');
}

const turnOffTexts = async name =>
  fireEvent(await screen.findByLabelText(`Texts to ${name}`), 'valueChange', false);

test('check 2: with 5 contacts Add is disabled, and importing a sixth says “Maximum 5 contacts”', async () => {
  await openContacts(await signedIn({ contacts: 5 }));

  expect(await screen.findByRole('button', { name: 'Add contact' })).toBeDisabled();

  await tap('Import from phone');
  expect(await shown('Maximum 5 contacts')).toBeOnTheScreen();
});

test('a number pasted with invisible marks is shown in its national form', async () => {
  await openContacts(await signedIn({ contacts: 0 }));
  await addContact('Noor', '\u202d+1\u202f206.555.0188\u200e');
  expect(await shown('(206) 555-0188')).toBeOnTheScreen();
});

test('a number is read in the country of the boater’s own, whatever the phone’s region', async () => {
  const account = await signedIn({ contacts: 0 });
  account.phone.standIns.device.region = () => 'GB';
  await openContacts(account);

  await tap('Add contact');
  await fillIn({ 'Their mobile number': '778 555 0142' });

  expect(await shown(/^Read as \+1 778 555 0142/)).toBeOnTheScreen();
});

test('a second contact with the same number is refused, naming the first', async () => {
  await openContacts(await signedIn({ contacts: 1 }));
  await addContact('Noor', '206-555-0170');
  expect(await shown('Jonah already has this number.')).toBeOnTheScreen();
});

test('the switch turns a contact’s texts off', async () => {
  const boater = await openContacts(await signedIn({ contacts: 1 }));

  await turnOffTexts('Jonah');
  await shown('Texts off');

  expect((await boater.account()).contacts).toMatchObject([{ textsEnabled: false }]);
});

test('an open trip keeps its last contact with texts on, and says why', async () => {
  await openContacts(await onTheWater({ contacts: 1 }));
  await turnOffTexts('Jonah');
  expect(await shown(/^Your open trip needs one contact/)).toBeOnTheScreen();
});

test('a contact is deleted after a confirmation', async () => {
  await openContacts(await signedIn({ contacts: 1 }));
  await tap('Jonah', 'Delete contact', 'Dialog: Delete');
  expect(await shown('No contacts yet')).toBeOnTheScreen();
});

test('a test text goes to that contact alone', async () => {
  const boater = await openContacts(await signedIn());

  await tap('Send a test text to Priya');
  await shown('Test text sent');

  expect(await boater.texts()).toMatchObject([{ to: '+12065550171' }]);
});

test('a contact’s row says when the last text failed', async () => {
  await openContacts(await signedIn());
  await setFaults({ smtp: 'refuse' });

  await tap('Send a test text to Priya', 'Dialog: OK');

  expect(await shown(/^Last text failed/)).toBeOnTheScreen();
});

describe('Import from phone', () => {
  test('finds one person among 5,000 and asks which of their numbers', async () => {
    const boater = await openContacts(await signedIn({ contacts: 0 }));

    await tap('Import from phone');
    await fillIn({ 'Search by name or number': 'chloe diaz' });
    await tap('Chloé C. Díaz', /253/, 'Save contact');
    await shown('Texts enabled');

    expect((await boater.account()).contacts).toMatchObject([
      { name: 'Chloé C. Díaz', phone: '+12535550162' },
    ]);
  });

  test('offers typing the number when permission is denied', async () => {
    await openContacts(await signedIn({ permissions: { contacts: 'blocked' } }));
    await tap('Import from phone', 'Type the number instead');
    expect(await screen.findByLabelText('Their mobile number')).toBeOnTheScreen();
  });

  test('says so when only some contacts are shared', async () => {
    await openContacts(await signedIn({ permissions: { contacts: 'limited' } }));
    await tap('Import from phone');
    expect(await shown('Showing only those you shared')).toBeOnTheScreen();
  });
});
