import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../types/device';

export const haptics: Haptics = {
  picked: () => trigger('selection'),
  succeeded: () => trigger('notificationSuccess'),
  failed: () => trigger('notificationError'),
};
