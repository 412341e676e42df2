import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { ColourName, Colours } from '../../theme/colours';
import { BUTTON_HEIGHT, LARGEST_BUTTON_SCALE, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { useStyles, useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INK = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  quiet: 'primary',
} satisfies Record<string, ColourName>;

interface Props {
  label: string;
  /** May be async: the button then waits for it, and shows why if it fails. */
  onPress: () => unknown;
  kind?: keyof typeof INK;
  icon?: IconName;
  disabled?: boolean;
  /** For a screen reader, where several buttons share a label. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  spokenLabel,
}: Props): ReactNode {
  const styles = useStyles(themedStyles);
  const { colours } = useTheme();
  const { run, busy } = useAction(onPress);
  const ink = INK[kind];

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} size={20} />
      )}
      <AppText variant="strong" colour={ink} centred maxFontSizeMultiplier={LARGEST_BUTTON_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      minHeight: BUTTON_HEIGHT,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS,
    },
    primary: { backgroundColor: colours.primary },
    secondary: { backgroundColor: colours.card, borderWidth: 1.5, borderColor: colours.primary },
    danger: { backgroundColor: colours.card, borderWidth: 1.5, borderColor: colours.danger },
    quiet: { flexGrow: 0, minHeight: TOUCH_TARGET },
    disabled: { opacity: 0.45 },
  });
