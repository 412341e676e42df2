import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColourName } from '../../theme/colours';
import { TYPE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: ColourName;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...rest
}: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <Text
      style={[
        styles.text,
        TYPE[variant],
        { color: colours[colour] },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
