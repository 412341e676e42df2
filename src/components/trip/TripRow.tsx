import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRoute } from '../../../domain/texts/phrases';
import { formatDate } from '../../../domain/time';
import type { Trip, TripStatus } from '../../../domain/trip/trip';
import { useServices } from '../../context/ServicesContext';
import type { Navigation } from '../../types/routes';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Status, type StatusLook } from '../ui/Status';

const LOOKS: Record<TripStatus, StatusLook> = {
  active: { icon: 'navigate-circle', colour: 'primary' },
  reminded: { icon: 'time', colour: 'warning' },
  reminded2: { icon: 'time', colour: 'warning' },
  overdue_alerted: { icon: 'alert-circle', colour: 'danger' },
  ended: { icon: 'checkmark-circle', colour: 'success' },
  cancelled: { icon: 'remove-circle', colour: 'muted' },
};

export function TripStatusLabel({
  trip: { status, alertedAt, endedAt },
}: {
  trip: Trip;
}): ReactNode {
  const { t } = useTranslation();
  const label = t(`history.status.${status}`);
  return (
    <Status
      {...LOOKS[status]}
      label={alertedAt && endedAt ? t('history.afterAlert', { label }) : label}
    />
  );
}

export function TripRow({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const date = formatDate(Date.parse(trip.submittedAt), useServices().device.zone);
  return (
    <Card flush>
      <Row
        title={describeRoute(trip)}
        detail={`${date} · ${trip.watercraft.name}`}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      >
        <TripStatusLabel trip={trip} />
      </Row>
    </Card>
  );
}
