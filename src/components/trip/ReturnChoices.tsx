import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, formatTimeFrom, MINUTE } from '../../../domain/time';
import { extendedReturn } from '../../../domain/trip/timeline';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { TimePicker } from '../plan/TimePicker';
import { Button } from '../ui/Button';

const QUICK_MINUTES = [30, 60];
const PICKER_OPENS_AT_MINUTES = 120;

interface Props {
  returnAt: number;
  onChoose: (later: number) => Promise<void>;
}

export function ReturnChoices({ returnAt, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { zone } = useServices().device;
  const [picked, setPicked] = useState<number>();
  const now = useNow();
  const later = (minutes: number): number => extendedReturn(returnAt, now, minutes);

  return (
    <>
      {QUICK_MINUTES.map(minutes => (
        <Button
          key={minutes}
          kind="secondary"
          label={t('extend.by', {
            span: formatDuration(minutes * MINUTE),
            time: formatTimeFrom(now, later(minutes), zone),
          })}
          onPress={() => onChoose(later(minutes))}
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
          onPress={() => onChoose(picked)}
        />
      )}
    </>
  );
}
