// Each `send` resolves once the message has been accepted, or throws. It does one or the other
// within SEND_TIMEOUT.

export interface SmsSender {
  /** How many texts the gateway takes at once. */
  connections: number;
  send(phone: string, text: string): Promise<void>;
}

export interface MailSender {
  send(address: string, subject: string, body: string): Promise<void>;
}

export interface PushSender {
  send(pushId: string, title: string, body: string): Promise<void>;
}
