import moment from 'moment';
import * as yup from 'yup';
import { Refusal } from './refusal';
import { cleanLine, cleanParagraphs, withoutSpaces } from './typedText';

type OptionalText = yup.StringSchema<string | undefined>;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)$/;
const DOTTED_DOMAIN = /@.+\.[a-z0-9-]{2,}$/;
const NO_STRAY_DOTS = /^[^.@]+(\.[^.@]+)*@/;
const EMAIL_LENGTH = 254;
const EMAIL_FORM = 'Enter an e-mail address like name@example.com.';

/** Cleans and checks input, keeping only the schema's fields. Throws a Refusal naming the cause. */
export function readInput<Value>(schema: yup.Schema<Value>, input: unknown): Value {
  try {
    return schema
      .typeError('The request must be an object.')
      .validateSync(input ?? {}, { stripUnknown: true });
  } catch (error) {
    // yup's own casts throw this on an object such as {"toString": 1}.
    if (error instanceof TypeError) throw new Refusal('invalid_input');
    throw yup.ValidationError.isError(error) ? new Refusal('invalid_input', error.message) : error;
  }
}

/** Text passed through `clean`. Blank and null both mean "not given". */
export function cleanedText(label: string, clean: (typed: string) => string): OptionalText {
  return yup
    .string()
    .typeError(`${label} must be text.`)
    .transform(value => (typeof value === 'string' ? clean(value) : value) || undefined);
}

export function lineField(label: string, maxLength: number, clean = cleanLine): OptionalText {
  return cleanedText(label, clean).test(
    'length',
    `${label} can be at most ${maxLength} characters.`,
    value => [...(value ?? '')].length <= maxLength,
  );
}

export function paragraphsField(label: string, maxLength: number): OptionalText {
  return lineField(label, maxLength, cleanParagraphs);
}

export function emailField(): OptionalText {
  return lineField('The e-mail address', EMAIL_LENGTH, typed => cleanLine(typed).toLowerCase())
    .email(EMAIL_FORM)
    .matches(DOTTED_DOMAIN, EMAIL_FORM)
    .matches(NO_STRAY_DOTS, EMAIL_FORM);
}

export function idField(name: string): yup.StringSchema<string> {
  const message = `${name} must be a UUID.`;
  return cleanedText(name, typed => withoutSpaces(typed).toLowerCase())
    .matches(UUID, message)
    .required(message);
}

/** Always comes out in UTC with milliseconds, so stored instants sort as plain strings. */
export function instantField(name: string): OptionalText {
  return cleanedText(name, typed =>
    isInstant(typed) ? new Date(typed).toISOString() : typed,
  ).test(
    'instant',
    `${name} must be an ISO 8601 time with its offset.`,
    value => value === undefined || isInstant(value),
  );
}

export function flagField(name: string): yup.BooleanSchema<boolean | undefined> {
  return yup
    .boolean()
    .typeError(`${name} must be true or false.`)
    .transform(value => value ?? undefined);
}

function isInstant(text: string): boolean {
  // Date.parse would read February 30 as March 2.
  return ISO_INSTANT.test(text) && moment(text, moment.ISO_8601).isValid();
}
