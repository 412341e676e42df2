import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnconfirmedEnd, type LocalTrip } from '../../../domain/trip/localTrip';
import { useUser } from '../../context/ServicesContext';
import { useRoutePoints } from '../../hooks/queries/useRoutePoints';
import { useLocalTrips } from '../../hooks/useLocalTrips';
import { ConnectionBanner } from '../ConnectionBanner';
import { PermissionWarning } from '../setup/TripPermissions';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ContactTexts } from './ContactTexts';
import { Countdown } from './Countdown';
import { ProtectionBanner } from './ProtectionBanner';
import { RouteCard } from './RouteCard';
import { ShareRows } from './ShareRows';
import { TrackingCard, TrackingWarnings } from './TrackingCard';

export function UnderwayTrip({ trip, footer }: { trip: LocalTrip; footer: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { catchUp } = useUser();
  const unconfirmedEnds = useLocalTrips().filter(hasUnconfirmedEnd);
  const points = useRoutePoints(trip);
  const [returnTimeOnOpening] = useState(trip.plan.expectedReturnAt);
  const justExtended = trip.plan.expectedReturnAt > returnTimeOnOpening;

  return (
    <Screen footer={footer} onRefresh={catchUp}>
      {unconfirmedEnds.map(earlier => (
        <ProtectionBanner key={earlier.plan.id} trip={earlier} />
      ))}
      <ProtectionBanner trip={trip} />
      <Card>
        <Countdown plan={trip.plan} />
      </Card>
      {justExtended && (
        <Section title={t('trip.shareNewTime')}>
          <ShareRows trip={trip} />
        </Section>
      )}
      <ConnectionBanner offlineBody={t('trip.offline')} />
      <TrackingWarnings trip={trip} />
      <RouteCard start={trip.plan.start} destination={trip.plan.destination} points={points} />
      <TrackingCard trip={trip} />
      <ContactTexts trip={trip} />
      <PermissionWarning kind="notifications" />
      {!justExtended && <ShareRows trip={trip} />}
    </Screen>
  );
}
