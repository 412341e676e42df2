import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY, MINUTE } from '../../domain/time';
import { MARINA } from '../fakes/placeSearch';
import { setFaults } from '../support/stack';
import { fillIn, pickTime, showApp, shown, tap } from './support/screens';
import { endTrip, onTheWater, signedIn } from './support/trips';

async function startPlan(phone) {
  showApp(phone);
  await tap('File a plan', 'Choose the start');
  await fillIn({ 'Search a place or type a position': 'shilshole' });
  await tap('Shilshole Marina', 'Choose the destination', 'Back to the start');
}

test('check 1: with no contacts, New Plan is blocked by a checklist that leads to Contacts', async () => {
  const { phone } = await signedIn({ contacts: 0 });
  showApp(phone);

  await tap('File a plan');
  expect(await shown('Finish setting up first')).toBeOnTheScreen();
  expect(screen.queryByText('Review plan')).toBeNull();

  await tap('Add a contact');
  expect(await shown('No contacts yet')).toBeOnTheScreen();
});

test('check 3: submitting sends each contact one text with the craft and the start, and logs it', async () => {
  const { boater, phone } = await signedIn({ contacts: 3 });
  await startPlan(phone);

  await tap('Review plan', 'Submit plan');
  await shown('Protected');

  const texts = await boater.texts();
  expect(texts.map(text => text.to).sort()).toEqual([
    '+12065550170',
    '+12065550171',
    '+12065550172',
  ]);
  for (const { body } of texts) {
    expect(body).toContain('17 ft yellow kayak with black trim, "Otter"');
    expect(body).toContain('https://maps.google.com/?q=47.6805,-122.407');
  }
  const { alerts } = await boater.trip((await boater.account()).openTrip.id);
  expect(alerts).toMatchObject(Array(3).fill({ kind: 'plan_sent', result: 'ok' }));
});

test('the summary shows the text that contacts then get', async () => {
  const { boater, phone } = await signedIn({ contacts: 1 });
  await startPlan(phone);

  await tap('Review plan');
  const previewed = (await shown(/^Float plan from/)).props.children;
  await tap('Submit plan');
  await shown('Protected');

  const [{ body }] = await boater.texts();
  expect(body.replace(/\/t\/\w+/, '/t/...')).toBe(previewed);
});

test.each([
  ['10 minutes', 10 * MINUTE, 'Choose a return time at least 15 minutes from now.'],
  ['8 days', 8 * DAY, 'Choose a return time within 7 days.'],
])('a return time %s away is refused beside the field', async (_, span, message) => {
  const { phone } = await signedIn();
  await startPlan(phone);

  await tap('Pick a date and time');
  await pickTime(phone.services.clock.now() + span);

  expect(await shown(message)).toBeOnTheScreen();
});

test('a repeat trip takes three taps from Home and one request', async () => {
  const { phone, plan } = await onTheWater({ gps: false });
  await endTrip(phone, plan);
  showApp(phone);

  await tap('File a plan', 'Review plan');
  phone.requests.length = 0;
  await tap('Submit plan');
  await shown('Protected');

  expect(phone.requests).toEqual(['fileTrip']);
});

test('a double tap on Submit files one plan', async () => {
  const { phone } = await signedIn();
  await startPlan(phone);
  await tap('Review plan');

  const submit = await screen.findByRole('button', { name: 'Submit plan' });
  fireEvent.press(submit);
  fireEvent.press(submit);
  await shown('Protected');

  expect(phone.user.trips.store.getState()).toHaveLength(1);
  expect(screen.queryByText('That did not work')).toBeNull();
});

test('the start can be the current position under a name of the boater’s own', async () => {
  const { boater, phone } = await signedIn({ permissions: { location: 'askable' } });
  showApp(phone);

  await tap('File a plan', 'Choose the start', 'Use my current position');
  await fillIn({ 'Name this place (optional)': ' North ramp ' });
  await tap(
    'Use this place',
    'Choose the destination',
    'Back to the start',
    'Review plan',
    'Submit plan',
  );
  await shown('Protected');

  expect((await boater.account()).openTrip.start).toEqual({ ...MARINA, label: 'North ramp' });
});

test('a plan can be finished with no network, no map and no location permission', async () => {
  const { phone } = await signedIn({ permissions: { location: 'blocked' } });
  phone.set({ signal: 'none' });
  await phone.restart();
  await startPlan(phone);

  await tap('Review plan', 'Submit plan');

  expect(await shown('Not protected yet')).toBeOnTheScreen();
  expect(await shown('No tracking')).toBeOnTheScreen();
});

test('a phone whose clock is 6 minutes out must fix it before filing', async () => {
  const { phone } = await signedIn({ clockErrorMinutes: -6 });
  await startPlan(phone);

  await tap('Review plan', 'Submit plan');

  expect(await shown(/clock is more than 5 minutes out/)).toBeOnTheScreen();
  expect(phone.user.trips.store.getState()).toEqual([]);
});

test('a phone in a time zone that the server does not know is still protected', async () => {
  const { phone } = await signedIn();
  phone.standIns.device.timeZone = () => 'GMT+02:00';
  await startPlan(phone);

  await tap('Review plan', 'Submit plan');

  expect(await shown('Protected')).toBeOnTheScreen();
});

describe('when the gateway refuses the plan text', () => {
  async function fileIntoRefusingGateway() {
    const { boater, phone } = await signedIn({ contacts: 1 });
    await startPlan(phone);
    await setFaults({ smtp: 'refuse' });
    await tap('Review plan', 'Submit plan');
    await shown('Plan text failed. Retrying');
    return { boater, phone };
  }

  test('the trip does not say Protected', async () => {
    await fileIntoRefusingGateway();
    expect(await shown('Texts failing')).toBeOnTheScreen();
  });

  test('the boater can send it from the phone', async () => {
    const { phone } = await fileIntoRefusingGateway();
    await tap('Send from my phone');
    expect(phone.state.getState().handedOn).toEqual([
      { by: 'SMS composer', to: ['+12065550170'], body: expect.stringContaining('yellow kayak') },
    ]);
  });

  test('a corrected number gets it', async () => {
    const { boater } = await fileIntoRefusingGateway();
    await setFaults({ smtp: 'ok' });

    await tap('Fix the number');
    await fillIn({ 'Their mobile number': '206 555 0199' });
    await tap('Save contact');
    await shown('(206) 555-0199');

    await waitFor(async () =>
      expect((await boater.texts('Float plan')).at(-1).to).toBe('+12065550199'),
    );
  });
});
