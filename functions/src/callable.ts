import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as yup from 'yup';
import { idField, readInput } from '../../domain/fields';
import { Refusal, type RefusalReason } from '../../domain/refusal';
import type { Dependencies } from './dependencies';
import { errorFacts } from './log';
import { userRef, type UserRef } from './store/documents';

type Request = Pick<CallableRequest<unknown>, 'auth' | 'data'>;

export type Handler<Answer> = (dependencies: Dependencies, request: Request) => Promise<Answer>;

/** The dependencies, with the document of the user whom the ID token names. */
export interface Session extends Dependencies {
  owner: UserRef;
}

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  photo_too_large: 'invalid-argument',
  photo_unreadable: 'invalid-argument',
  return_too_soon: 'invalid-argument',
  return_too_late: 'invalid-argument',
  zone_unknown: 'invalid-argument',
  signed_out: 'unauthenticated',
  account_deleted: 'unauthenticated',
  code_not_sent: 'unavailable',
  codes_per_hour: 'resource-exhausted',
  codes_per_day: 'resource-exhausted',
  plans_per_day: 'resource-exhausted',
  extra_texts_per_day: 'resource-exhausted',
  watercraft_missing: 'not-found',
  contact_missing: 'not-found',
  trip_missing: 'not-found',
};

export function forAnyone<Answer>(
  handle: (dependencies: Dependencies, input: unknown) => Promise<Answer>,
): Handler<Answer> {
  return (dependencies, { data }) => handle(dependencies, data);
}

export function forOwner<Answer>(
  handle: (session: Session, input: unknown) => Promise<Answer>,
): Handler<Answer> {
  return (dependencies, { auth, data }) => {
    if (!auth?.uid) throw new Refusal('signed_out');
    return handle({ ...dependencies, owner: userRef(dependencies.db, auth.uid) }, data);
  };
}

/** Only a refusal carries `details.reason`. The app takes any other error as "try again later". */
export async function answer<Answer>(
  handler: Handler<Answer>,
  dependencies: Dependencies,
  request: Request,
): Promise<Answer> {
  try {
    // The callable protocol would send an undefined field as null. JSON leaves it out.
    return JSON.parse(JSON.stringify(await handler(dependencies, request)));
  } catch (error) {
    if (error instanceof Refusal) {
      const { reason, message } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
    }
    dependencies.log.error('call_failed', errorFacts(error));
    throw new HttpsError('internal', 'Something went wrong on our side. Try again.');
  }
}

/** Reads a request that is nothing but one id. */
export function readId(input: unknown, name: string): string {
  return readInput(yup.object({ [name]: idField(name) }), input)[name];
}
