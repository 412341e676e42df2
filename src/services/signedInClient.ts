import { isRefusal, Refusal } from '../../domain/refusal';
import type { ConditionStore } from '../stores/conditionStore';
import type { Adapters } from '../types/adapters';
import { createApiClient, NoAnswer, type Call } from './apiClient';

export function isSignInLost(error: unknown): boolean {
  return isRefusal(error, 'signed_out', 'account_deleted');
}

/** Calls as `uid`, and notes what each call shows about the connection and the sign-in. */
export function createSignedInClient(
  { http, auth }: Pick<Adapters, 'http' | 'auth'>,
  uid: string,
  conditions: ConditionStore,
): Call {
  const call = createApiClient(http, async () => {
    await auth.authStateReady();
    const token = await auth.currentUser?.getIdToken().catch(() => undefined);
    // Checked after the refresh, because Firebase signs out a user whose token was revoked.
    if (auth.currentUser?.uid !== uid) throw new Refusal('signed_out');
    if (!token) throw new NoAnswer('The sign-in could not be refreshed');
    return token;
  });

  return async (name, data) => {
    try {
      const result = await call(name, data);
      conditions.setState({ serverAnswers: true, signInLost: false });
      return result;
    } catch (error) {
      conditions.setState({
        serverAnswers: !(error instanceof NoAnswer),
        signInLost: isSignInLost(error),
      });
      throw error;
    }
  };
}
