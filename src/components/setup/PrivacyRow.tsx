import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Row } from '../ui/Row';

export function PrivacyRow(): ReactNode {
  const { t } = useTranslation();
  const { sharing, siteUrl } = useServices();
  return (
    <Row
      icon="lock-closed-outline"
      title={t('settings.privacy')}
      onPress={() => sharing.openUrl(`${siteUrl}/privacy`)}
    />
  );
}
