import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayAlert, type LocalTrip } from '../../../domain/trip/localTrip';
import { useUser } from '../../context/ServicesContext';
import { ConnectionBanner } from '../ConnectionBanner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ContactTexts } from './ContactTexts';
import { ProtectionBanner } from './ProtectionBanner';

/** `trip` is undefined once the phone has nothing more to send for it. */
export function EndedTrip({ trip, onDone }: { trip?: LocalTrip; onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useUser().trips;

  if (trip && mayAlert(trip)) {
    return (
      <Screen footer={<Button icon="refresh" label={t('end.tryNow')} onPress={sync.run} />}>
        <ProtectionBanner trip={trip} />
        <ConnectionBanner offlineBody={t('end.keepsTrying')} />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={t('action.done')} onPress={onDone} />}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={t('end.doneTitle')}
        body={t('end.doneBody')}
      />
      {trip?.server?.alertedAt && <ContactTexts trip={trip} />}
    </Screen>
  );
}
