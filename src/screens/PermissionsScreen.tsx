import type { ReactNode } from 'react';
import { TripPermissions } from '../components/setup/TripPermissions';
import { Screen } from '../components/ui/Screen';

export function PermissionsScreen(): ReactNode {
  return (
    <Screen>
      <TripPermissions />
    </Screen>
  );
}
