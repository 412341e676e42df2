// Rebuilds the bundled place list from tide stations, which stand in named harbours and bays.
import { writeFileSync } from 'node:fs';
import { stations, type Station } from '@neaps/tide-database';

const OUTPUT = 'src/assets/places.json';

/** Four decimals are about 11 m. */
const rounded = (angle: number): number => Number(angle.toFixed(4));

function areaOf({ country, country_code, region_code }: Station): string {
  const state = ['US', 'CA', 'AU'].includes(country_code) && region_code?.split('-')[1];
  return state ? `${state}, ${country}` : country;
}

const usable = stations.filter(({ kind, license }) => kind === 'tide' && license.commercial_use);

const byArea: Record<string, [name: string, lat: number, lon: number][]> = {};
for (const station of usable) {
  const area = areaOf(station);
  byArea[area] ??= [];
  byArea[area].push([station.name, rounded(station.latitude), rounded(station.longitude)]);
}

writeFileSync(OUTPUT, `${JSON.stringify(byArea)}\n`);
console.log(`Wrote ${usable.length} places to ${OUTPUT}`);
