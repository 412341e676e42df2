import type { Position } from './position';

export interface RoutePlaces {
  /** Oldest first. */
  route: Position[];
  start: Position;
  destination: Position;
}

interface Frame {
  width: number;
  height: number;
  padding: number;
}

export interface Pixel {
  x: number;
  y: number;
}

interface RouteSketch {
  route: Pixel[];
  start: Pixel;
  destination: Pixel;
  metresPerPixel: number;
}

const METRES_PER_DEGREE = 111_195;

/** A boat that has not moved is still framed this wide, so GPS jitter does not look like a voyage. */
const NARROWEST_VIEW_M = 500;

/** Lets longitudes run past ±180, so that a line over the antimeridian takes the short way. */
export function unwrapRoute({ route, start, destination }: RoutePlaces): RoutePlaces {
  const nearStart = ({ lat, lon }: Position): Position => ({
    lat,
    lon: lon - 360 * Math.round((lon - start.lon) / 360),
  });
  return {
    route: route.map(nearStart),
    start: nearStart(start),
    destination: nearStart(destination),
  };
}

function extent(values: number[]): { middle: number; span: number } {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  return { middle: (least + most) / 2, span: most - least };
}

/** Fits a trip into a frame, north up and with the same scale both ways. */
export function sketchRoute(places: RoutePlaces, { width, height, padding }: Frame): RouteSketch {
  const { route, start, destination } = unwrapRoute(places);
  const everything = [start, destination, ...route];
  const lats = extent(everything.map(position => position.lat));
  const lons = extent(everything.map(position => position.lon));
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((lats.middle * Math.PI) / 180);

  const metresPerPixel = Math.max(
    Math.max(lons.span * metresPerDegreeEast, NARROWEST_VIEW_M) / Math.max(width - 2 * padding, 1),
    (lats.span * METRES_PER_DEGREE) / Math.max(height - 2 * padding, 1),
  );
  const toPixel = ({ lat, lon }: Position): Pixel => ({
    x: width / 2 + ((lon - lons.middle) * metresPerDegreeEast) / metresPerPixel,
    y: height / 2 - ((lat - lats.middle) * METRES_PER_DEGREE) / metresPerPixel,
  });

  return {
    route: route.map(toPixel),
    start: toPixel(start),
    destination: toPixel(destination),
    metresPerPixel,
  };
}
