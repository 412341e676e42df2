import { Camera } from '@rnmapbox/maps';
import { useState, type ReactElement } from 'react';
import type { PinMapProps } from '../../types/nativeViews';
import { BaseMap } from './BaseMap';
import { toCoordinates } from './coordinates';
import type { StartMapbox } from './mapboxStarter';
import { MapDot } from './MapDot';

type Props = PinMapProps & { startMapbox: StartMapbox };

const WORLD = { centerCoordinate: [0, 20], zoomLevel: 0 };
const BAY_ZOOM = 11;

export function PinMap({ centre, pin, onPin, onUnavailable, startMapbox }: Props): ReactElement {
  // Set once, so that the map never jumps away from where it has been dragged.
  const [opening] = useState(
    centre ? { centerCoordinate: toCoordinates(centre), zoomLevel: BAY_ZOOM } : WORLD,
  );

  return (
    <BaseMap startMapbox={startMapbox} onUnavailable={onUnavailable} onTap={onPin} movable>
      <Camera defaultSettings={opening} />
      {pin && <MapDot kind="pin" at={pin} />}
    </BaseMap>
  );
}
