import { Alert } from 'react-native';
import type { Dialogs } from '../types/systemUi';
import { SYSTEM_WORDS } from './systemWords';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),

  tell: (title, message) =>
    new Promise(resolve => {
      Alert.alert(title, message, [{ text: SYSTEM_WORDS.ok, onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    }),
};
