import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRoute } from '../../../domain/texts/phrases';
import { formatDuration, formatTimeFrom, roundUpToMinute } from '../../../domain/time';
import type { TripPlan } from '../../../domain/trip/trip';
import { useServices } from '../../context/ServicesContext';
import { useNow } from '../../hooks/useNow';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Layout';

export function Countdown({ plan }: { plan: TripPlan }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { zone } = useServices().device;
  const now = useNow();
  const leftAt = Date.parse(plan.submittedAt);
  const returnAt = Date.parse(plan.expectedReturnAt);
  const isLate = now >= returnAt;
  const elapsed = Math.min(Math.max((now - leftAt) / (returnAt - leftAt), 0), 1);

  return (
    <Stack gap={8}>
      <View accessible>
        <AppText variant="label" colour={isLate ? 'danger' : 'muted'}>
          {t(isLate ? 'trip.lateBy' : 'trip.timeLeft')}
        </AppText>
        <AppText variant="display" colour={isLate ? 'danger' : 'text'}>
          {formatDuration(isLate ? now - returnAt : returnAt - roundUpToMinute(now))}
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colours.line }]}>
        <View
          style={[
            styles.track,
            { width: `${elapsed * 100}%`, backgroundColor: colours[isLate ? 'danger' : 'primary'] },
          ]}
        />
      </View>
      <View>
        <AppText variant="strong">
          {t('trip.dueAt', { time: formatTimeFrom(now, returnAt, zone) })}
        </AppText>
        <AppText colour="muted">{describeRoute(plan)}</AppText>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ track: { height: 8, minWidth: 8, borderRadius: 4 } });
