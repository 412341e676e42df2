import { Camera, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { unwrapRoute } from '../../../domain/routeSketch';
import { useTheme } from '../../theme/ThemeContext';
import type { RouteMapProps } from '../../types/nativeViews';
import { BaseMap } from './BaseMap';
import { boundsAround, toCoordinates } from './coordinates';
import type { StartMapbox } from './mapboxStarter';
import { MapDot } from './MapDot';

type Props = RouteMapProps & { startMapbox: StartMapbox };

/** Deeper at the foot, where Mapbox's logo and credits are. */
const PADDING = { paddingTop: 28, paddingRight: 28, paddingBottom: 44, paddingLeft: 28 };

export function RouteMap(props: Props): ReactElement {
  const { colours } = useTheme();
  const { route, start, destination } = unwrapRoute(props);
  const last = route.at(-1);
  // A line needs two points. Its layer is there from the first, so that it stays under the dots.
  const lines = route.length > 1 ? [route.map(toCoordinates)] : [];

  return (
    <BaseMap startMapbox={props.startMapbox} onUnavailable={props.onUnavailable} movable={false}>
      <Camera
        bounds={boundsAround([start, destination, ...route])}
        padding={PADDING}
        animationMode="none"
        animationDuration={0}
      />
      <ShapeSource id="route" shape={{ type: 'MultiLineString', coordinates: lines }}>
        <LineLayer
          id="route-line"
          style={{ lineColor: colours.primary, lineWidth: 4, lineCap: 'round', lineJoin: 'round' }}
        />
      </ShapeSource>
      <MapDot kind="destination" at={destination} />
      <MapDot kind="start" at={start} />
      {last && <MapDot kind="last" at={last} />}
    </BaseMap>
  );
}
