import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAP_DOTS, type MapDotKind } from '../../theme/mapDots';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';
import { Inline } from '../ui/Layout';

function Entry({ kind, label }: { kind: MapDotKind; label: string }): ReactNode {
  const { colours } = useTheme();
  const { fill, ring } = MAP_DOTS[kind];
  return (
    <Inline gap={4}>
      <View style={[styles.dot, { backgroundColor: colours[fill], borderColor: colours[ring] }]} />
      <AppText variant="caption" colour="muted">
        {label}
      </AppText>
    </Inline>
  );
}

export function MapKey(): ReactNode {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.key}>
      <Entry kind="start" label={t('place.start.title')} />
      <Entry kind="last" label={t('trip.you')} />
      <Entry kind="destination" label={t('place.destination.title')} />
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
