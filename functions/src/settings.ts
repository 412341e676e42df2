import * as yup from 'yup';
import { NUMBER_PLACEHOLDER, type GatewaySettings } from './senders/smsGateway';
import type { SmtpSettings } from './senders/smtp';

interface Settings {
  siteUrl: string;
  mapboxToken?: string;
  smtp: SmtpSettings;
  gateway: GatewaySettings;
}

const MISSING = '${path} is missing';
const NOT_A_COUNT = '${path} must be a whole number above 0';

// No message quotes a value, as the value could be a secret.
const text = yup.string().required(MISSING);
const count = yup.number().typeError(NOT_A_COUNT).integer(NOT_A_COUNT).positive(NOT_A_COUNT);

const schema = yup.object({
  SITE_URL: text.matches(/^https:\/\/[^/\s]+\/?$/, '${path} must be like https://example.com'),
  // It is sent to every browser that opens Trip View.
  MAPBOX_TOKEN: yup.string().matches(/^pk\./, '${path} must be a public token (pk.)'),
  SMTP_HOST: text,
  SMTP_PORT: count.default(587),
  SMTP_USER: text,
  SMTP_PASSWORD: text,
  SMTP_CONNECTIONS: count.default(50),
  MAIL_FROM: text,
  SMS_FROM: text.test(
    'own',
    '${path} must be a bare address that differs from MAIL_FROM',
    (from, { parent }) => !from || (!from.includes('<') && !parent.MAIL_FROM?.includes(from)),
  ),
  SMS_ADDRESS_TEMPLATE: text.test(
    'template',
    `\${path} must be like ${NUMBER_PLACEHOLDER}@sms.example.com`,
    template => !template || (template.includes(NUMBER_PLACEHOLDER) && template.includes('@')),
  ),
  SMS_SUBJECT: yup.string().default(''),
  // Anything else could be part of a link, a time or a position.
  SMS_END_MARKER: yup
    .string()
    .matches(/[#*~|@!%]/, '${path} must be made with one of # * ~ | @ ! %'),
});

function validated(environment: NodeJS.ProcessEnv): yup.InferType<typeof schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    return schema.validateSync(given, { abortEarly: false });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Error(`Due Ashore cannot start: ${error.errors.join('; ')}. See docs/operating.md.`);
  }
}

/** Throws one error that names every setting which is missing or wrong. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = validated(environment);
  return {
    siteUrl: new URL(values.SITE_URL).origin,
    mapboxToken: values.MAPBOX_TOKEN,
    smtp: {
      host: values.SMTP_HOST,
      port: values.SMTP_PORT,
      login: { user: values.SMTP_USER, pass: values.SMTP_PASSWORD },
      from: values.MAIL_FROM,
      connections: values.SMTP_CONNECTIONS,
    },
    gateway: {
      addressTemplate: values.SMS_ADDRESS_TEMPLATE,
      from: values.SMS_FROM,
      subject: values.SMS_SUBJECT,
      endMarker: values.SMS_END_MARKER,
    },
  };
}
