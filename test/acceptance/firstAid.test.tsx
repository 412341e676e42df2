import { goBack, showApp, shown, tap } from './support/screens';
import { newPhone } from './support/testPhone';

async function openHypothermia() {
  const phone = newPhone({ signal: 'none' });
  await phone.launch();
  showApp(phone);
  await tap('First Aid', 'Hypothermia');
  await shown('Step 1 of 7');
  return phone.audio;
}

test('check 10: offline and signed out, Hypothermia loops its audio and Next moves to step 2', async () => {
  const audio = await openHypothermia();
  expect(audio.loop).toHaveBeenLastCalledWith('hypothermia_1');

  await tap('Next');

  expect(await shown('Step 2 of 7')).toBeOnTheScreen();
  expect(audio.loop).toHaveBeenLastCalledWith('hypothermia_2');
});

test('Pause stops the audio', async () => {
  const audio = await openHypothermia();
  await tap('Pause');
  expect(audio.stop).toHaveBeenCalledTimes(1);
});

test('leaving stops the audio', async () => {
  const audio = await openHypothermia();

  goBack();
  await shown('Jellyfish sting');

  expect(audio.stop).toHaveBeenCalledTimes(1);
});

test('the whole CPR cycle is one tap away', async () => {
  await openHypothermia();
  await tap('Not breathing? CPR');
  expect(await shown(/chest 30 times.*2 breaths, and repeat/)).toBeOnTheScreen();
});

test('audio that cannot play says so, and the text stays', async () => {
  const audio = await openHypothermia();
  audio.loop.mockRejectedValue(new Error('No audio device'));

  await tap('Next');

  expect(await shown(/^The audio could not play/)).toBeOnTheScreen();
  expect(await shown(/^Call for help if they are confused/)).toBeOnTheScreen();
});
