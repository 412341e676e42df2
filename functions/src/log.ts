import { Refusal } from '../../domain/refusal';

export type LogFields = Record<string, string | number | boolean | undefined>;

/** Fields hold ids and counts: never a code, token, address, phone number or position. */
export interface Log {
  info(event: string, fields: LogFields): void;
  warn(event: string, fields: LogFields): void;
  error(event: string, fields: LogFields): void;
}

type ErrorFacts = { errorName?: string; code?: string | number; smtpStatus?: number; at?: string };

/** What is safe to log of an error. Its message is not: mail servers quote the recipient. */
export function errorFacts(error: unknown): ErrorFacts {
  const { name, code, responseCode, message, stack } = Object(error);
  const frames = String(stack)
    .replace(message, '')
    .match(/^ +at .*/gm);
  return {
    errorName: name,
    code: error instanceof Refusal ? error.reason : code,
    smtpStatus: responseCode,
    at: frames?.join('\n'),
  };
}
