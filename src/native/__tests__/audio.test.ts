import Sound from 'react-native-sound';
import { createAudioPlayer } from '../audio';
import { runOn } from './fakePhone';

jest.mock('react-native-sound', () => Object.assign(jest.fn(), { setCategory: jest.fn() }));

/** Like the library's, these sounds load later and ignore every command until they have. */
function setUp({ error = null } = {}) {
  const heard = new Map();
  Sound.mockImplementation((file, _folder, onLoaded) => {
    let loaded = false;
    let loops = 0;
    const onceLoaded = command => value => {
      if (loaded) command(value);
      return sound;
    };
    const sound = {
      setNumberOfLoops: onceLoaded(count => (loops = count)),
      play: onceLoaded(() => heard.set(file, loops)),
      release: onceLoaded(() => heard.delete(file)),
    };
    setImmediate(() => {
      loaded = !error;
      onLoaded(error);
    });
    return sound;
  });
  return { audio: createAudioPlayer(), heard };
}

beforeEach(() => runOn('android'));

test.each([
  ['ios', 'raw/bleeding_1.mp3'],
  ['android', 'bleeding_1.mp3'],
])('on %s a clip loops for ever from %s', async (os, file) => {
  runOn(os);
  const { audio, heard } = setUp();
  await audio.loop('bleeding_1');
  expect([...heard]).toEqual([[file, -1]]);
});

test('a clip is heard with the silent switch on', async () => {
  await setUp().audio.loop('bleeding_1');
  expect(Sound.setCategory).toHaveBeenCalledWith('Playback');
});

test('only the last clip plays after quick taps on Next', async () => {
  const { audio, heard } = setUp();
  await audio.loop('bleeding_1');
  await Promise.all([audio.loop('bleeding_2'), audio.loop('bleeding_3')]);
  expect([...heard.keys()]).toEqual(['bleeding_3.mp3']);
});

test('a clip that is stopped while it loads never plays', async () => {
  const { audio, heard } = setUp();
  const loading = audio.loop('bleeding_1');
  audio.stop();
  await loading;
  expect(heard.size).toBe(0);
});

test('a missing clip rejects with its name', async () => {
  const { audio } = setUp({ error: { message: 'resource not found' } });
  await expect(audio.loop('bleeding_9')).rejects.toThrow('bleeding_9');
});
