import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { Returns } from '../../../domain/api';
import { readInput } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusal';
import { codeAnswerSchema, codeRequestSchema } from '../../../domain/signIn';
import { signInCodeMail } from '../../../domain/texts/signInCode';
import { DAY, MINUTE } from '../../../domain/time';
import { spend } from '../allowance';
import type { Dependencies } from '../dependencies';
import { errorFacts } from '../log';
import { signInRef } from '../store/documents';
import { findOrCreateUser } from './users';

function hashOf(code: string, salt: string): string {
  return createHmac('sha256', salt).update(code).digest('hex');
}

export async function requestCode(
  { db, clock, mail, log }: Dependencies,
  input: unknown,
): Promise<Returns<'requestCode'>> {
  const { email } = readInput(codeRequestSchema, input);
  const ref = signInRef(db, email);
  const now = clock.now();

  await db.runTransaction(async transaction => {
    const record = (await transaction.get(ref)).data();
    const requestTimes = spend(record?.requestTimes ?? [], now, 'codes_per_day', 'codes_per_hour');
    transaction.set(ref, { ...record, requestTimes, deleteAt: Timestamp.fromMillis(now + DAY) });
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { subject, body } = signInCodeMail(code);
  try {
    await mail.send(email, subject, body);
  } catch (error) {
    log.warn('code_not_sent', errorFacts(error));
    // Our outage must not lock out someone who has a trip to end. The code was never valid.
    await ref.update({ requestTimes: FieldValue.arrayRemove(now) });
    throw new Refusal('code_not_sent');
  }

  const salt = randomBytes(16).toString('hex');
  const expiresAt = now + LIMITS.codeMinutes * MINUTE;
  await ref.update({ code: { salt, hash: hashOf(code, salt), expiresAt, attempts: 0 } });
  return {};
}

export async function verifyCode(
  dependencies: Dependencies,
  input: unknown,
): Promise<Returns<'verifyCode'>> {
  const { db, auth, clock } = dependencies;
  const { email, code: typed } = readInput(codeAnswerSchema, input);
  const ref = signInRef(db, email);

  const isRight = await db.runTransaction(async transaction => {
    const code = (await transaction.get(ref)).data()?.code;
    if (!code || clock.now() >= code.expiresAt) throw new Refusal('code_expired');
    if (code.attempts >= LIMITS.codeAttempts) throw new Refusal('code_locked');

    const matches = hashOf(typed, code.salt) === code.hash;
    const tried = { ...code, attempts: code.attempts + 1 };
    transaction.update(ref, { code: matches ? FieldValue.delete() : tried });
    return matches;
  });
  // Thrown out here, since a throw inside would undo the count of attempts.
  if (!isRight) throw new Refusal('code_wrong');

  return { token: await auth.createCustomToken(await findOrCreateUser(dependencies, email)) };
}
