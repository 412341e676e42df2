/** @jsxImportSource preact */
import type { VNode } from 'preact';

const CIRCLE = 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20';

const PATHS = {
  back: 'M20 12H4m6-6-6 6 6 6',
  boat: 'M3 16h18l-3 5H6zM11 16V3l8 9h-8',
  check: `${CIRCLE}M7.5 12.5l3 3 6-7`,
  clock: `${CIRCLE}M12 7v5l3 3`,
  list: 'M4 6h16M4 12h16M4 18h16',
  mail: 'M3 5h18v14H3zM3 7l9 6 9-6',
  phone: 'M4 3h4l2 5-2.5 2a13 13 0 0 0 6.5 6.5L16 14l5 2v4l-1 1A17 17 0 0 1 3 4z',
  pin: 'M12 22c-4-4-7-8-7-12a7 7 0 0 1 14 0c0 4-3 8-7 12zM12 8a2 2 0 1 0 0 4 2 2 0 0 0 0-4',
  warning: 'M12 3 2 21h20zM12 10v4M12 17.5v.1',
};

export type IconName = keyof typeof PATHS;

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={PATHS[name]} />
    </svg>
  );
}
