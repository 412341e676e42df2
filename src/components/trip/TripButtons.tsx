import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { isPastAlert } from '../../../domain/trip/protection';
import { useUser } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useNow } from '../../hooks/useNow';
import type { Navigation } from '../../types/routes';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Layout';

interface Props {
  trip: LocalTrip;
  onOpen: (sheet: 'extend' | 'end') => void;
}

function RefusedButtons({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { actions } = useUser().trips;
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    if (!(await confirm(t('trip.discardTitle'), t('trip.discardBody'), t('action.discard'))))
      return;
    await actions.discard(tripId);
    navigation.popToTop();
  }

  return (
    <Columns>
      <Button kind="danger" label={t('trip.discard')} onPress={discard} />
      <Button label={t('trip.edit')} onPress={() => navigation.navigate('NewPlan', {})} />
    </Columns>
  );
}

export function TripButtons({ trip, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (trip.refusal) return <RefusedButtons tripId={trip.plan.id} />;
  return (
    <Columns>
      <Button
        kind="secondary"
        label={t(isPastAlert(trip, now) ? 'stillOut.open' : 'extend.open')}
        onPress={() => onOpen('extend')}
      />
      <Button label={t('end.open')} onPress={() => onOpen('end')} />
    </Columns>
  );
}
