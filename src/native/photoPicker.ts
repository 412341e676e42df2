import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { LIMITS } from '../../domain/limits';
import type { PhotoPicker } from '../types/systemUi';

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  includeBase64: true,
  // Encoding it again keeps the upload small and drops the photo's own GPS position.
  maxWidth: LIMITS.photoPixels,
  maxHeight: LIMITS.photoPixels,
  quality: 0.8,
  // JPEG in place of HEIC, which the server cannot read.
  assetRepresentationMode: 'compatible',
};

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launch(OPTIONS);
    if (didCancel) return { outcome: 'cancelled' };
    if (errorCode === 'permission') return { outcome: 'denied' };
    const base64 = assets?.[0]?.base64;
    return base64 ? { outcome: 'picked', base64 } : { outcome: 'unavailable' };
  },
};
