import { useState, type ReactNode } from 'react';
import { isUnderway } from '../../domain/trip/localTrip';
import { EndedTrip } from '../components/trip/EndedTrip';
import { TripButtons } from '../components/trip/TripButtons';
import { TripSheet } from '../components/trip/TripSheet';
import { UnderwayTrip } from '../components/trip/UnderwayTrip';
import { useLocalTrips } from '../hooks/useLocalTrips';
import type { ScreenProps } from '../types/routes';

export function ActiveTripScreen({ navigation, route }: ScreenProps<'ActiveTrip'>): ReactNode {
  const { tripId, sheet } = route.params;
  const trip = useLocalTrips().find(({ plan }) => plan.id === tripId);
  // iOS drops a sheet that a notification opens over another, so each press mounts a new one.
  const [presses, setPresses] = useState(0);

  function openSheet(asked: typeof sheet): void {
    setPresses(presses + 1);
    navigation.setParams({ sheet: asked });
  }

  if (!trip || !isUnderway(trip)) return <EndedTrip trip={trip} onDone={navigation.popToTop} />;
  return (
    <>
      <UnderwayTrip
        key={tripId}
        trip={trip}
        footer={<TripButtons trip={trip} onOpen={openSheet} />}
      />
      {sheet && (
        <TripSheet
          key={presses}
          trip={trip}
          asked={sheet}
          onClose={next => navigation.setParams({ tripId: next, sheet: undefined })}
        />
      )}
    </>
  );
}
