import { screen } from '@testing-library/react-native';
import { formatPosition } from '../../domain/position';
import { formatTime, HOUR, MINUTE, toInstant, UTC } from '../../domain/time';
import { pickTime, showApp, shown, tap } from './support/screens';
import { passReturnTimeBy } from './support/testPhone';
import { endTrip, onTheWater, settle } from './support/trips';

async function onActiveTrip(options) {
  const trip = await onTheWater(options);
  showApp(trip.phone);
  await tap('Open trip');
  return trip;
}

test('check 6: a trip left open brings reminders at T and T+15, and the overdue text at T+30', async () => {
  const { boater, phone, plan: earlier } = await onTheWater();
  await endTrip(phone, earlier);
  showApp(phone);
  await tap('File a plan', 'Pick a date and time');
  await pickTime(phone.services.clock.now() + 15.5 * MINUTE);
  await tap('Review plan', 'Submit plan');
  await shown('Protected');
  const { openTrip: trip } = await boater.account();

  await passReturnTimeBy(trip, 0);
  expect(await shown('Time to end your trip')).toBeOnTheScreen();
  expect(await boater.pushes()).toHaveLength(1);

  await passReturnTimeBy(trip, 15);
  expect(await shown('Last reminder: end your trip')).toBeOnTheScreen();
  expect(await boater.pushes()).toHaveLength(2);

  await passReturnTimeBy(trip, 29);
  expect(await boater.texts('OVERDUE')).toEqual([]);
  const { lastPoint } = (await boater.trip(trip.id)).trip;

  await passReturnTimeBy(trip, 30);
  const alerts = await boater.texts('OVERDUE');
  expect(alerts).toHaveLength(2);
  for (const { body } of alerts) {
    expect(body).toContain(`Last position ${formatPosition(lastPoint)}`);
    expect(body).toContain(trip.viewUrl);
  }
});

test('check 7: ending after the first reminder stops every further push and text', async () => {
  const { boater, phone, plan } = await onActiveTrip();
  await passReturnTimeBy(plan, 0);

  await tap('End trip', 'I’m back safely');
  await shown('Trip ended');
  await passReturnTimeBy(plan, 15);
  await passReturnTimeBy(plan, 30);

  expect((await boater.trip(plan.id)).trip.status).toBe('ended');
  expect(await boater.pushes()).toHaveLength(1);
  expect(await boater.texts()).toEqual(await boater.texts('Float plan'));
  expect(phone.state.getState()).toMatchObject({ scheduled: [], showing: [] });
});

test('check 8: extending by an hour after the second reminder moves the whole timeline', async () => {
  const { boater, plan } = await onActiveTrip();
  await passReturnTimeBy(plan, 15);
  expect((await boater.trip(plan.id)).trip.status).toBe('reminded2');

  await tap('Notification: Extend', /^\+1 h/);
  await shown('Protected');
  const { trip: extended } = await boater.trip(plan.id);
  expect(
    Date.parse(extended.expectedReturnAt) - Date.parse(plan.expectedReturnAt),
  ).toBeGreaterThanOrEqual(75 * MINUTE);

  await passReturnTimeBy(plan, 30);
  expect(await boater.texts('OVERDUE')).toEqual([]);

  await passReturnTimeBy(extended, 0);
  expect((await boater.trip(plan.id)).trip.status).toBe('reminded');

  await passReturnTimeBy(extended, 30);
  expect(await boater.texts('OVERDUE')).toHaveLength(2);
});

test('a trip can be extended to a time from the picker', async () => {
  const { boater, phone, plan } = await onActiveTrip();
  const later = Date.parse(plan.expectedReturnAt) + 5 * HOUR;

  await tap('Extend', 'Pick another time');
  await pickTime(later);
  await tap(/^Set to/);
  await settle(phone);

  expect((await boater.trip(plan.id)).trip.expectedReturnAt).toBe(toInstant(later));
});

test('End on a reminder only opens the question, so that a pocket cannot end a trip', async () => {
  const { boater, phone, plan } = await onTheWater();
  showApp(phone);
  await passReturnTimeBy(plan, 0);

  await tap('Notification: End');

  expect(await shown('End this trip?')).toBeOnTheScreen();
  expect((await boater.trip(plan.id)).trip.status).toBe('reminded');
});

test('the second reminder comes with no signal, and names the alert time', async () => {
  const { phone, plan } = await onTheWater();
  phone.set({ signal: 'none' });

  await passReturnTimeBy(plan, 15);

  const alertTime = formatTime(Date.parse(plan.expectedReturnAt) + 30 * MINUTE, UTC);
  expect(phone.state.getState().showing.at(-1)).toMatchObject({
    title: 'Last reminder: end your trip',
    body: expect.stringContaining(alertTime),
  });
});

test('“I didn’t go” ends the trip as cancelled', async () => {
  const { boater, plan } = await onActiveTrip();

  await tap('End trip', 'I didn’t go');
  await shown('Trip ended');

  expect((await boater.trip(plan.id)).trip.status).toBe('cancelled');
});

test('with notifications denied, the contacts are still alerted', async () => {
  const { boater, plan } = await onActiveTrip({ permissions: { notifications: 'blocked' } });
  await shown('No reminders on this phone');

  await passReturnTimeBy(plan, 30);

  expect(await boater.texts('OVERDUE')).toHaveLength(2);
});

describe('after the alert', () => {
  async function alerted() {
    const trip = await onActiveTrip();
    await passReturnTimeBy(trip.plan, 30);
    await shown('Contacts alerted');
    await tap('Notification: Dismiss');
    return trip;
  }

  test('the trip says who was told, and can no longer be extended', async () => {
    await alerted();
    expect(await shown(/was sent to Jonah, Priya/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Extend' })).toBeNull();
  });

  test('ending tells each contact “arrived safely”', async () => {
    const { boater } = await alerted();

    await tap('End trip', 'I’m back safely');
    await shown('Trip ended');

    expect(await boater.texts('arrived safely')).toHaveLength(2);
  });

  test('“I’m OK, still out” takes the route so far with it', async () => {
    const { boater, phone, plan } = await alerted();
    const { points } = await boater.trip(plan.id);

    await tap('I’m OK, still out', /^\+1 h/);
    await settle(phone);

    const { openTrip } = await boater.account();
    expect((await boater.trip(openTrip.id)).points).toEqual(expect.arrayContaining(points));
  });

  test('“I’m OK, still out” protects the boater again and never says that they arrived', async () => {
    const { boater } = await alerted();

    await tap('I’m OK, still out', /^\+1 h/);
    await shown('Protected');

    expect(await boater.texts('still on the water')).toHaveLength(2);
    expect(await boater.texts('arrived safely')).toEqual([]);
  });
});
