import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnderway, type LocalTrip } from '../../../domain/trip/localTrip';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Countdown } from './Countdown';
import { ProtectionBanner } from './ProtectionBanner';

export function OpenTripCard({ trip, onOpen }: { trip: LocalTrip; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ProtectionBanner trip={trip} />
      {isUnderway(trip) && (
        <Card>
          <Countdown plan={trip.plan} />
          <Button label={t('home.openTrip')} onPress={onOpen} />
        </Card>
      )}
    </>
  );
}
