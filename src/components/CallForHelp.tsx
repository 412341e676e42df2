import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { emergencyNumber } from '../../domain/texts/emergencyNumber';
import { useServices } from '../context/ServicesContext';
import { Card } from './ui/Card';
import { Row } from './ui/Row';

export function CallForHelp(): ReactNode {
  const { t } = useTranslation();
  const { device, sharing } = useServices();
  const number = emergencyNumber(device.region());
  return (
    <Card flush>
      <Row
        icon="call"
        iconColour="danger"
        title={number ? t('firstAid.call', { number }) : t('firstAid.callUnknown')}
        detail={t('firstAid.mayday')}
        onPress={number ? () => sharing.openUrl(`tel:${number}`) : undefined}
      />
    </Card>
  );
}
