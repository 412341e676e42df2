import type { WatercraftType } from '../../domain/watercraft/watercraft';

/** SVG paths of a side view, bow to the right, in a 160 by 100 box with the water at 74. */
interface CraftShape {
  hull: string;
  trim: string;
  /** Sails and glass. */
  pale?: string;
  /** Crew, seats and engines. */
  dark?: string;
  /** Masts, paddles and limbs. */
  lines?: string;
}

const head = (x: number, y: number): string => `M${x - 5} ${y}a5 5 0 1 0 10 0a5 5 0 1 0 -10 0Z`;

export const CRAFT_SHAPES: Record<WatercraftType, CraftShape> = {
  powerboat: {
    hull: 'M24 56L148 47Q140 72 116 80H26Z',
    trim: 'M24 56L148 47L145.2 54L24.5 62Z',
    pale: 'M62 54L66 35H92L108 51Z',
    dark: 'M12 50q0-4 4-4h7v16h-2v18h-6V62h-3ZM58 31h38l2 4H58Z',
    lines: 'M82 35V52',
  },
  sailboat: {
    hull: 'M30 62L134 60Q126 78 108 81H44Q33 75 30 62Z',
    trim: 'M30 62L134 60L131.6 64.8L31.4 66.8Z',
    pale: 'M78 7V55H40Q64 36 78 7ZM85 11Q112 32 126 55H85Z',
    lines: 'M81.5 6V61',
  },
  kayak: {
    hull: 'M6 60Q44 64 80 62Q116 63 154 58Q134 80 80 80Q26 80 6 60Z',
    trim: 'M6 60Q44 62 80 60Q116 61 154 58L149 63Q116 67 80 66Q44 67 11 64.5Z',
    dark: `${head(78, 33)}M71 62V46q0-6 7-6t7 6v16ZM104 30l10-10 4 5-12 8Z`,
    lines: 'M60 60L108 30M80 45L94 39',
  },
  canoe: {
    hull: 'M12 50Q30 61 80 61Q130 61 148 50Q152 76 128 80H32Q8 76 12 50Z',
    trim: 'M12 50Q30 60 80 60Q130 60 148 50L148.3 55Q130 65 80 65Q30 65 11.7 55Z',
    dark: `${head(52, 31)}M45 60V44q0-6 7-6t7 6v17Z${head(106, 31)}M99 61V44q0-6 7-6t7 6v16Z`,
    lines: 'M70 32L64 62M55 43L68 40M124 32L118 60M109 43L122 40',
  },
  paddleboard: {
    hull: 'M16 65H116Q136 65 148 60Q146 77 116 78H22Q14 76 16 65Z',
    trim: 'M16 65H116Q136 65 148 60L147 64Q134 69 116 69H15.8Z',
    dark: `${head(78, 14)}M72 44V26q0-5 6-5t6 5v18ZM99 54l5-1 3 12h-7Z`,
    lines: 'M75 43L72 64M81 43L85 64M95 16L102 56M81 25L95 19M81 30L98 35',
  },
  personal_watercraft: {
    hull: 'M28 62L78 58L90 44Q120 46 138 60Q130 78 106 80H30Z',
    trim: 'M28.3 64L138 60L135 65.5L28.9 69.5Z',
    dark: `${head(74, 22)}M40 61v-6q0-4 5-4h14l5-18q2-5 8-4t5 7l-4 15h11l-6 8Z`,
    lines: 'M73 34L88 38M87 35L94 45',
  },
  other: {
    hull: 'M26 55Q84 60 138 49Q134 76 112 80H32Z',
    trim: 'M26 55Q84 60 138 49L136.9 55Q84 66 27.4 61Z',
    pale: 'M36 30L56 36L36 42Z',
    lines: 'M35 28V55M72 44L88 57',
  },
};

export const WATER = `M-320 74${'q10-4 20 0t20 0'.repeat(20)}V200H-320Z`;
