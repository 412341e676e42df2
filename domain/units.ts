export const UNITS = ['metric', 'imperial'] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

export function unitsForRegion(region: string): Units {
  return region === 'US' ? 'imperial' : 'metric';
}

/** "8 m", "2.4 km", "26 ft", "12 mi". */
export function formatDistance(metres: number, units: Units): string {
  const [small, smallUnit, large, largeUnit] =
    units === 'metric'
      ? [Math.round(metres), 'm', metres / 1000, 'km']
      : [Math.round(metres / METRES_PER_FOOT), 'ft', metres / METRES_PER_MILE, 'mi'];
  if (small < 1000) return `${small} ${smallUnit}`;
  return `${Number(large.toFixed(large < 10 ? 1 : 0))} ${largeUnit}`;
}
