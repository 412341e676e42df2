import { fillIn, openTab, showApp, shown, tap } from './support/screens';
import { endTrip, onTheWater, signedIn } from './support/trips';

async function openSettings(account) {
  showApp(account.phone);
  await openTab('Settings');
  return account;
}

const NOBODY_SIGNED_IN = new Map([['identity', '{"version":1,"state":null}']]);

test('saving the profile returns to Home', async () => {
  const { boater } = await openSettings(await signedIn());

  await tap('Profile');
  await fillIn({ 'Full name': 'Maya Reyes' });
  await tap('Save profile');

  expect(await shown('Going out?')).toBeOnTheScreen();
  expect((await boater.account()).profile.fullName).toBe('Maya Reyes');
});

test('the units apply to lengths', async () => {
  await openSettings(await signedIn());
  await tap('Units', 'Metres and kilometres', 'Watercraft');
  expect(await shown('Kayak · 5.2 m')).toBeOnTheScreen();
});

test('signing out with a trip open first says that the alert stays armed', async () => {
  await openSettings(await onTheWater());
  await tap('Sign out');
  expect(await shown(/The alert stays armed/)).toBeOnTheScreen();
});

test('signing out with an unconfirmed End first says that it will be lost', async () => {
  const { phone, plan } = await openSettings(await onTheWater());
  phone.set({ signal: 'none' });
  await endTrip(phone, plan);

  await tap('Sign out');

  expect(await shown(/has not got through yet will be lost/)).toBeOnTheScreen();
});

test('signing out clears the phone', async () => {
  const { phone } = await openSettings(await onTheWater());

  await tap('Sign out', 'Dialog: Sign out');
  await shown('Send code');

  expect(phone.storage.items).toEqual(NOBODY_SIGNED_IN);
  expect(phone.state.getState()).toMatchObject({ tracking: null, scheduled: [] });
});

test('deleting the account clears the server and the phone', async () => {
  const { boater, phone } = await openSettings(await signedIn());

  await tap('Delete account', 'Dialog: Delete');
  await shown('Send code');

  expect(phone.storage.items).toEqual(NOBODY_SIGNED_IN);
  await expect(boater.account()).rejects.toMatchObject({ details: { reason: 'account_deleted' } });
});

test('the account cannot be deleted while a trip is open', async () => {
  await openSettings(await onTheWater());
  await tap('Delete account', 'Dialog: Delete');
  expect(await shown('A trip is still open. End it first.')).toBeOnTheScreen();
});
