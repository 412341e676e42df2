import type { SmsSender } from './senders';
import { createSmtpSender, type SmtpSettings } from './smtp';

export const NUMBER_PLACEHOLDER = '{number}';

export interface GatewaySettings {
  /** Such as `+{number}@sms.example.com`. The number is E.164 without its plus. */
  addressTemplate: string;
  /** The only sender that the gateway should trust, since anyone can have a sign-in code mailed anywhere. */
  from: string;
  subject: string;
  /** Where the gateway cuts the mail, so that no relay's footer reaches the handset. */
  endMarker?: string;
}

/** A marker inside a name would cut the text off there. */
function withEndMarker(text: string, marker: string): string {
  return `${text.replaceAll(marker, ' ')}\n${marker}`;
}

/** Has its own connections, so that slow mail never holds up a text. */
export function createSmsGateway(
  smtp: SmtpSettings,
  { addressTemplate, from, subject, endMarker }: GatewaySettings,
): SmsSender & { close(): void } {
  const mail = createSmtpSender({ ...smtp, from });
  return {
    connections: smtp.connections,
    send(phone, text) {
      const address = addressTemplate.replace(NUMBER_PLACEHOLDER, phone.replace('+', ''));
      return mail.send(address, subject, endMarker ? withEndMarker(text, endMarker) : text);
    },
    close: mail.close,
  };
}
