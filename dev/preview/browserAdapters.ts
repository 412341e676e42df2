import type { AudioPlayer } from '../../src/types/device';
import type { PhoneStorage } from '../../src/types/storage';
import type { PhotoPicker } from '../../src/types/systemUi';

export const browserStorage: PhoneStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};

export function browserAudio(): AudioPlayer {
  const player = Object.assign(new Audio(), { loop: true, autoplay: true });
  return {
    async loop(clip) {
      player.src = new URL(`../../src/assets/audio/raw/${clip}.mp3`, import.meta.url).href;
    },
    stop: () => player.pause(),
  };
}

export const filePhotoPicker: PhotoPicker = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      const reader = new FileReader();
      reader.onload = () =>
        resolve({ outcome: 'picked', base64: String(reader.result).split(',')[1] });
      input.onchange = () => input.files && reader.readAsDataURL(input.files[0]);
      input.oncancel = () => resolve({ outcome: 'cancelled' });
      input.click();
    }),
};
