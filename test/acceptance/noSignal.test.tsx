import { screen } from '@testing-library/react-native';
import { newestCode } from './support/boater';
import { fillIn, showApp, shown, tap } from './support/screens';
import { passMinutes, passReturnTimeBy } from './support/testPhone';
import {
  endTrip,
  extendTrip,
  filePlan,
  findSignal,
  noticeTitles,
  onTheWater,
} from './support/trips';

const scheduledTitles = phone => phone.state.getState().scheduled.map(({ notice }) => notice.title);
const statusOf = async (boater, plan) => (await boater.trip(plan.id)).trip.status;

describe('a plan filed with no signal', () => {
  test('is not protected until signal returns', async () => {
    const { boater, phone } = await onTheWater({ signal: 'none' });
    showApp(phone);
    await shown('Not protected yet');

    phone.set({ signal: 'good' });

    expect(await shown('Protected')).toBeOnTheScreen();
    expect(await boater.texts('Float plan')).toHaveLength(2);
  });

  test('can be sent through the phone’s own composer', async () => {
    const { phone } = await onTheWater({ signal: 'none' });
    showApp(phone);

    await tap('Text contacts myself');

    expect(phone.state.getState().handedOn).toEqual([
      {
        by: 'SMS composer',
        to: ['+12065550170', '+12065550171'],
        body: expect.stringContaining('Do not rely on an automatic alert'),
      },
    ]);
  });

  test('warns the boater if it arrives after its return time', async () => {
    const { phone, plan } = await onTheWater({ signal: 'none' });
    await passReturnTimeBy(plan, 40);

    await findSignal(phone);

    expect(noticeTitles(phone)).toContain('Your plan arrived after its return time');
  });

  test('texts nobody if it was extended and ended before signal returned', async () => {
    const { boater, phone, plan } = await onTheWater({ signal: 'none' });
    const expectedReturnAt = await extendTrip(phone, plan, 30);
    await passMinutes(15);
    await endTrip(phone, plan);

    await findSignal(phone);

    const { trip, points } = await boater.trip(plan.id);
    expect(trip).toMatchObject({ status: 'ended', expectedReturnAt });
    expect(points).toHaveLength(3);
    expect(await boater.texts()).toEqual([]);
  });
});

describe('a plan whose answer was lost', () => {
  test('texts each contact once, however often it is sent again', async () => {
    const { boater, phone } = await onTheWater({ signal: 'answers get lost' });
    await findSignal(phone);
    expect(await boater.texts('Float plan')).toHaveLength(2);
  });

  test('can still be ended', async () => {
    const { boater, phone, plan } = await onTheWater({ signal: 'answers get lost' });
    phone.set({ signal: 'none' });
    await endTrip(phone, plan);

    await findSignal(phone);

    expect(await statusOf(boater, plan)).toBe('ended');
  });
});

describe('End on Wi-Fi with no internet', () => {
  async function endedUnheard() {
    const trip = await onTheWater();
    trip.phone.set({ signal: 'Wi-Fi with no internet' });
    await endTrip(trip.phone, trip.plan);
    return trip;
  }

  test('shows as not confirmed', async () => {
    showApp((await endedUnheard()).phone);
    expect(await shown('End not confirmed')).toBeOnTheScreen();
  });

  test('keeps its reminders, reworded', async () => {
    const { phone } = await endedUnheard();
    expect(scheduledTitles(phone)).toEqual(Array(4).fill('End of trip not confirmed'));
  });

  test('records no more points', async () => {
    const { phone, plan } = await endedUnheard();
    const { pointsRecorded } = phone.user.trips.store.find(plan.id);

    await passMinutes(20);

    expect(phone.user.trips.store.find(plan.id)).toMatchObject({ pointsRecorded });
  });

  test('gets through from a pocket, with no word from the system that the connection changed', async () => {
    const { boater, phone, plan } = await endedUnheard();

    phone.set({ signal: 'good' });
    await passMinutes(2);

    expect(await statusOf(boater, plan)).toBe('ended');
  });

  test('goes with a second plan that is filed in the meantime', async () => {
    const { boater, phone, plan: first } = await endedUnheard();
    const second = await filePlan({ boater, phone });

    await findSignal(phone);

    expect(await statusOf(boater, first)).toBe('ended');
    expect(await statusOf(boater, second)).toBe('active');
  });
});

describe('an extension made with no signal', () => {
  async function extendedUnheard() {
    const trip = await onTheWater();
    trip.phone.set({ signal: 'none' });
    return { ...trip, later: await extendTrip(trip.phone, trip.plan, 120) };
  }

  test('moves the reminders only once it is confirmed', async () => {
    const { phone, plan, later } = await extendedUnheard();
    const firstReminder = () => phone.state.getState().scheduled.toSorted((a, b) => a.at - b.at)[0];
    expect(firstReminder()).toMatchObject({
      at: Date.parse(plan.expectedReturnAt),
      notice: { title: 'New return time not confirmed' },
    });

    await findSignal(phone);

    expect(firstReminder()).toMatchObject({
      at: Date.parse(later),
      notice: { title: 'Time to end your trip' },
    });
  });

  test('gives way to “Contacts alerted” if it arrives after the alert', async () => {
    const { phone, plan } = await extendedUnheard();
    await passReturnTimeBy(plan, 30);
    showApp(phone);
    await shown('Contacts may think you are overdue');

    await findSignal(phone);

    expect(await shown('Contacts alerted')).toBeOnTheScreen();
  });
});

test('points of a deleted trip are dropped, and today’s upload', async () => {
  const { boater, phone, plan: old } = await onTheWater();
  phone.set({ signal: 'none' });
  await passMinutes(20);
  await endTrip(phone, old);
  await boater.call('endTrip', { tripId: old.id, endedAt: old.submittedAt });
  await boater.call('deleteTrip', { tripId: old.id });
  const today = await filePlan({ boater, phone });

  await findSignal(phone);

  expect(phone.user.trips.store.getState()).toMatchObject([{ plan: today, pointsUploaded: 1 }]);
  expect([...phone.storage.items.keys()].filter(key => key.includes(old.id))).toEqual([]);
});

test('killed mid-trip and opened offline, the trip, queue, tracking and reminders carry on', async () => {
  const { phone } = await onTheWater();
  phone.set({ signal: 'none' });
  await passMinutes(10);

  phone.kill();
  phone.set({ tracking: null, scheduled: [] });
  await phone.launch();
  showApp(phone);
  await tap('Open trip');
  await passMinutes(10);

  expect(await shown('Protected')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Unsynced points: 2')).toBeOnTheScreen();
  expect(scheduledTitles(phone)).toHaveLength(2);
});

test('a lost sign-in drops nothing: the End goes through after signing in again', async () => {
  const { boater, phone, plan } = await onTheWater();
  await phone.auth.signOut();
  await endTrip(phone, plan);
  showApp(phone);

  await tap('Sign in again', 'Send code');
  await shown(/^Enter the code/);
  await fillIn({ '6-digit code': await newestCode(boater.email) });
  await tap('Sign in');
  await shown('Going out?');

  expect(await statusOf(boater, plan)).toBe('ended');
});
