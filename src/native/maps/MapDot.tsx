import { CircleLayer, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import type { Position } from '../../../domain/position';
import { MAP_DOTS, type MapDotKind } from '../../theme/mapDots';
import { useTheme } from '../../theme/ThemeContext';
import { toCoordinates } from './coordinates';

export function MapDot({ kind, at }: { kind: MapDotKind; at: Position }): ReactElement {
  const { colours } = useTheme();
  const { radius, fill, ring } = MAP_DOTS[kind];
  return (
    <ShapeSource id={kind} shape={{ type: 'Point', coordinates: toCoordinates(at) }}>
      <CircleLayer
        id={`${kind}-dot`}
        style={{
          circleRadius: radius,
          circleColor: colours[fill],
          circleStrokeColor: colours[ring],
          circleStrokeWidth: 3,
        }}
      />
    </ShapeSource>
  );
}
