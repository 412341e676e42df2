const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';

// Territories count where their mobile numbers share the country's dialling code.
const REGIONS_BY_NUMBER = {
  '911': 'US CA PR VI GU AS MP',
  '999': 'GB GG IM JE',
  '000': 'AU CC CX',
  '111': 'NZ',
  '112': `${EU} AX`,
};

/** Undefined where we do not know it, since a wrong number is worse than none. */
export function emergencyNumber(region: string | undefined): string | undefined {
  return Object.entries(REGIONS_BY_NUMBER).find(([, regions]) =>
    regions.split(' ').includes(region ?? ''),
  )?.[0];
}
