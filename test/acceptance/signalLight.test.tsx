import { screen, waitFor } from '@testing-library/react-native';
import { LIGHT_PROFILE } from '../../domain/signalLight';
import { goBack, showApp, shown, tap } from './support/screens';
import { signedIn } from './support/trips';

const { off, test: flashing, on } = LIGHT_PROFILE.levels;

async function scan(switches) {
  const { phone } = await signedIn(switches);
  phone.set({ signal: 'none' });
  showApp(phone);
  await tap('Signal Light', 'Scan for lights');
  return phone;
}

async function pair() {
  const phone = await scan();
  await tap('Simulated light');
  return phone;
}

const lightReaches = (phone, level) =>
  waitFor(() => expect(phone.state.getState().lightLevel).toBe(level));

test('check 11: Test flashes a paired light and shows its battery; switched off, it is “Not reachable”', async () => {
  const phone = await pair();

  await tap('Test');
  await lightReaches(phone, flashing);
  await lightReaches(phone, off);
  expect(screen.getByLabelText('Battery: 87%')).toBeOnTheScreen();

  phone.set({ lightPowered: false });
  await tap('Test');
  expect(await shown('Not reachable')).toBeOnTheScreen();
});

test('a light that is on stays on after leaving the screen', async () => {
  const phone = await pair();
  await tap('Turn on');
  await shown('Turn-on command sent');

  goBack();
  await shown('Going out?');

  expect(phone.state.getState().lightLevel).toBe(on);
});

test('a light can be forgotten', async () => {
  await pair();
  await tap('Forget this light', 'Dialog: Forget');
  expect(await shown('No light paired')).toBeOnTheScreen();
});

test.each([
  ['Bluetooth is off', { bluetooth: false }],
  ['Bluetooth is not allowed', { permissions: { bluetooth: 'blocked' } }],
])('a scan says when %s', async (message, switches) => {
  await scan(switches);
  expect(await shown(message)).toBeOnTheScreen();
});
