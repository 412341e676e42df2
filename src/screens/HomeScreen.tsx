import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { missingSetup } from '../../domain/account';
import { isUnderway, mayAlert } from '../../domain/trip/localTrip';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { FilePlanCard } from '../components/plan/FilePlanCard';
import { SetupChecklist } from '../components/setup/SetupChecklist';
import { LastTrip } from '../components/trip/LastTrip';
import { OpenTripCard } from '../components/trip/OpenTripCard';
import { Columns } from '../components/ui/Layout';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { Tile } from '../components/ui/Tile';
import { useUser } from '../context/ServicesContext';
import { useAccount } from '../hooks/queries/useAccount';
import { useLocalTrips } from '../hooks/useLocalTrips';
import type { Navigation } from '../types/routes';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { catchUp } = useUser();
  const account = useAccount().data;
  const trips = useLocalTrips().filter(mayAlert).reverse();
  const missing = account ? missingSetup(account) : [];

  return (
    <Screen onRefresh={catchUp}>
      <ConnectionBanner />
      {trips.map(trip => (
        <OpenTripCard
          key={trip.plan.id}
          trip={trip}
          onOpen={() => navigation.navigate('ActiveTrip', { tripId: trip.plan.id })}
        />
      ))}
      {!trips.some(isUnderway) && (
        <FilePlanCard onPress={() => navigation.navigate('NewPlan', {})} />
      )}
      {missing.length > 0 && (
        <Section title={t('checklist.title')}>
          <SetupChecklist missing={missing} />
        </Section>
      )}
      <Columns>
        <Tile
          icon="flashlight-outline"
          title={t('light.title')}
          onPress={() => navigation.navigate('SignalLight')}
        />
        <Tile
          icon="medkit-outline"
          title={t('firstAid.title')}
          onPress={() => navigation.navigate('FirstAid')}
        />
      </Columns>
      {trips.length === 0 && <LastTrip />}
    </Screen>
  );
}
