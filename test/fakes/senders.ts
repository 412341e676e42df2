import type { MailSender, SmsSender } from '../../functions/src/senders/senders';

interface Recorded {
  to: string;
  subject?: string;
  body: string;
}

type Choice = (message: Recorded) => boolean;

/** Records what it accepts, and can be told to refuse or to hold messages. */
function createRecorder() {
  const sent: Recorded[] = [];
  let intercept: (message: Recorded) => unknown = () => undefined;

  return {
    sent,
    async accept(message: Recorded) {
      await intercept(message);
      sent.push(message);
    },
    work() {
      intercept = () => undefined;
    },
    /** Fails as an SMTP server does, quoting the recipient. */
    fail(which: Choice = () => true) {
      intercept = message => {
        if (!which(message)) return;
        throw Object.assign(new Error(`451 <${message.to}>: try again later`), {
          responseCode: 451,
        });
      };
    },
    /** Keeps messages in mid-send. One that is never released is a sender that has died. */
    hold(which: Choice = () => true) {
      let release = () => {};
      const released = new Promise<void>(resolve => (release = resolve));
      const reached = new Promise<void>(resolve => {
        intercept = message => {
          if (!which(message)) return undefined;
          resolve();
          return released;
        };
      });
      return { reached, release };
    },
    beforeEachSend(action: (message: Recorded) => unknown) {
      intercept = action;
    },
  };
}

export function createFakeSmsSender() {
  const recorder = createRecorder();
  const sender: SmsSender = { connections: 4, send: (to, body) => recorder.accept({ to, body }) };
  return { ...recorder, ...sender };
}

/** Also serves as a PushSender, as the live one does. */
export function createFakeMailSender() {
  const recorder = createRecorder();
  const sender: MailSender = {
    send: (to, subject, body) => recorder.accept({ to, subject, body }),
  };
  return { ...recorder, ...sender };
}
