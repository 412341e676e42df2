import moment from 'moment';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/types/nativeViews';

const asInput = (at: number): string => moment(at).format(moment.HTML5_FMT.DATETIME_LOCAL);

export function BrowserTimePicker({ value, min, max, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      value={asInput(value)}
      min={asInput(min)}
      max={asInput(max)}
      onChange={({ target }) => target.value && onChange(moment(target.value).valueOf())}
      style={{ font: '17px system-ui', padding: 12, borderRadius: 12, border: '1px solid gray' }}
    />
  );
}
