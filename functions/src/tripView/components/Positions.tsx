/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { formatPosition, PRECISE_WITHIN_M } from '../../../../domain/position';
import type { TrackPoint } from '../../../../domain/trip/trip';
import { dayAndTime, describeAccuracy } from '../report';
import type { View } from '../view';
import { Button } from './Button';
import { Card } from './Card';

/** The last hour. The rest have a page of their own, so that this one stays small. */
const RECENT_POINTS = 6;

export function PositionList({ view, points }: { view: View; points: TrackPoint[] }): VNode {
  return (
    <ol class="positions">
      {[...points].reverse().map(point => (
        <li>
          <p>{formatPosition(point)}</p>
          <p class="quiet">
            {dayAndTime(view, point.recordedAt)}
            {point.accuracyM > PRECISE_WITHIN_M &&
              `. ${describeAccuracy(point, view.boater.units)}`}
          </p>
        </li>
      ))}
    </ol>
  );
}

export function RecentPositions({ view }: { view: View }): VNode {
  const { points, path } = view;
  const label = `All ${points.length.toLocaleString('en')} positions`;
  return (
    <Card id="positions" title="Latest positions">
      <PositionList view={view} points={points.slice(-RECENT_POINTS)} />
      {points.length > RECENT_POINTS && (
        <Button href={`${path}/positions`} icon="list" label={label} />
      )}
    </Card>
  );
}
