import type { ReactNode } from 'react';
import { CraftForm } from '../components/watercraft/CraftForm';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function WatercraftEditScreen({
  navigation,
  route,
}: ScreenProps<'WatercraftEdit'>): ReactNode {
  const craft = useAccount().data?.watercraft.find(({ id }) => id === route.params.id);
  return <CraftForm craft={craft} onDone={navigation.goBack} />;
}
