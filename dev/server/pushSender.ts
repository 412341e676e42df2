import type { PushSender } from '../../functions/src/senders/senders';
import type { SharedState } from './sharedState';

/** Logs each push to the dev inbox, and fails while the dev page's switch says so. */
export function createFakePushSender(state: SharedState): PushSender {
  return {
    async send(pushId, title, body) {
      if (state.settings().push === 'fail') throw new Error('Push is switched to fail.');
      state.addMessage({ channel: 'push', to: pushId, body: `${title}\n${body}` });
    },
  };
}
