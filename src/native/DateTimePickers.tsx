import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { DateTimePickerProps } from '../types/nativeViews';

/** iOS picks the day and the time together, in the page. */
export function DateTimeWheels({ value, min, max, onChange }: DateTimePickerProps): ReactElement {
  const { isDark } = useTheme();
  return (
    <SystemPicker
      mode="datetime"
      display="spinner"
      themeVariant={isDark ? 'dark' : 'light'}
      value={new Date(value)}
      minimumDate={new Date(min)}
      maximumDate={new Date(max)}
      onValueChange={(_event, picked) => onChange(picked.getTime())}
      style={styles.wheels}
    />
  );
}

/** Android has no picker for both, so a dialog for the day leads to one for the time. */
export function DateTimeDialogs({ value, min, max, onChange, onClose }: DateTimePickerProps): null {
  const close = useEffectEvent(() => onClose());

  const finish = useEffectEvent((picked: Date) => {
    onChange(picked.getTime());
    onClose();
  });

  // An effect event, so that a redraw of the screen behind cannot reset a dialog that is open.
  const open = useEffectEvent(() => {
    const waysOut = { onDismiss: () => close(), onError: () => close() };
    DateTimePickerAndroid.open({
      ...waysOut,
      mode: 'date',
      value: new Date(value),
      minimumDate: new Date(min),
      maximumDate: new Date(max),
      onValueChange: (_dateEvent, day) =>
        DateTimePickerAndroid.open({
          ...waysOut,
          mode: 'time',
          value: day,
          onValueChange: (_timeEvent, picked) => finish(picked),
        }),
    });
  });

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
