import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { missingSetup } from '../../domain/account';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AppText } from '../components/ui/AppText';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { RowCard } from '../components/ui/Card';
import { Loaded } from '../components/ui/Loaded';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { useAccount } from '../hooks/queries/useAccount';
import type { ScreenProps } from '../types/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded query={useAccount()}>
      {account => (
        <Screen
          footer={
            <Button
              label={t('welcome.start')}
              onPress={() =>
                navigation.navigate('Onboarding', {
                  step: missingSetup(account)[0] ?? 'permissions',
                })
              }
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
      )}
    </Loaded>
  );
}
