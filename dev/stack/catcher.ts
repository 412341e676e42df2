import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { DEV_HOST } from '../addresses';
import { SMS_DOMAIN } from '../server/localMail';
import type { SharedState } from '../server/sharedState';

export const SMTP_FAULTS = ['ok', 'refuse', 'hang'] as const;
export type SmtpFault = (typeof SMTP_FAULTS)[number];

export interface Catcher {
  setFault(fault: SmtpFault): void;
  stop(): Promise<void>;
}

/** A real SMTP server that plays both the mail relay and the SMS gateway behind it. */
export async function startCatcher(
  port: number,
  onMessage: SharedState['addMessage'],
): Promise<Catcher> {
  let fault: SmtpFault = 'ok';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(_address, _session, reply) {
      if (fault === 'ok') reply();
      if (fault === 'refuse')
        reply(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onData(stream, session, reply) {
      const [{ address }] = session.envelope.rcptTo;
      const [phone, domain] = address.split('@');
      simpleParser(stream).then(({ subject, text = '' }) => {
        const body = text.trimEnd();
        if (domain === SMS_DOMAIN) onMessage({ channel: 'sms', to: phone, body });
        else onMessage({ channel: 'mail', to: address, subject, body });
        reply();
      }, reply);
    },
  });
  await once(server.listen(port, DEV_HOST), 'listening');
  // A sender that times out, or is reloaded, drops its connection. That is no fault of ours.
  server.on('error', () => undefined);

  return {
    setFault(next) {
      fault = next;
    },
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
}
