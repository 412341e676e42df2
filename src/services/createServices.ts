import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../types/adapters';
import type { Fix } from '../types/location';
import type { NoticeAction } from '../types/notifier';
import { inBackground } from './inBackground';
import { createSession, type Session } from './session';

type BehindSession = 'auth' | 'bluetooth' | 'http' | 'network' | 'notifier' | 'storage' | 'tracker';

export interface Services extends Omit<Adapters, BehindSession> {
  session: Session;
  /** A tap on a notification waits here until the screens are up. */
  noticeTaps: StoreApi<{ action?: NoticeAction }>;
  /** Call once, at the top of an entry point: it has to run in background launches too. */
  start(): void;
}

export function createServices(adapters: Adapters): Services {
  const session = createSession(adapters);
  const noticeTaps = createStore<{ action?: NoticeAction }>(() => ({}));

  async function onFix(fix: Fix | null): Promise<void> {
    await session.restore();
    const { storage, user } = session.store.getState();
    if (user) await user.trips.onFix(fix);
    // A sign-out that was cut short can leave the tracker running for nobody.
    else if (storage === 'read') await adapters.tracker.stop();
  }

  return {
    ...adapters,
    session,
    noticeTaps,
    start() {
      adapters.tracker.onFix(fix => inBackground(onFix(fix)));
      adapters.notifier.onAction(action => noticeTaps.setState({ action }));
      void session.restore();
    },
  };
}
