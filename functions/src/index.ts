import { initializeApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { firebaseServices } from './dependencies';
import { createSmsGateway } from './senders/smsGateway';
import { createSmtpSender } from './senders/smtp';
import { readSettings } from './settings';

// Declared so that a deploy stops when one is missing. They reach us as environment variables.
for (const name of [
  'SITE_URL',
  'SMTP_HOST',
  'SMTP_USER',
  'MAIL_FROM',
  'SMS_FROM',
  'SMS_ADDRESS_TEMPLATE',
]) {
  defineString(name);
}
setGlobalOptions({ secrets: [defineSecret('SMTP_PASSWORD')] });

// Cloud Run sets this. A new revision that cannot start leaves the working one in place.
if (process.env.K_SERVICE) readSettings(process.env);

export = createFunctions(() => {
  const { siteUrl, mapboxToken, smtp, gateway } = readSettings(process.env);
  const mail = createSmtpSender(smtp);
  return {
    ...firebaseServices(initializeApp()),
    clock: Date,
    log: logger,
    sms: createSmsGateway(smtp, gateway),
    mail,
    // There is no push vendor. A pushId is the sign-in address, so a reminder goes there by mail.
    push: mail,
    siteUrl,
    mapboxToken,
  };
});
