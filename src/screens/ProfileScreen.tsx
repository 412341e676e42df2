import type { ReactNode } from 'react';
import { ProfileForm } from '../components/setup/ProfileForm';
import { Loaded } from '../components/ui/Loaded';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  return (
    <Loaded query={useAccount()}>
      {({ profile }) => (
        <ProfileForm
          profile={profile}
          onDone={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
    </Loaded>
  );
}
