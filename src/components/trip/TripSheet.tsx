import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { isPastAlert } from '../../../domain/trip/protection';
import { useServices, useUser } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ReturnChoices } from './ReturnChoices';

interface Props {
  trip: LocalTrip;
  asked: 'extend' | 'end';
  /** Is given the trip to show next, which is a new one after "I'm OK, still out". */
  onClose: (tripId: string) => void;
}

/** One sheet for both questions, because iOS will not open a second while the first is closing. */
export function TripSheet({ trip, asked, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { actions } = useUser().trips;
  const alerted = isPastAlert(trip, useNow());
  const { id, expectedReturnAt } = trip.plan;
  const close = (): void => onClose(id);

  async function end(cancelled: boolean): Promise<void> {
    await actions.end(id, { cancelled });
    haptics.picked();
    close();
  }

  async function stayOut(returnAt: number): Promise<void> {
    if (alerted) return onClose(await actions.carryOn(trip, returnAt));
    await actions.extend(id, returnAt);
    close();
  }

  if (asked === 'end') {
    return (
      <Sheet
        title={t('end.title')}
        body={t(alerted ? 'end.bodyAfterAlert' : 'end.body')}
        onClose={close}
      >
        <Button icon="checkmark-circle-outline" label={t('end.safe')} onPress={() => end(false)} />
        <Button kind="secondary" label={t('end.didNotGo')} onPress={() => end(true)} />
      </Sheet>
    );
  }
  const purpose = alerted ? 'stillOut' : 'extend';
  return (
    <Sheet title={t(`${purpose}.title`)} body={t(`${purpose}.body`)} onClose={close}>
      <ReturnChoices returnAt={Date.parse(expectedReturnAt)} onChoose={stayOut} />
    </Sheet>
  );
}
