import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import type * as yup from 'yup';
import { cleanedText } from './fields';
import { withoutSpaces } from './typedText';

export const PHONE_PROBLEMS = {
  missing: 'Enter a mobile number.',
  shortCode: 'Emergency and short numbers cannot be texted. Enter a mobile number.',
  incomplete: 'This number is too short. Include the area code.',
  extension: 'A number with an extension cannot get texts. Enter a mobile number.',
  landline: 'This is a landline, which cannot get texts. Enter a mobile number.',
  service: 'This is a premium-rate or service number. Enter a mobile number.',
  unknown: 'This is not a number we recognise. For another country, start with + and its code.',
} as const;

const TEXTABLE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];
// Dropped in 2019, but still in address books and chat apps.
const OLD_MEXICAN_MOBILE = /^\+521/;
const LONGEST_SHORT_CODE = 6;
const LONGEST_INCOMPLETE_NUMBER = 9;

function parseTyped(typed: string, region: string | undefined): PhoneNumber | undefined {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const asDialled = parsePhoneNumberFromString(typed, country);
  // Travellers write 00 for + even in countries that dial out with something else.
  return asDialled?.isValid()
    ? asDialled
    : parsePhoneNumberFromString(
        typed.replace(/^\(?00/, '+').replace(OLD_MEXICAN_MOBILE, '+52'),
        country,
      );
}

function problemWith(typed: string, region: string | undefined): string | undefined {
  const number = parseTyped(typed, region);
  if (!number?.isValid()) {
    const digits = typed.replace(/\D/g, '').length;
    if (digits === 0 || digits > LONGEST_INCOMPLETE_NUMBER) return PHONE_PROBLEMS.unknown;
    return digits <= LONGEST_SHORT_CODE ? PHONE_PROBLEMS.shortCode : PHONE_PROBLEMS.incomplete;
  }
  if (number.ext) return PHONE_PROBLEMS.extension;
  if (number.getType() === 'FIXED_LINE') return PHONE_PROBLEMS.landline;
  return TEXTABLE_TYPES.includes(number.getType() ?? '') ? undefined : PHONE_PROBLEMS.service;
}

/** The E.164 form of a mobile number as typed, or undefined if it cannot be texted. */
export function mobileNumber(typed: string, region: string | undefined): string | undefined {
  const compact = withoutSpaces(typed);
  return problemWith(compact, region) ? undefined : parseTyped(compact, region)?.number;
}

/** Reads a mobile number into E.164, using the sibling `region` field when it has no country code. */
export function mobileField(): yup.StringSchema<string> {
  return cleanedText('The number', withoutSpaces)
    .required(PHONE_PROBLEMS.missing)
    .when('region', ([region], field) =>
      field
        .transform(value => (typeof value === 'string' && mobileNumber(value, region)) || value)
        .test('textable', (value, { createError }) => {
          const message = value && problemWith(value, region);
          return message ? createError({ message }) : true;
        }),
    );
}

export function regionField(): yup.StringSchema<string | undefined> {
  return cleanedText('region', typed => withoutSpaces(typed).toUpperCase());
}

/** National form at home, international form for a number from anywhere else. */
export function formatPhone(e164: string, readerRegion: string | undefined): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  const isLocal = readerRegion !== undefined && number.country === readerRegion;
  return isLocal ? number.formatNational() : number.formatInternational();
}

export function regionOf(e164: string): string | undefined {
  return parsePhoneNumberFromString(e164)?.country;
}
