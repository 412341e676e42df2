import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { missingSetup, SETUP_STEPS } from '../../domain/account';
import { isUnderway } from '../../domain/trip/localTrip';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { RowCard } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useUser } from '../context/ServicesContext';
import { useAccount } from '../hooks/queries/useAccount';
import { useLocalTrips } from '../hooks/useLocalTrips';
import { inBackground } from '../services/inBackground';
import type { ScreenProps } from '../types/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useUser();
  const { data: account, isPending } = useAccount();
  const [step = 'permissions'] = account ? missingSetup(account) : SETUP_STEPS;
  const hasOpenTrip = useLocalTrips().some(isUnderway);

  // Someone who signs in to end a trip, perhaps on a borrowed phone, has no time for set-up.
  useEffect(() => {
    if (hasOpenTrip) void inBackground(preferences.set({ onboarded: true }));
  }, [hasOpenTrip, preferences]);

  return (
    <Screen
      footer={
        <Button
          label={t('welcome.start')}
          disabled={isPending}
          onPress={() => navigation.navigate('Onboarding', { step })}
        />
      }
    >
      <ConnectionBanner />
      <AppText role="heading" variant="title">
        {t('welcome.heading')}
      </AppText>
      <Banner
        tone="primary"
        icon="help-buoy"
        {...t('welcome.notRescue', { returnObjects: true })}
      />
      <RowCard>
        <Row icon="cellular-outline" {...t('welcome.file', { returnObjects: true })} />
        <Row icon="checkmark-circle-outline" {...t('welcome.end', { returnObjects: true })} />
        <Row icon="people-outline" {...t('welcome.alert', { returnObjects: true })} />
      </RowCard>
    </Screen>
  );
}
