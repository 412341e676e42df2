import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { mayAlert } from '../../domain/trip/localTrip';
import { useServices, useUser } from '../context/ServicesContext';
import type { Navigation } from '../types/routes';

/** Opens the trip from its notification. End only opens the question, so a pocket cannot end a trip. */
export function useNoticeTaps(): void {
  const { noticeTaps } = useServices();
  const { trips } = useUser();
  const navigation = useNavigation<Navigation>();
  const { action } = useStore(noticeTaps);

  useEffect(() => {
    if (!action) return;
    noticeTaps.setState({ action: undefined });
    const trip = trips.store.getState().filter(mayAlert).at(-1);
    const sheet = action === 'open' ? undefined : action;
    if (trip) navigation.navigate('ActiveTrip', { tripId: trip.plan.id, sheet });
  }, [action, navigation, noticeTaps, trips]);
}
