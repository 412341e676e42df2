import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Trouble } from '../components/Trouble';
import { UserContext, useServices } from '../context/ServicesContext';
import { usePreference } from '../hooks/usePreferences';
import { RootStack } from './RootStack';

function SignedInStack(): ReactNode {
  return <RootStack stage={usePreference('onboarded') ? 'ready' : 'onboarding'} />;
}

/** Chooses the screens from what the phone has stored, with no request. */
export function SessionGate(): ReactNode {
  const { session } = useServices();
  const { storage, user } = useStore(session.store);

  if (storage === 'reading') return null;
  if (storage === 'unreadable') return <Trouble cause="storage" onRetry={session.restore} />;
  if (!user) return <RootStack stage="signedOut" />;
  return (
    <UserContext key={user.uid} value={user}>
      <QueryClientProvider client={user.queries}>
        <SignedInStack />
      </QueryClientProvider>
    </UserContext>
  );
}
