import type { GatewaySettings } from '../../functions/src/senders/smsGateway';
import type { SmtpSettings } from '../../functions/src/senders/smtp';
import { DEV_HOST } from '../addresses';

export const SMS_DOMAIN = 'sms.dueashore.test';

export const LOCAL_GATEWAY: GatewaySettings = {
  addressTemplate: `+{number}@${SMS_DOMAIN}`,
  from: 'texts@dueashore.test',
  subject: '',
};

export function localSmtp(port: number): SmtpSettings {
  return { host: DEV_HOST, port, from: 'Due Ashore <alerts@dueashore.test>', connections: 50 };
}
