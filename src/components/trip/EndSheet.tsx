import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { isPastAlert } from '../../../domain/trip/protection';
import { useServices, useUser } from '../../context/ServicesContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

export function EndSheet({ trip, onClose }: { trip: LocalTrip; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { actions } = useUser().trips;

  async function end(cancelled: boolean): Promise<void> {
    await actions.end(trip.plan.id, { cancelled });
    haptics.picked();
    onClose();
  }

  return (
    <Sheet
      title={t('end.title')}
      body={t(isPastAlert(trip, clock.now()) ? 'end.bodyAfterAlert' : 'end.body')}
      onClose={onClose}
    >
      <Button icon="checkmark-circle-outline" label={t('end.safe')} onPress={() => end(false)} />
      <Button kind="secondary" label={t('end.didNotGo')} onPress={() => end(true)} />
    </Sheet>
  );
}
