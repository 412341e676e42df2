import type { ReactNode } from 'react';
import { isUnderway } from '../../domain/trip/localTrip';
import { EndedTrip } from '../components/trip/EndedTrip';
import { EndSheet } from '../components/trip/EndSheet';
import { ExtendSheet } from '../components/trip/ExtendSheet';
import { TripButtons } from '../components/trip/TripButtons';
import { UnderwayTrip } from '../components/trip/UnderwayTrip';
import { useLocalTrips } from '../hooks/useLocalTrips';
import type { ScreenProps } from '../types/routes';

export function ActiveTripScreen({ navigation, route }: ScreenProps<'ActiveTrip'>): ReactNode {
  const { tripId, sheet } = route.params;
  const trip = useLocalTrips().find(({ plan }) => plan.id === tripId);
  const closeSheet = (next = tripId): void =>
    navigation.setParams({ tripId: next, sheet: undefined });

  if (!trip || !isUnderway(trip)) return <EndedTrip trip={trip} onDone={navigation.popToTop} />;
  return (
    <>
      <UnderwayTrip
        key={tripId}
        trip={trip}
        footer={
          <TripButtons trip={trip} onOpen={opened => navigation.setParams({ sheet: opened })} />
        }
      />
      {sheet === 'extend' && <ExtendSheet trip={trip} onClose={closeSheet} />}
      {sheet === 'end' && <EndSheet trip={trip} onClose={() => closeSheet()} />}
    </>
  );
}
