import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero } from '../components/Hero';
import { SignInForm } from '../components/setup/SignInForm';
import { PrivacyRow } from '../components/setup/PrivacyRow';
import { RowCard } from '../components/ui/Card';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={t('signIn.promise')} body={t('signIn.pitch')} />
      <SignInForm />
      <RowCard>
        <Row
          icon="medkit-outline"
          title={t('firstAid.title')}
          detail={t('firstAid.noSignIn')}
          onPress={() => navigation.navigate('FirstAid')}
        />
        <PrivacyRow />
      </RowCard>
    </Screen>
  );
}
