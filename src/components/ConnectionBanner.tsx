import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConditions } from '../hooks/useConditions';
import type { Navigation } from '../types/routes';
import { Banner } from './ui/Banner';
import { Button } from './ui/Button';

/** Says so when the server is out of reach. `offlineBody` tells what that means on this screen. */
export function ConnectionBanner({ offlineBody }: { offlineBody?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { connected, serverAnswers, signInLost } = useConditions();
  // Screens further down the stack would each announce it to a screen reader again.
  if (!useIsFocused()) return null;

  if (signInLost) {
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        title={t('signIn.lostTitle')}
        body={t('signIn.lostBody')}
      >
        <Button
          kind="secondary"
          label={t('signIn.again')}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      </Banner>
    );
  }
  if (connected && serverAnswers) return null;
  return (
    <Banner tone="primary" icon="cloud-offline-outline" title={t('offline')} body={offlineBody} />
  );
}
