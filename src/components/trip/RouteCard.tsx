import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPosition, PRECISE_WITHIN_M } from '../../../domain/position';
import { formatDayAndTime } from '../../../domain/time';
import type { Place, TrackPoint } from '../../../domain/trip/trip';
import { formatDistance } from '../../../domain/units';
import { useNativeViews, useServices } from '../../context/ServicesContext';
import { useCondition } from '../../hooks/useCondition';
import { useUnits } from '../../hooks/usePreferences';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';
import { MapKey } from './MapKey';

const POINTS_AT_FIRST = 4;
const POINTS_PER_TAP = 50;

function PointRow({ point, isLast }: { point: TrackPoint; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { zone } = useServices().device;
  const accuracy = formatDistance(point.accuracyM, useUnits());
  const detail = [
    isLast && t('trip.lastPosition'),
    formatDayAndTime(Date.parse(point.recordedAt), zone),
    point.accuracyM > PRECISE_WITHIN_M && t('trip.approximate', { accuracy }),
  ];
  return (
    <Row
      icon={isLast ? 'location' : 'location-outline'}
      title={formatPosition(point)}
      detail={detail.filter(Boolean).join(' · ')}
    />
  );
}

interface Props {
  start: Place;
  destination: Place;
  /** Oldest first. */
  points: TrackPoint[];
}

/** The map and the last position. Without a map, the earlier points are listed too. */
export const RouteCard = memo(function RouteCard({ start, destination, points }: Props): ReactNode {
  const { t } = useTranslation();
  const { RouteMap } = useNativeViews();
  const [hasMap, setHasMap] = useState(true);
  const [listed, setListed] = useState(POINTS_AT_FIRST);
  const connected = useCondition('connected');
  useEffect(() => {
    if (connected) setHasMap(true);
  }, [connected]);

  const newestFirst = points.slice(hasMap ? -1 : -listed).reverse();

  return (
    <RowCard>
      {hasMap ? (
        <>
          <View style={styles.map}>
            <RouteMap
              route={points}
              start={start}
              destination={destination}
              onUnavailable={() => setHasMap(false)}
            />
          </View>
          <MapKey />
        </>
      ) : (
        <Row
          icon="map-outline"
          title={t('trip.noMap')}
          detail={t('trip.retryMap')}
          immediate
          onPress={() => setHasMap(true)}
        />
      )}
      {points.length === 0 && <Row icon="location-outline" title={t('trip.noPosition')} />}
      {newestFirst.map((point, index) => (
        <PointRow key={point.id} point={point} isLast={index === 0} />
      ))}
      {!hasMap && points.length > listed && (
        <Button
          kind="quiet"
          label={t('trip.earlierPoints')}
          onPress={() => setListed(listed + POINTS_PER_TAP)}
        />
      )}
    </RowCard>
  );
});

const styles = StyleSheet.create({ map: { height: 220 } });
