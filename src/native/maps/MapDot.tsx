import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import type { Position } from '../../../domain/position';
import { toCoordinates } from './coordinates';

interface Props {
  id: string;
  at: Position;
  radius: number;
  fill: string;
  ring: string;
}

export function MapDot({ id, at, radius, fill, ring }: Props): ReactElement {
  return (
    <ShapeSource id={id} shape={{ type: 'Point', coordinates: toCoordinates(at) }}>
      <CircleLayer
        id={`${id}-dot`}
        style={{
          circleRadius: radius,
          circleColor: fill,
          circleStrokeColor: ring,
          circleStrokeWidth: 3,
        }}
      />
    </ShapeSource>
  );
}
