import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { newestCode } from './support/boater';
import { fillIn, showApp, shown, tap } from './support/screens';
import { newPhone, passMinutes } from './support/testPhone';
import { onTheWater } from './support/trips';

async function askForCode(typed = address => address, email = `${randomUUID()}@example.com`) {
  const phone = newPhone();
  await phone.launch();
  showApp(phone);
  await fillIn({ 'E-mail address': typed(email) });
  await tap('Send code');
  await shown(/^Enter the code/);
  return { phone, email, code: await newestCode(email) };
}

async function enterCode(code) {
  await fillIn({ '6-digit code': code });
  await tap('Sign in');
}

test('an address with capitals and a space, and a code pasted with a gap, sign in', async () => {
  const { code } = await askForCode(address => `${address.toUpperCase()} `);
  await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await shown('How it works')).toBeOnTheScreen();
});

test('a wrong code says so, and the right one still works', async () => {
  const { code } = await askForCode();

  await enterCode(code === '000000' ? '111111' : '000000');
  await shown(/^That code is not right/);
  await enterCode(code);

  expect(await shown('How it works')).toBeOnTheScreen();
});

test('an expired code says so, and a new one can be sent', async () => {
  const { code, email } = await askForCode();
  await passMinutes(11);

  await enterCode(code);
  await shown(/^That code has expired/);
  await tap('Send a new code');
  await shown('A new code is on its way.');
  await enterCode(await newestCode(email));

  expect(await shown('How it works')).toBeOnTheScreen();
});

test('no network says so, and the typed code can be sent again', async () => {
  const { code, phone } = await askForCode();
  phone.set({ signal: 'none' });

  await enterCode(code);
  await shown(/^No connection/);
  phone.set({ signal: 'good' });
  await tap('Sign in');

  expect(await shown('How it works')).toBeOnTheScreen();
});

test('someone who signs in with a trip open goes straight to it', async () => {
  const { boater } = await onTheWater();
  const { code } = await askForCode(undefined, boater.email);
  await enterCode(code);
  expect(await shown('Open trip')).toBeOnTheScreen();
});

describe('the set-up steps', () => {
  async function startSetup() {
    const { code, phone } = await askForCode();
    await enterCode(code);
    await tap('Get started');
    return phone;
  }

  test('leave a new boater ready to file a plan', async () => {
    await startSetup();

    await fillIn({
      'Full name': 'Maya',
      'Your mobile number': '206.555.0142',
      'Home address': '12 Dock St',
    });
    await tap('Save profile', 'Canoe', 'green hull');
    await fillIn({ Name: 'Loon', Length: '16' });
    await tap('Save watercraft', 'Add contact');
    await fillIn({ 'Their name': 'Jonah', 'Their mobile number': '1 206 555 0170' });
    await tap('Save contact', 'Continue', 'Done', 'File a plan');

    expect(await shown('Choose the start')).toBeOnTheScreen();
  });

  test('can all be skipped, and Home then lists what is missing', async () => {
    await startSetup();

    await tap('Skip', 'Skip', 'Skip', 'Done');

    for (const text of [
      'Fill in your profile',
      'Add a watercraft',
      'Add a contact',
      'No trips yet',
    ]) {
      expect(await shown(text)).toBeOnTheScreen();
    }
  });

  test('keep a half-typed profile through a restart', async () => {
    const phone = await startSetup();
    await fillIn({ 'Full name': 'Maya Lindq' });
    await new Promise(setImmediate);

    screen.unmount();
    await phone.restart();
    showApp(phone);
    await tap('Get started');

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Maya Lindq');
  });
});
