import { showApp, shown, tap } from './support/screens';
import { passMinutes, passReturnTimeBy } from './support/testPhone';
import { findSignal, onTheWater, settle } from './support/trips';

describe('a plan that the server refuses', () => {
  async function refused() {
    const trip = await onTheWater({ signal: 'none', contacts: 1 });
    const [contact] = (await trip.boater.account()).contacts;
    await trip.boater.call('saveContact', { ...contact, textsEnabled: false });
    await findSignal(trip.phone);
    await trip.boater.call('saveContact', contact);
    showApp(trip.phone);
    await tap('Notification: Dismiss', 'Open trip');
    return trip;
  }

  test('stays on screen with the reason', async () => {
    await refused();
    expect(await shown('Add a contact with texts on before filing a plan.')).toBeOnTheScreen();
  });

  test('can be edited and filed again', async () => {
    await refused();
    await tap('Edit plan', 'Review plan', 'Submit plan');
    expect(await shown('Protected')).toBeOnTheScreen();
  });

  test('keeps the points recorded before it was edited', async () => {
    const { boater, phone, plan } = await refused();
    await passMinutes(20);

    await tap('Edit plan', 'Review plan', 'Submit plan');
    await shown('Protected');
    await settle(phone);

    expect((await boater.trip(plan.id)).points).toHaveLength(4);
  });

  test('can be discarded, with its reminders and tracking', async () => {
    const { phone } = await refused();

    await tap('Discard plan', 'Dialog: Discard');
    await shown('Going out?');
    await settle(phone);

    expect(phone.state.getState()).toMatchObject({ scheduled: [], tracking: null });
  });
});

test('discarding a refused “I’m OK, still out” leaves the alerted trip open, and nobody hears “arrived safely”', async () => {
  const { boater, phone, plan } = await onTheWater();
  await passReturnTimeBy(plan, 30);
  // The server refuses a plan with no time zone.
  phone.standIns.device.timeZone = () => '';
  showApp(phone);

  await tap('Open trip', 'I’m OK, still out', /^\+1 h/, 'Discard plan', 'Dialog: Discard');
  await shown('Contacts alerted');
  await settle(phone);

  expect(await boater.texts('arrived safely')).toEqual([]);
});
