import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { AudioPlayer } from '../types/device';

const FOR_EVER = -1;

/** src/assets/audio/raw is a folder inside the iOS app, and a set of raw resources on Android. */
function fileOf(clip: string): string {
  return Platform.OS === 'ios' ? `raw/${clip}.mp3` : `${clip}.mp3`;
}

function load(clip: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(fileOf(clip), Sound.MAIN_BUNDLE, error => {
      if (error) reject(new Error(`The clip ${clip} could not be loaded.`));
      else resolve(sound);
    });
  });
}

export function createAudioPlayer(): AudioPlayer {
  let loading: Promise<Sound> | undefined;
  let playing: Sound | undefined;

  function stop(): void {
    playing?.release();
    playing = undefined;
    loading = undefined;
  }

  async function loop(clip: string): Promise<void> {
    stop();
    // Playback is heard with the silent switch on and the screen locked.
    Sound.setCategory('Playback');
    const thisLoad = load(clip);
    loading = thisLoad;

    const sound = await thisLoad;
    if (loading === thisLoad) playing = sound.setNumberOfLoops(FOR_EVER).play();
    else sound.release();
  }

  return { loop, stop };
}
