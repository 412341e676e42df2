import { getDistance } from 'geolib';
import { LIMITS } from '../../domain/limits';
import { formatPosition, type Position } from '../../domain/position';
import { parsePosition } from '../../domain/typedPosition';
import { searchKey } from '../../domain/typedText';
import placesByArea from '../assets/places.json';
import type { FoundPlace, PlaceSearch } from '../types/location';

const MOST_RESULTS = 20;

interface IndexedPlace {
  place: FoundPlace;
  key: string;
}

/** The list spells each harbour its own country's way. */
const keyOf = (text: string): string => searchKey(text).replace(/harbour?|harbor/g, 'harbo');

function buildIndex(): IndexedPlace[] {
  return Object.entries(placesByArea).flatMap(([area, rows]) =>
    rows.map(([name, lat, lon]) => ({
      place: {
        label: String(name).slice(0, LIMITS.nameLength),
        area,
        lat: Number(lat),
        lon: Number(lon),
      },
      key: ` ${keyOf(`${name} ${area.split(',')[0]}`)}`,
    })),
  );
}

function nearestFirst(places: FoundPlace[], near: Position): FoundPlace[] {
  return places
    .map(place => ({ ...place, distanceM: getDistance(near, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

export function createPlaceSearch(): PlaceSearch {
  // Built on first use, to keep it out of start-up and background launches.
  let index: IndexedPlace[] | undefined;

  function named(typed: string): FoundPlace[] {
    const wordStarts = keyOf(typed)
      .split(' ')
      .filter(Boolean)
      .map(word => ` ${word}`);
    if (wordStarts.length === 0) return [];
    index ??= buildIndex();
    return index
      .filter(({ key }) => wordStarts.every(start => key.includes(start)))
      .map(({ place }) => place)
      .sort((a, b) => a.label.length - b.label.length);
  }

  return {
    search(typed, near) {
      const position = parsePosition(typed);
      const found = position ? [{ ...position, label: formatPosition(position) }] : named(typed);
      return (near ? nearestFirst(found, near) : found).slice(0, MOST_RESULTS);
    },
  };
}
