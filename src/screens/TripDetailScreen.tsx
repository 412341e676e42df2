import { getPathLength } from 'geolib';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRoute } from '../../domain/texts/phrases';
import { formatDayAndTime, type Instant } from '../../domain/time';
import { isOpen, type TrackPoint, type Trip } from '../../domain/trip/trip';
import { formatDistance } from '../../domain/units';
import { describeLook } from '../../domain/watercraft/describe';
import { ConnectionBanner } from '../components/ConnectionBanner';
import { AlertList } from '../components/trip/AlertList';
import { RouteCard } from '../components/trip/RouteCard';
import { TripStatusLabel } from '../components/trip/TripRow';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Fact } from '../components/ui/Fact';
import { Stack } from '../components/ui/Layout';
import { Loaded } from '../components/ui/Loaded';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { useServices, useUser } from '../context/ServicesContext';
import { useDeleteTrip, useTripDetail } from '../hooks/queries/useHistory';
import { useConfirm } from '../hooks/useConfirm';
import { useUnits } from '../hooks/usePreferences';
import type { ScreenProps } from '../types/routes';

function TripFacts({ trip, points }: { trip: Trip; points: TrackPoint[] }): ReactNode {
  const { t } = useTranslation();
  const { zone } = useServices().device;
  const units = useUnits();
  const when = (at: Instant): string => formatDayAndTime(Date.parse(at), zone);

  return (
    <Card>
      <Stack gap={4}>
        <TripStatusLabel trip={trip} />
        <AppText role="heading" variant="heading">
          {describeRoute(trip)}
        </AppText>
        <AppText colour="muted">{describeLook(trip.watercraft)}</AppText>
      </Stack>
      <Fact label={t('history.filed')} value={when(trip.submittedAt)} />
      <Fact label={t('trip.dueBack')} value={when(trip.expectedReturnAt)} />
      {trip.endedAt && <Fact label={t('history.ended')} value={when(trip.endedAt)} />}
      <Fact label={t('plan.people')} value={String(trip.peopleAboard)} />
      {points.length > 1 && (
        <Fact label={t('history.distance')} value={formatDistance(getPathLength(points), units)} />
      )}
      {trip.notes && <AppText>{trip.notes}</AppText>}
    </Card>
  );
}

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactNode {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const { trips } = useUser();
  const confirm = useConfirm();
  const deleteTrip = useDeleteTrip();
  const detail = useTripDetail(tripId);

  async function remove(): Promise<void> {
    if (!(await confirm(t('history.deleteTitle'), t('history.deleteBody'), t('action.delete'))))
      return;
    await deleteTrip(tripId);
    navigation.goBack();
  }

  const openButton = trips.store.find(tripId) && (
    <Button
      label={t('home.openTrip')}
      onPress={() => navigation.replace('ActiveTrip', { tripId })}
    />
  );

  return (
    <Loaded query={detail}>
      {({ trip, points, alerts }) => (
        <Screen onRefresh={detail.refetch} footer={isOpen(trip) && openButton}>
          <ConnectionBanner />
          <TripFacts trip={trip} points={points} />
          <RouteCard start={trip.start} destination={trip.destination} points={points} />
          <Section title={t('history.alerts')}>
            <AlertList alerts={alerts} />
          </Section>
          {!isOpen(trip) && (
            <Button
              kind="danger"
              icon="trash-outline"
              label={t('history.delete')}
              onPress={remove}
            />
          )}
        </Screen>
      )}
    </Loaded>
  );
}
