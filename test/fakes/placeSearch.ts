import { searchKey } from '../../domain/typedText';

export const MARINA = { label: 'Shilshole Marina', lat: 47.6805, lon: -122.407 };
export const ISLAND = { label: 'Blake Island', lat: 47.5385, lon: -122.493 };

export const fakePlaceSearch = {
  search: (typed: string) =>
    [MARINA, ISLAND]
      .filter(({ label }) => searchKey(label).includes(searchKey(typed)))
      .map(place => ({ ...place, area: 'WA, United States' })),
};
