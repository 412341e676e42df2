import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCondition, useIsOnline } from '../hooks/useCondition';
import { SignInAgainButton } from './setup/SignInAgainButton';
import { Banner } from './ui/Banner';

/** Says so when the server is out of reach. `offlineBody` tells what that means on this screen. */
export function ConnectionBanner({ offlineBody }: { offlineBody?: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signInLost = useCondition('signInLost');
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
        <SignInAgainButton />
      </Banner>
    );
  }
  if (isOnline) return null;
  return (
    <Banner tone="primary" icon="cloud-offline-outline" title={t('offline')} body={offlineBody} />
  );
}
