import type { ReactNode } from 'react';
import { SignInForm } from '../components/setup/SignInForm';
import { Screen } from '../components/ui/Screen';
import { useUser } from '../context/ServicesContext';
import type { ScreenProps } from '../types/routes';

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactNode {
  return (
    <Screen>
      <SignInForm knownEmail={useUser().email} onSignedIn={navigation.goBack} />
    </Screen>
  );
}
