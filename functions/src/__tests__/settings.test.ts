import { readSettings } from '../settings';

const REQUIRED = {
  SITE_URL: 'https://dueashore.example/',
  SMTP_HOST: 'smtp.example.com',
  SMTP_USER: 'alerts',
  SMTP_PASSWORD: 'secret',
  MAIL_FROM: 'alerts@example.com',
  SMS_FROM: 'texts@example.com',
  SMS_ADDRESS_TEMPLATE: '+{number}@sms.example.com',
};

it('fills in what is optional', () => {
  expect(readSettings({ ...REQUIRED, SMTP_PORT: '', MAPBOX_TOKEN: '' })).toEqual({
    siteUrl: 'https://dueashore.example',
    smtp: {
      host: 'smtp.example.com',
      port: 587,
      login: { user: 'alerts', pass: 'secret' },
      from: 'alerts@example.com',
      connections: 50,
    },
    gateway: {
      addressTemplate: '+{number}@sms.example.com',
      from: 'texts@example.com',
      subject: '',
    },
  });
});

it.each(Object.keys(REQUIRED))('names %s among the missing', name => {
  expect(() => readSettings({})).toThrow(`${name} is missing`);
});

it.each([
  ['SITE_URL', 'http://dueashore.example'],
  ['SMTP_PORT', 'smtp'],
  ['SMTP_CONNECTIONS', '0'],
  ['SMS_ADDRESS_TEMPLATE', 'texts@sms.example.com'],
  ['SMS_FROM', 'alerts@example.com'],
  ['SMS_END_MARKER', 'END'],
  ['MAPBOX_TOKEN', 'sk.secret'],
])('refuses %s=%s', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must be`);
});
