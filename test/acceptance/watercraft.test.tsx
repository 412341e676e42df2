import { screen, waitFor } from '@testing-library/react-native';
import { fillIn, goBack, openTab, showApp, shown, tap } from './support/screens';
import { newPhone } from './support/testPhone';
import { onTheWater, signedIn } from './support/trips';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

async function openList(phone) {
  showApp(phone);
  await openTab('Settings');
  await tap('Watercraft');
}

async function editing(name) {
  const { boater, phone } = await signedIn();
  await openList(phone);
  await tap(name);
  return { boater, phone };
}

test('the preview shows the words that the saved craft then has', async () => {
  await editing('Add watercraft');
  const words =
    '22.5 ft white Boston Whaler powerboat with sea green trim, "Second Wind"\nHull ID BWC12345K485, reg FL 1234 AB';

  await tap('Powerboat', 'white hull', 'More for searchers');
  await fillIn({
    Name: 'Second Wind',
    Length: `22' 6"`,
    'Trim colour in your own words': 'Sea Green',
    'Hull ID (optional)': 'bwc 12345 k485',
    'Registration number (optional)': 'fl  1234 ab',
    Make: 'Boston Whaler',
  });
  expect(await shown(words)).toBeOnTheScreen();

  await tap('Save watercraft');
  await shown('Add watercraft');
  expect(await shown(words)).toBeOnTheScreen();
});

test('saving an empty form names each missing answer', async () => {
  await editing('Add watercraft');

  await tap('Save watercraft');

  for (const message of [
    /^Choose the type/,
    /^Give it a name/,
    /^Enter a length/,
    /^Choose the hull colour/,
  ]) {
    expect(await shown(message)).toBeOnTheScreen();
  }
});

test('an odd hull ID gets a hint and is still saved', async () => {
  await editing('Otter');

  await fillIn({ 'Hull ID (optional)': 'home built 7' });
  await shown(/^This is not a usual form/);
  await tap('Save watercraft');
  await shown('Add watercraft');

  expect(await shown(/Hull ID HOMEBUILT7/)).toBeOnTheScreen();
});

test('only a type that can have an engine is asked about one', async () => {
  await editing('Otter');

  await tap('More for searchers');
  expect(screen.queryByLabelText('Engine')).toBeNull();

  await tap('Powerboat');
  expect(await screen.findByLabelText('Engine')).toBeOnTheScreen();
});

test('a failed save loses nothing, and can be sent again', async () => {
  const { phone } = await editing('Otter');
  await fillIn({ Name: 'Sea Otter' });

  phone.set({ signal: 'none' });
  await tap('Save watercraft');
  await shown(/^No connection. Find signal/);
  phone.set({ signal: 'good' });
  await tap('Save watercraft');

  expect(await shown('Sea Otter')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await editing('Otter');
  await fillIn({ Name: 'Sea Otter' });

  goBack();
  await shown('Discard your changes?');
  await tap('Dialog: Cancel');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sea Otter');
});

test('a craft is deleted after a confirmation', async () => {
  const { boater } = await editing('Otter');

  await tap('Delete watercraft', 'Dialog: Delete');

  expect(await shown('No watercraft yet')).toBeOnTheScreen();
  expect((await boater.account()).watercraft).toEqual([]);
});

test('the craft of an open trip says why it cannot be deleted', async () => {
  await openList((await onTheWater()).phone);

  await tap('Otter');

  expect(await shown(/^This watercraft is on your open trip/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete watercraft' })).toBeDisabled();
});

describe('a photo', () => {
  async function savePhoto(base64) {
    const { boater, phone } = await editing('Otter');
    phone.photoPicker.pick.mockResolvedValue({ outcome: 'picked', base64 });
    await tap('Library');
    await shown('Remove photo');
    await tap('Save watercraft');
    return boater;
  }

  test('survives a reinstall', async () => {
    const boater = await savePhoto(ONE_PIXEL_PNG);
    await shown('Add watercraft');

    await openList(await newPhone().signIn(boater));

    expect((await screen.findByLabelText('Photo of the watercraft')).props.source.uri).toMatch(
      /^data:image\/jpeg/,
    );
  });

  test('can be removed', async () => {
    const boater = await savePhoto(ONE_PIXEL_PNG);

    await tap('Otter', 'Remove photo', 'Save watercraft');

    await waitFor(async () =>
      expect((await boater.account()).watercraft[0].photoId).toBeUndefined(),
    );
  });

  test('that is no image is refused clearly', async () => {
    await savePhoto(btoa('a shopping list'));
    expect(await shown(/^That file is not a photo/)).toBeOnTheScreen();
  });
});
