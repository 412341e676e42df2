import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AccountRows } from '../components/setup/AccountRows';
import { PrivacyRow } from '../components/setup/PrivacyRow';
import { UnitsRow } from '../components/setup/UnitsRow';
import { RowCard } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/queries/useAccount';
import type { Navigation } from '../types/routes';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const account = useAccount().data;
  const tally = (items?: unknown[]): string | undefined =>
    items && t('settings.saved', { count: items.length });

  return (
    <Screen>
      <ConnectionBanner />
      <RowCard>
        <Row
          icon="person-outline"
          title={t('profile.title')}
          detail={account?.profile?.fullName}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          icon="boat-outline"
          title={t('craft.title')}
          detail={tally(account?.watercraft)}
          onPress={() => navigation.navigate('WatercraftList')}
        />
        <Row
          icon="people-outline"
          title={t('contacts.title')}
          detail={tally(account?.contacts)}
          onPress={() => navigation.navigate('Contacts')}
        />
      </RowCard>
      <RowCard>
        <UnitsRow />
        <Row
          icon="shield-checkmark-outline"
          title={t('permissions.title')}
          onPress={() => navigation.navigate('Permissions')}
        />
        <PrivacyRow />
      </RowCard>
      <AccountRows />
    </Screen>
  );
}
