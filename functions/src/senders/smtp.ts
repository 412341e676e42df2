import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { SECOND } from '../../../domain/time';
import { SEND_TIMEOUT } from '../../../domain/trip/outbox';
import type { MailSender } from './senders';

export interface SmtpSettings {
  host: string;
  /** 465 speaks TLS from the start. Any other port upgrades with STARTTLS. */
  port: number;
  login?: { user: string; pass: string };
  from: string;
  connections: number;
}

export interface SmtpSender extends MailSender {
  close(): void;
}

const LONGEST_SILENCE = 10 * SECOND;
const LONGEST_QUEUE = SEND_TIMEOUT - LONGEST_SILENCE;

function timeOut(): never {
  throw Object.assign(new Error('The mail server took too long.'), { code: 'ETIMEDOUT' });
}

export function createSmtpSender({
  host,
  port,
  login,
  from,
  connections,
}: SmtpSettings): SmtpSender {
  const pool = createTransport({
    pool: true,
    maxConnections: connections,
    maxRequeues: 1,
    host,
    port,
    auth: login,
    requireTLS: login !== undefined,
    dnsTimeout: LONGEST_SILENCE,
    connectionTimeout: LONGEST_SILENCE,
    greetingTimeout: LONGEST_SILENCE,
    socketTimeout: LONGEST_SILENCE,
  });
  // Mail waits here and not in the pool's own queue, which would send it long after we gave up.
  const onFreeConnection = pLimit(connections);

  return {
    async send(address, subject, text) {
      const queuedAt = performance.now();
      const sending = onFreeConnection(() => {
        if (performance.now() - queuedAt > LONGEST_QUEUE) timeOut();
        return pool.sendMail({ from, to: { name: '', address }, subject, text });
      });
      await pTimeout(sending, { milliseconds: SEND_TIMEOUT, fallback: timeOut });
    },
    close: () => pool.close(),
  };
}
