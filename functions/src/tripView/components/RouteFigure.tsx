/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { sketchRoute, type Pixel } from '../../../../domain/routeSketch';
import { isRoundTrip } from '../../../../domain/trip/trip';
import { formatDistance } from '../../../../domain/units';
import type { View } from '../view';

const FRAME = { width: 360, height: 270, padding: 44 };
const SCALE_BAR_PIXELS = 72;

/** More than the sketch can show apart. The map and the list of positions get every point. */
const MOST_CORNERS = 400;

const MARKER_NAMES = { start: 'Start', destination: 'Destination', last: 'Last position' };
type MarkerKind = keyof typeof MARKER_NAMES;

const coordinates = ({ x, y }: Pixel): string => `${Math.round(x)},${Math.round(y)}`;

function thinned(route: Pixel[]): Pixel[] {
  const step = Math.ceil(route.length / MOST_CORNERS);
  return route.filter((_, index) => index % step === 0 || index === route.length - 1);
}

function Marker({ kind, at }: { kind: MarkerKind; at: Pixel }): VNode {
  return (
    <g class={`marker ${kind}`} transform={`translate(${coordinates(at)})`}>
      {kind === 'destination' ? <path d="M0-8 8 0 0 8-8 0z" /> : <circle r="7" />}
    </g>
  );
}

/** A drawing that needs no script or tiles. The page's script lays a map over it when it can. */
export function RouteFigure({ view, mapboxToken }: { view: View; mapboxToken?: string }): VNode {
  const { trip, points, boater, path } = view;
  const sketch = sketchRoute(
    { route: points, start: trip.start, destination: trip.destination },
    FRAME,
  );
  const last = sketch.route.at(-1);
  const markers: { kind: MarkerKind; at: Pixel }[] = [{ kind: 'start', at: sketch.start }];
  if (!isRoundTrip(trip)) markers.push({ kind: 'destination', at: sketch.destination });
  if (last) markers.push({ kind: 'last', at: last });
  // The address changes with the route, which tells the map when to fetch it again.
  const routeUrl = `${path}/route?v=${points.length}-${points.at(-1)?.id ?? ''}`;

  return (
    <figure id="route" data-route-url={routeUrl}>
      <div class="chart">
        <svg
          class="sketch"
          viewBox={`0 0 ${FRAME.width} ${FRAME.height}`}
          role="img"
          aria-label="Sketch of the route, north up"
        >
          <path d={`M14 250v6h${SCALE_BAR_PIXELS}v-6M340 32V12m-5 6 5-6 5 6`} />
          <text x={SCALE_BAR_PIXELS + 22} y="258">
            {formatDistance(sketch.metresPerPixel * SCALE_BAR_PIXELS, boater.units)}
          </text>
          <text x="318" y="28">
            N
          </text>
          <polyline points={thinned(sketch.route).map(coordinates).join(' ')} />
          {markers.map(marker => (
            <Marker {...marker} />
          ))}
        </svg>
        {mapboxToken && <div id="map" data-access-token={mapboxToken} />}
      </div>
      <figcaption class="quiet">
        {markers.map(({ kind }) => (
          <span id={`legend-${kind}`}>
            <svg class="symbol" width="24" height="24" aria-hidden="true">
              <Marker kind={kind} at={{ x: 12, y: 12 }} />
            </svg>
            {MARKER_NAMES[kind]}
          </span>
        ))}
      </figcaption>
    </figure>
  );
}
