import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Colours } from '../../theme/colours';
import { GUTTER } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from './AppText';
import { Columns, Stack } from './Layout';

/** The bar above a screen that is one step of several. Steps count from 1. */
export function Progress({
  step,
  total,
  children,
}: {
  step: number;
  total: number;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.bar}>
      <Stack gap={6} fill>
        <AppText variant="label" colour="muted">
          {t('step', { step, total })}
        </AppText>
        <Columns gap={4}>
          {Array.from({ length: total }, (_, index) => (
            <View key={index} style={[styles.segment, index < step && styles.reached]} />
          ))}
        </Columns>
      </Stack>
      {children}
    </View>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 60,
      paddingHorizontal: GUTTER,
      paddingVertical: 6,
      backgroundColor: colours.card,
      borderBottomColor: colours.line,
      borderBottomWidth: 1,
    },
    segment: { height: 6, borderRadius: 3, backgroundColor: colours.line },
    reached: { backgroundColor: colours.primary },
  });
