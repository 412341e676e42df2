import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { ColourName } from '../../theme/colours';
import { BUTTON_HEIGHT, GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColour?: ColourName;
  /** May be async, as for a button. */
  onPress?: () => unknown;
  /** Acts at once instead of opening a screen, so it has no arrow. */
  immediate?: boolean;
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  icon,
  iconColour,
  onPress,
  immediate,
  children,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { run, busy } = useAction(() => onPress?.());

  const content = (
    <>
      {icon && <Icon name={icon} colour={iconColour} />}
      <Stack gap={2} fill>
        <AppText variant="strong">{title}</AppText>
        {!!detail && (
          <AppText variant="caption" colour="muted">
            {detail}
          </AppText>
        )}
        {children}
      </Stack>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={run} aria-busy={busy} style={styles.row}>
      {content}
      {busy && <ActivityIndicator color={colours.primary} />}
      {!busy && !immediate && <Icon name="chevron-forward" colour="outline" size={20} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
});
