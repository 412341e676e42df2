import { searchKey } from '../typedText';

/** Colours that a searcher can name from the air. */
export const PAINTS = {
  white: '#FFFFFF',
  grey: '#8D99A4',
  black: '#1B1F24',
  red: '#D92D20',
  orange: '#F77F14',
  yellow: '#FFD21F',
  green: '#23924A',
  teal: '#12A5A5',
  blue: '#1F6FE5',
  navy: '#16305C',
  purple: '#7B44C4',
  brown: '#8A5A33',
} as const;

const ALSO_KNOWN = {
  gray: PAINTS.grey,
  silver: '#C3CBD2',
  cream: '#F7EFD6',
  tan: '#D2B48C',
  beige: '#E3D5B8',
  gold: '#D9A521',
  lime: '#9BDB2B',
  olive: '#6E7B34',
  turquoise: '#3CCFC4',
  maroon: '#7A1F2B',
  pink: '#F27BB0',
  wood: '#B07C45',
};

const BY_WORD = new Map(Object.entries({ ...PAINTS, ...ALSO_KNOWN }));

/** The paint to draw the owner's own words in: "dark green" is green. Undefined if none is known. */
export function paintFor(words: string | undefined): string | undefined {
  return searchKey(words ?? '')
    .split(' ')
    .map(word => BY_WORD.get(word))
    .find(Boolean);
}
