import { Alert } from 'react-native';
import type { Dialogs } from '../types/systemUi';
import { i18n } from '../i18n';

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
      Alert.alert(title, message, [{ text: i18n.t('action.ok'), onPress: () => resolve() }], {
        cancelable: true,
        onDismiss: resolve,
      });
    }),
};
