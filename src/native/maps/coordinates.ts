import type { Position } from '../../../domain/position';

/** GeoJSON's order: longitude, then latitude. */
type Coordinates = number[];

/** About 200 m, so that a boat that has not moved still has some water around it. */
const MARGIN_DEGREES = 0.002;

export function toCoordinates({ lat, lon }: Position): Coordinates {
  return [lon, lat];
}

/** A map dragged round the world reports longitudes beyond ±180. */
export function fromCoordinates([lon, lat]: Coordinates): Position {
  return { lat, lon: lon - 360 * Math.round(lon / 360) };
}

export function boundsAround(positions: Position[]): { ne: Coordinates; sw: Coordinates } {
  const lats = positions.map(position => position.lat);
  const lons = positions.map(position => position.lon);
  return {
    ne: [Math.max(...lons) + MARGIN_DEGREES, Math.max(...lats) + MARGIN_DEGREES],
    sw: [Math.min(...lons) - MARGIN_DEGREES, Math.min(...lats) - MARGIN_DEGREES],
  };
}
