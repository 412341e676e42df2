import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeFrom } from '../../../domain/time';
import { isPointLate } from '../../../domain/trip/cadence';
import { unsyncedPoints, type LocalTrip } from '../../../domain/trip/localTrip';
import { useServices, useUser } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/queries/usePermission';
import { useCondition } from '../../hooks/useCondition';
import { useNow } from '../../hooks/useNow';
import { isAllowed } from '../../types/permissions';
import { PermissionWarning } from '../setup/TripPermissions';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';

/** Whatever is keeping this phone from recording the trip. */
export function TrackingWarnings({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const { trips } = useUser();
  const { state } = usePermission('location');
  const lastFixFailed = useCondition('lastFixFailed');
  const trackerFailed = useCondition('trackerFailed');
  const now = useNow();

  if (!trip.tracked) {
    return (
      <Banner
        tone="primary"
        icon="phone-portrait-outline"
        {...t('tracking.elsewhere', { returnObjects: true })}
      >
        <Button
          kind="secondary"
          label={t('tracking.trackHere')}
          onPress={() => trips.actions.trackHere(trip.plan.id)}
        />
      </Banner>
    );
  }

  const lacksFix = state && isAllowed(state) && (lastFixFailed || isPointLate(trip, now));
  return (
    <>
      <PermissionWarning kind="location" />
      {lacksFix && (
        <Banner
          tone="warning"
          icon="locate-outline"
          {...t('tracking.noFix', { returnObjects: true })}
        />
      )}
      {trackerFailed && (
        <Banner
          tone="warning"
          icon="location-outline"
          {...t('tracking.failed', { returnObjects: true })}
        >
          <Button kind="secondary" label={t('action.retry')} onPress={trips.renew} />
        </Banner>
      )}
    </>
  );
}

export function TrackingCard({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const lastSync = trip.answeredAt
    ? formatTimeFrom(clock.now(), trip.answeredAt, device.zone)
    : t('tracking.never');
  return (
    <Card>
      <Fact label={t('tracking.lastSync')} value={lastSync} />
      <Fact label={t('tracking.recorded')} value={String(trip.pointsRecorded)} />
      <Fact label={t('tracking.unsynced')} value={String(unsyncedPoints(trip))} />
    </Card>
  );
}
