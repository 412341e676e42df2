import { screen } from '@testing-library/react-native';
import { formatPosition } from '../../domain/position';
import { MINUTE } from '../../domain/time';
import { showApp, shown, tap } from './support/screens';
import { passMinutes } from './support/testPhone';
import { endTrip, findSignal, noticeTitles, onTheWater, settle } from './support/trips';

async function onActiveTrip(options, views) {
  const trip = await onTheWater(options);
  showApp(trip.phone, views);
  await tap('Open trip');
  return trip;
}

test('check 4: 30 minutes put 4 points in the cloud, about 10 minutes apart', async () => {
  const { boater, plan } = await onActiveTrip();

  await passMinutes(30);

  expect(await screen.findByLabelText('Points recorded: 4')).toBeOnTheScreen();
  const { points } = await boater.trip(plan.id);
  const minutesIn = points.map(
    point => (Date.parse(point.recordedAt) - Date.parse(plan.submittedAt)) / MINUTE,
  );
  expect(minutesIn.map(Math.round)).toEqual([0, 10, 20, 30]);
});

test('check 5: points wait on the phone with no signal, and all reach the cloud once', async () => {
  const { boater, phone, plan } = await onActiveTrip();

  phone.set({ signal: 'none' });
  await passMinutes(25);
  expect(await shown('No connection')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Unsynced points: 2')).toBeOnTheScreen();
  expect((await boater.trip(plan.id)).points).toHaveLength(1);

  phone.set({ signal: 'good' });
  expect(await screen.findByLabelText('Unsynced points: 0')).toBeOnTheScreen();
  expect((await boater.trip(plan.id)).points).toEqual(
    await phone.user.trips.points.read(plan.id, 0, 3),
  );
});

test('ending records one last point', async () => {
  const { boater, phone, plan } = await onTheWater();
  await passMinutes(4);

  await endTrip(phone, plan);

  expect((await boater.trip(plan.id)).points).toHaveLength(2);
});

test('tracking stops once the end is confirmed', async () => {
  const { phone, plan } = await onTheWater();
  await endTrip(phone, plan);
  expect(phone.state.getState().tracking).toBeNull();
});

test('with no fix, nothing is recorded and the screen says so', async () => {
  const { boater, plan } = await onActiveTrip({ gps: false });

  await passMinutes(10);

  expect(await shown('No GPS fix')).toBeOnTheScreen();
  expect((await boater.trip(plan.id)).points).toEqual([]);
});

test('location allowed mid-trip starts the tracking', async () => {
  const { phone } = await onActiveTrip({ permissions: { location: 'askable' } });

  await tap('Allow location');
  await settle(phone);

  expect(phone.state.getState().tracking).not.toBeNull();
});

test('location only while using the app brings a warning that tracking can stop', async () => {
  await onActiveTrip({ permissions: { location: 'limited' } });
  expect(await shown('Tracking can stop')).toBeOnTheScreen();
});

test('a low battery brings one notification', async () => {
  const { phone } = await onTheWater();

  phone.set({ batteryPct: 20 });
  await passMinutes(10);
  expect(noticeTitles(phone)).toEqual(['Battery low']);

  phone.set({ showing: [] });
  await passMinutes(10);
  expect(noticeTitles(phone)).toEqual([]);
});

test('without a map, the points are listed as text', async () => {
  const { phone, plan } = await onActiveTrip({ signal: 'none' });
  await shown('Map not available');

  await passMinutes(20);

  const points = await phone.user.trips.points.read(plan.id, 0, 3);
  expect(await Promise.all(points.map(point => shown(formatPosition(point))))).toHaveLength(3);
});

test('the map comes back with the signal', async () => {
  const { phone } = await onActiveTrip({ signal: 'none' });
  await shown('Map not available');

  await findSignal(phone);

  expect(await screen.findByLabelText('Map')).toBeOnTheScreen();
});

test('the countdown does not redraw the map', async () => {
  const RouteMap = jest.fn(() => null);
  await onActiveTrip({}, { RouteMap });
  await shown(/^Last position/);
  RouteMap.mockClear();

  await passMinutes(6);
  await shown(/^5\d min$/);

  expect(RouteMap).not.toHaveBeenCalled();
});

test('Share update hands on the position and the link', async () => {
  const { boater, phone, plan } = await onActiveTrip();

  await tap('Share update');

  const { lastPoint, viewUrl } = (await boater.trip(plan.id)).trip;
  const [{ body }] = phone.state.getState().handedOn;
  expect(body).toContain(formatPosition(lastPoint));
  expect(body).toContain(viewUrl);
});
