import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { Colours } from '../../theme/colours';
import { RADIUS, TOUCH_TARGET, TYPE } from '../../theme/metrics';
import { useStyles, useTheme } from '../../theme/ThemeContext';

export function Input({ invalid, ...input }: TextInputProps & { invalid?: boolean }): ReactNode {
  const styles = useStyles(themedStyles);
  const { colours } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colours.muted}
      // A growing field lets the screen scroll, which keeps the caret above the keyboard.
      scrollEnabled={false}
      style={[styles.input, input.multiline && styles.tall, invalid && styles.invalid]}
      {...input}
    />
  );
}

export function SearchInput({ label, ...input }: TextInputProps & { label: string }): ReactNode {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      clearButtonMode="while-editing"
      returnKeyType="search"
      {...input}
    />
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    input: {
      minHeight: TOUCH_TARGET,
      padding: 12,
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: colours.outline,
      backgroundColor: colours.card,
      color: colours.text,
      fontSize: TYPE.body.fontSize,
    },
    tall: { minHeight: 96, textAlignVertical: 'top' },
    invalid: { borderColor: colours.danger, backgroundColor: colours.dangerWash },
  });
