import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Navigation } from '../../types/routes';
import { Button } from '../ui/Button';

export function SignInAgainButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  return (
    <Button
      kind="secondary"
      label={t('signIn.again')}
      onPress={() => navigation.navigate('SignInAgain')}
    />
  );
}
