import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { Colours } from '../../theme/colours';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  spokenLabel?: string;
  /** Lays the chips out in a grid instead of by their own widths. */
  columns?: number;
  /** Shown above the label. */
  picture?: ReactNode;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  spokenLabel,
  columns,
  picture,
}: Props): ReactNode {
  const styles = useStyles(themedStyles);
  const { haptics } = useServices();
  return (
    <View style={[styles.cell, !!columns && { width: `${100 / columns}%` }]}>
      <Touchable
        role={role}
        aria-label={spokenLabel ?? label}
        aria-checked={selected}
        onPress={() => {
          haptics.picked();
          onPress();
        }}
        style={[styles.chip, picture ? styles.tile : styles.pill, selected && styles.selected]}
      >
        {picture}
        {role === 'checkbox' && (
          <Icon
            name={selected ? 'checkbox' : 'square-outline'}
            colour={selected ? 'onPrimary' : 'outline'}
            size={20}
          />
        )}
        <AppText variant="label" colour={selected ? 'onPrimary' : 'text'} centred>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles(themedStyles).group}>{children}</View>;
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
    cell: { padding: 3, maxWidth: '100%' },
    chip: {
      flexGrow: 1,
      alignItems: 'center',
      borderRadius: RADIUS,
      borderWidth: 1,
      borderColor: colours.line,
      backgroundColor: colours.card,
    },
    pill: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderColor: colours.outline,
    },
    tile: { gap: 4, padding: 3, paddingBottom: 6 },
    selected: { backgroundColor: colours.primary, borderColor: colours.primary },
  });
