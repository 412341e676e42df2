import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatTimeFrom, MINUTE } from '../../../domain/time';
import type { LocalTrip } from '../../../domain/trip/localTrip';
import { isPastAlert } from '../../../domain/trip/protection';
import { extendedReturn } from '../../../domain/trip/timeline';
import { useServices, useUser } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { TimePicker } from '../plan/TimePicker';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

const QUICK_MINUTES = [30, 60];
const PICKER_OPENS_AT_MINUTES = 120;

interface Props {
  trip: LocalTrip;
  /** Is given the trip to show next, which is a new one after "I'm OK, still out". */
  onClose: (tripId: string) => void;
}

export function ExtendSheet({ trip, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { zone } = useServices().device;
  const { actions } = useUser().trips;
  const [picked, setPicked] = useState<number>();
  const now = useNow();
  const { id, expectedReturnAt } = trip.plan;
  const purpose = isPastAlert(trip, now) ? 'stillOut' : 'extend';

  const later = (minutes: number): number =>
    extendedReturn(Date.parse(expectedReturnAt), now, minutes);

  async function choose(returnAt: number): Promise<void> {
    if (purpose === 'stillOut') return onClose(await actions.carryOn(trip, returnAt));
    await actions.extend(id, returnAt);
    onClose(id);
  }

  return (
    <Sheet title={t(`${purpose}.title`)} body={t(`${purpose}.body`)} onClose={() => onClose(id)}>
      {QUICK_MINUTES.map(minutes => (
        <Button
          key={minutes}
          kind="secondary"
          label={t('extend.by', {
            span: formatDuration(minutes * MINUTE),
            time: formatTimeFrom(now, later(minutes), zone),
          })}
          onPress={() => choose(later(minutes))}
        />
      ))}
      <TimePicker
        label={t('extend.custom')}
        value={picked ?? later(PICKER_OPENS_AT_MINUTES)}
        onOpen={setPicked}
        onChange={setPicked}
      />
      {picked && (
        <Button
          label={t('extend.until', { time: formatTimeFrom(now, picked, zone) })}
          onPress={() => choose(picked)}
        />
      )}
    </Sheet>
  );
}
