import { screen } from '@testing-library/react-native';
import { setFaults } from '../support/stack';
import { openTab, showApp, shown, tap } from './support/screens';
import { endTrip, filePlan, onTheWater, signedIn } from './support/trips';

async function openDetail(phone) {
  showApp(phone);
  await openTab('Trips');
  await tap('Shilshole Marina to Blake Island');
  await shown('Texts and alerts');
}

test('check 12: a deleted trip leaves History, and its link says “Not found”', async () => {
  const { boater, phone, plan } = await onTheWater();
  await endTrip(phone, plan);
  const { viewUrl } = (await boater.trip(plan.id)).trip;
  expect((await fetch(viewUrl)).status).toBe(200);
  await openDetail(phone);

  await tap('Delete trip', 'Dialog: Delete');

  expect(await shown('No trips yet')).toBeOnTheScreen();
  const page = await fetch(viewUrl);
  expect(page.status).toBe(404);
  expect(await page.text()).toContain('Not found');
});

test('an open trip cannot be deleted', async () => {
  await openDetail((await onTheWater()).phone);
  expect(screen.queryByText('Delete trip')).toBeNull();
});

test('a trip’s detail shows a failed text with its reason', async () => {
  const { boater, phone } = await signedIn({ contacts: 1 });
  await setFaults({ smtp: 'refuse' });
  await endTrip(phone, await filePlan({ boater, phone }));

  await openDetail(phone);

  expect(await screen.findAllByText(/^Failed: .*451/)).not.toHaveLength(0);
});

test('History opens after a restart with no signal', async () => {
  const { phone, plan } = await onTheWater();
  await endTrip(phone, plan);
  await openDetail(phone);

  screen.unmount();
  phone.set({ signal: 'none' });
  await phone.restart();
  showApp(phone);
  await openTab('Trips');

  expect(await shown('Shilshole Marina to Blake Island')).toBeOnTheScreen();
});
