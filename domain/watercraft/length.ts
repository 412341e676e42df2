import { METRES_PER_FOOT, type Units } from '../units';

export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export interface Length {
  lengthValue: number;
  lengthUnit: LengthUnit;
}

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const FEET = String.raw`(?:'|ft\.?|foot|feet)`;
const INCHES = String.raw`(?:"|''|in\.?|inch|inches)`;

const BARE = new RegExp(`^${NUMBER}$`);
const IN_METRES = new RegExp(`^${NUMBER}[ -]?(?:m\\.?|met(?:re|er)s?)$`);
const IN_CENTIMETRES = new RegExp(`^${NUMBER} ?cm$`);
const IN_FEET = new RegExp(`^${NUMBER}[ -]?${FEET}(?:[ ,-]*${NUMBER} ?${INCHES}?)?$`);

function length(value: number, lengthUnit: LengthUnit): Length {
  return { lengthValue: Number(value.toFixed(2)), lengthUnit };
}

/** Reads `5,2`, `5.2 m`, `520 cm`, `17'` or `17' 6"`. A unit that was typed beats `assumedUnit`. */
export function parseLength(typed: string, assumedUnit: LengthUnit): Length | undefined {
  const text = typed
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/ ?½| 1\/2/, '.5')
    .normalize('NFKC')
    .replace(/(\d),(\d)/, '$1.$2')
    .toLowerCase();

  if (BARE.test(text)) return length(parseFloat(text), assumedUnit);
  if (IN_METRES.test(text)) return length(parseFloat(text), 'm');
  if (IN_CENTIMETRES.test(text)) return length(parseFloat(text) / 100, 'm');

  const [, feet, inches = '0'] = IN_FEET.exec(text) ?? [];
  if (feet === undefined || Number(inches) >= 12) return undefined;
  return length(Number(feet) + Number(inches) / 12, 'ft');
}

/** "17 ft" in the unit it was entered in, or converted to `unit` to one decimal. */
export function formatLength({ lengthValue, lengthUnit }: Length, unit = lengthUnit): string {
  if (unit === lengthUnit) return `${lengthValue} ${unit}`;
  const converted = unit === 'm' ? lengthValue * METRES_PER_FOOT : lengthValue / METRES_PER_FOOT;
  return `${Number(converted.toFixed(1))} ${unit}`;
}

export function lengthUnitFor(units: Units): LengthUnit {
  return units === 'metric' ? 'm' : 'ft';
}
