/** How places are marked, on the map and in its key. */
export const MAP_DOTS = {
  start: { radius: 6, fill: 'success', ring: 'card' },
  destination: { radius: 6, fill: 'card', ring: 'text' },
  last: { radius: 8, fill: 'primary', ring: 'card' },
  pin: { radius: 10, fill: 'primary', ring: 'card' },
} as const;

export type MapDotKind = keyof typeof MAP_DOTS;
