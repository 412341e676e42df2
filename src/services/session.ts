import { signInWithCustomToken } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readInput } from '../../domain/fields';
import { isRefusal } from '../../domain/refusal';
import { codeAnswerSchema, codeRequestSchema } from '../../domain/signIn';
import { openSavedStore, type SavedStore } from '../stores/savedStore';
import { eraseAllUsers } from '../stores/userStorage';
import type { Adapters } from '../types/adapters';
import { createApiClient, NoAnswer } from './apiClient';
import { openUserServices, type Identity, type UserServices } from './userServices';

interface SessionState {
  storage: 'reading' | 'read' | 'unreadable';
  user?: UserServices;
}

/**
 * Who uses this phone. That is stored apart from Firebase's own session, so that a cold start never
 * waits for Firebase and a lost sign-in never drops a trip.
 */
export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the stored user's services, once. Calling it again retries after a failed read. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function createSession(adapters: Adapters): Session {
  const { auth, http, storage } = adapters;
  const call = createApiClient(http);
  const store = createStore<SessionState>(() => ({ storage: 'reading' }));
  // A code works once, so its token is kept in case the signal drops before Firebase takes it.
  const unusedTokens = new Map<string, string>();
  let restoring: Promise<void> | undefined;

  const openIdentity = (): Promise<SavedStore<Identity | null>> =>
    openSavedStore<Identity | null>(storage, 'identity', null);

  async function enter(identity: Identity | null): Promise<void> {
    const user = identity ? await openUserServices(adapters, identity) : undefined;
    store.setState({ storage: 'read', user });
    void user?.catchUp();
  }

  async function restore(): Promise<void> {
    try {
      await enter((await openIdentity()).getState());
    } catch (error) {
      console.warn('Storage could not be read', error);
      restoring = undefined;
      store.setState({ storage: 'unreadable' });
    }
  }

  async function switchTo(identity: Identity | null): Promise<void> {
    await (await openIdentity()).update(() => identity);
    await store.getState().user?.close();
    await eraseAllUsers(storage);
    await enter(identity);
  }

  async function signOut(): Promise<void> {
    await switchTo(null);
    await auth.signOut();
  }

  return {
    store,
    signOut,
    restore: () => (restoring ??= restore()),

    async requestCode(email) {
      await call('requestCode', readInput(codeRequestSchema, { email }));
    },

    async signIn(typedEmail, typedCode) {
      const { email, code } = readInput(codeAnswerSchema, { email: typedEmail, code: typedCode });
      const token =
        unusedTokens.get(email + code) ?? (await call('verifyCode', { email, code })).token;
      unusedTokens.set(email + code, token);
      const {
        user: { uid },
      } = await signInWithCustomToken(auth, token).catch(error =>
        Promise.reject(
          error.code === 'auth/network-request-failed' ? new NoAnswer(error.code) : error,
        ),
      );
      unusedTokens.clear();

      const { user } = store.getState();
      await (user?.uid === uid ? user.catchUp() : switchTo({ uid, email }));
    },

    async deleteAccount() {
      try {
        await store.getState().user?.call('deleteAccount', {});
      } catch (error) {
        if (!isRefusal(error, 'account_deleted')) throw error;
      }
      await signOut();
    },
  };
}
