import { createTransport } from 'nodemailer';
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

interface SmtpSender extends MailSender {
  close(): void;
}

export function createSmtpSender(settings: SmtpSettings): SmtpSender {
  const { host, port, login, from, connections } = settings;
  const pool = createTransport({
    pool: true,
    maxConnections: connections,
    host,
    port,
    auth: login,
    requireTLS: login !== undefined,
    // A connection that sat idle while the function had no CPU may have been dropped unnoticed.
    idleTimeout: SEND_TIMEOUT,
  });

  return {
    async send(address, subject, text) {
      // The signal also empties the queue or cuts the connection, so nothing goes after we gave up.
      const signal = AbortSignal.timeout(SEND_TIMEOUT);
      await pool.sendMail({ from, to: { name: '', address }, subject, text, signal });
    },
    close: () => pool.close(),
  };
}
