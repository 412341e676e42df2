import { MapView, StyleURL } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Position } from '../../../domain/position';
import { SECOND } from '../../../domain/time';
import { useTheme } from '../../theme/ThemeContext';
import { fromCoordinates } from './coordinates';
import type { StartMapbox } from './mapboxStarter';

interface Props {
  startMapbox: StartMapbox;
  onUnavailable: () => void;
  /** A map that is not movable leaves drags to the page that it sits in. */
  movable: boolean;
  onTap?: (position: Position) => void;
  children: ReactNode;
}

type Phase = 'starting' | 'loading' | 'drawn' | 'unavailable';

/** On a weak signal Mapbox neither loads nor fails. */
const LONGEST_LOAD = 12 * SECOND;

/** A themed map that either draws or says that it cannot. */
export function BaseMap(props: Props): ReactElement | null {
  const { startMapbox, onUnavailable, movable, onTap, children } = props;
  const { isDark } = useTheme();
  const [phase, setPhase] = useState<Phase>('starting');
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    void startMapbox().then(started => setPhase(started ? 'loading' : 'unavailable'));
  }, [startMapbox]);

  useEffect(() => {
    if (phase === 'unavailable') reportUnavailable();
    if (phase !== 'loading') return;
    const timer = setTimeout(() => setPhase('unavailable'), LONGEST_LOAD);
    return () => clearTimeout(timer);
  }, [phase]);

  // The first outcome stands: Mapbox also reports each tile that fails later as a loading error.
  function finishLoading(outcome: Phase): void {
    setPhase(current => (current === 'loading' ? outcome : current));
  }

  if (phase === 'starting' || phase === 'unavailable') return null;
  return (
    <MapView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Outdoors}
      scrollEnabled={movable}
      zoomEnabled={movable}
      requestDisallowInterceptTouchEvent={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's default surface ignores rounded corners and lags behind a scrolling page.
      surfaceView={false}
      onPress={onTap && (({ geometry }) => onTap(fromCoordinates(geometry.coordinates)))}
      onDidFinishLoadingMap={() => finishLoading('drawn')}
      onMapLoadingError={() => finishLoading('unavailable')}
    >
      {children}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
