import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../../domain/time';
import type { Log } from './log';
import type { MailSender, PushSender, SmsSender } from './senders/senders';

/** All that the functions need from outside. Each entry point hands in its own. */
export interface Dependencies {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  log: Log;
  sms: SmsSender;
  mail: MailSender;
  push: PushSender;
  /** Where Hosting serves Trip View, with no slash at the end. */
  siteUrl: string;
  mapboxToken?: string;
}

export function firebaseServices(app: App): Pick<Dependencies, 'db' | 'auth'> {
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app) };
}
