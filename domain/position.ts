export interface Position {
  lat: number;
  lon: number;
}

/** A fix worse than this is shown as approximate. */
export const PRECISE_WITHIN_M = 100;

const THOUSANDTHS_PER_DEGREE = 60_000;

/** (0, 0) is what a receiver with no fix reports. */
export function isOnEarth({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

function degreesAndMinutes(angle: number, degreeDigits: number): string {
  // Round once, before splitting, so that the minutes can never read 60.000.
  const thousandths = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_PER_DEGREE) / 1000;
  return `${String(degrees).padStart(degreeDigits, '0')} ${minutes.toFixed(3).padStart(6, '0')}`;
}

/** Degrees and decimal minutes, as rescue services take them: "47 32.310N 122 29.580W". */
export function formatPosition({ lat, lon }: Position): string {
  const latitude = degreesAndMinutes(lat, 2) + (lat < 0 ? 'S' : 'N');
  const longitude = degreesAndMinutes(lon, 3) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
