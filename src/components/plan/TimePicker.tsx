import { useState, type ReactNode } from 'react';
import { roundUpToMinute } from '../../../domain/time';
import { latestReturn } from '../../../domain/trip/timeline';
import { useNativeViews, useServices } from '../../context/ServicesContext';
import { Button } from '../ui/Button';

interface Props {
  label: string;
  value: number;
  onChange: (at: number) => void;
  /** Is given the time that the picker opens at, which the picker itself never reports. */
  onOpen?: (at: number) => void;
}

/** A button that brings up the system's picker for a return time. */
export function TimePicker({ label, value, onChange, onOpen }: Props): ReactNode {
  const { clock } = useServices();
  const { DateTimePicker } = useNativeViews();
  const [openedAt, setOpenedAt] = useState<number>();

  function toggle(): void {
    if (!openedAt) onOpen?.(value);
    setOpenedAt(openedAt ? undefined : clock.now());
  }

  return (
    <>
      <Button kind="secondary" icon="calendar-outline" label={label} onPress={toggle} />
      {openedAt && (
        <DateTimePicker
          value={value}
          min={roundUpToMinute(openedAt)}
          max={latestReturn(openedAt)}
          onChange={onChange}
          onClose={() => setOpenedAt(undefined)}
        />
      )}
    </>
  );
}
