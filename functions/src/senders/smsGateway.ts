import type { SmsSender } from './senders';
import { createSmtpSender, type SmtpSettings } from './smtp';

export const NUMBER_PLACEHOLDER = '{number}';

export interface GatewaySettings {
  /** Such as `+{number}@sms.example.com`. The number is E.164 without its plus. */
  addressTemplate: string;
  subject: string;
  /** Where the gateway cuts the mail, so that no relay's footer reaches the handset. */
  endMarker?: string;
}

/** Has its own connections, so that slow mail never holds up a text. */
export function createSmsGateway(
  smtp: SmtpSettings,
  { addressTemplate, subject, endMarker }: GatewaySettings,
): SmsSender & { close(): void } {
  const mail = createSmtpSender(smtp);
  return {
    connections: smtp.connections,
    send(phone, text) {
      const address = addressTemplate.replace(NUMBER_PLACEHOLDER, phone.replace('+', ''));
      return mail.send(address, subject, endMarker ? `${text}\n${endMarker}` : text);
    },
    close: mail.close,
  };
}
