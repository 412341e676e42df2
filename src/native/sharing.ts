import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { send } from 'react-native-sms';
import type { Sharing } from '../types/systemUi';
import { onForeground } from './appState';

function composeText(recipients: string[], body: string): Promise<void> {
  return new Promise((resolve, reject) => {
    // Android's composer may never answer, so coming back to the app also ends the wait.
    const stopListening = onForeground(() => finish(false));

    function finish(failed: boolean): void {
      stopListening();
      if (failed) reject(new Error('This phone could not send a text.'));
      else resolve();
    }

    // Android throws without `successTypes`, although the types call it optional.
    send(
      { recipients, body, successTypes: [], allowAndroidSendWithoutReadPermission: true },
      (_completed, _cancelled, failed) => finish(failed),
    ).catch(() => finish(true));
  });
}

export const sharing: Sharing = {
  composeText,
  copy: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),

  async share(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
