import { isOnEarth, type Position } from './position';
import { cleanLine } from './typedText';

const DECIMAL = String.raw`\d+(?:\.\d+)?`;
/** Degrees, then perhaps minutes, then perhaps seconds. Only the last may have decimals. */
const ANGLE = String.raw`((?:\d+ ){0,2}${DECIMAL})`;

const SIGNED = new RegExp(`^([+-]?${DECIMAL}) ?, ?([+-]?${DECIMAL})$`);
// With no comma both need decimals, or a half-typed "47 32.310" would read as a position.
const SIGNED_NO_COMMA = /^([+-]?\d+\.\d+) ([+-]?\d+\.\d+)$/;
const LETTER_LAST = new RegExp(`^${ANGLE} ?[NS][ ,]*${ANGLE} ?[EW]$`);
const LETTER_FIRST = new RegExp(`^[NS] ?${ANGLE}[ ,]*[EW] ?${ANGLE}$`);

function tidy(typed: string): string {
  const text = cleanLine(typed.replace(/[°º˚'‘’′"“”″()]/g, ' '))
    .replace(/[−–]/g, '-')
    .replace(/[;/]/g, ', ')
    .toUpperCase();
  const hasDecimalCommas = !text.includes('.') && text.match(/\d,\d/g)?.length === 2;
  return cleanLine(hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text);
}

function toDegrees(angle: string, negative: boolean): number {
  const [degrees, minutes = 0, seconds = 0] = angle.split(' ').map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (negative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function read(text: string): Position | undefined {
  const signed = SIGNED.exec(text) ?? SIGNED_NO_COMMA.exec(text);
  // Without a decimal point, "47,53" is a latitude half typed and not two whole degrees.
  if (signed && text.includes('.')) return { lat: Number(signed[1]), lon: Number(signed[2]) };

  // Coast guard notices write 47-32.310N.
  const spaced = text.replace(/(\d)-(?=\d)/g, '$1 ');
  const [, lat, lon] = LETTER_LAST.exec(spaced) ?? LETTER_FIRST.exec(spaced) ?? [];
  if (!lat) return undefined;
  return { lat: toDegrees(lat, text.includes('S')), lon: toDegrees(lon, text.includes('W')) };
}

/** Reads a position as maps, chart plotters and our own texts write it. Latitude comes first. */
export function parsePosition(typed: string): Position | undefined {
  const position = read(tidy(typed));
  return position && isOnEarth(position) ? position : undefined;
}
