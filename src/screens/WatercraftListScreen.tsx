import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../domain/limits';
import { REFUSAL_MESSAGES } from '../../domain/refusal';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { CraftCard } from '../components/watercraft/CraftCard';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function WatercraftListScreen({ navigation }: ScreenProps<'WatercraftList'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isFull = (account.data?.watercraft.length ?? 0) >= LIMITS.watercraft;
  const edit = (id?: string): void => navigation.navigate('WatercraftEdit', { id });

  const footer = (
    <>
      {isFull && (
        <AppText variant="caption" colour="muted">
          {REFUSAL_MESSAGES.watercraft_limit}
        </AppText>
      )}
      <Button icon="add" label={t('craft.add')} disabled={isFull} onPress={() => edit()} />
    </>
  );

  return (
    <Loaded query={account}>
      {({ watercraft }) => (
        <Screen footer={footer} onRefresh={account.refetch}>
          <ConnectionBanner />
          {watercraft.length === 0 && (
            <EmptyState
              icon="boat-outline"
              title={t('craft.emptyTitle')}
              body={t('craft.emptyBody')}
            />
          )}
          {watercraft.map(craft => (
            <CraftCard key={craft.id} craft={craft} onPress={() => edit(craft.id)} />
          ))}
        </Screen>
      )}
    </Loaded>
  );
}
