import type { Length } from './length';

export const WATERCRAFT_TYPES = [
  'powerboat',
  'sailboat',
  'kayak',
  'canoe',
  'paddleboard',
  'personal_watercraft',
  'other',
] as const;
export type WatercraftType = (typeof WATERCRAFT_TYPES)[number];

export const RADIO_NAMES = {
  handheld_vhf: 'Handheld VHF',
  fixed_vhf: 'Fixed VHF',
  hf: 'MF/HF radio',
  satellite: 'Satellite phone or messenger',
} as const;
export type Radio = keyof typeof RADIO_NAMES;

export const GEAR_NAMES = {
  life_jackets: 'Life jackets',
  flares: 'Flares',
  signal_light: 'Signal light or strobe',
  whistle: 'Whistle or horn',
  mirror: 'Signal mirror',
  immersion_wear: 'Wetsuit or drysuit',
  first_aid_kit: 'First-aid kit',
  food_and_water: 'Food and water',
  bailer: 'Pump or bailer',
  spare_paddle: 'Spare paddle',
  leash: 'Leash',
  anchor: 'Anchor',
  life_raft: 'Life raft or dinghy',
} as const;
export type Gear = keyof typeof GEAR_NAMES;

/** What the owner tells us about a craft. */
export interface WatercraftFacts extends Length {
  type: WatercraftType;
  name: string;
  hullColour: string;
  trimColour?: string;
  hullId?: string;
  registration?: string;
  make?: string;
  model?: string;
  features?: string;
  engine?: string;
  radios?: Radio[];
  callSign?: string;
  mmsi?: string;
  beaconId?: string;
  safetyGear?: Gear[];
  vehicle?: string;
  vehiclePlate?: string;
}

export interface Watercraft extends WatercraftFacts {
  id: string;
  /** Changes with each new photo. The photo itself is stored apart, so lists stay light. */
  photoId?: string;
}

export interface WatercraftInput extends WatercraftFacts {
  id: string;
  /** Base64 to replace the photo, null to remove it, absent to keep it. */
  photo?: string | null;
}

const GEAR_NOT_CARRIED: Record<WatercraftType, Gear[]> = {
  powerboat: ['leash'],
  sailboat: ['leash'],
  kayak: ['life_raft'],
  canoe: ['leash', 'life_raft'],
  paddleboard: ['bailer', 'anchor', 'life_raft'],
  personal_watercraft: ['spare_paddle', 'leash', 'life_raft'],
  other: [],
};

export function canHaveEngine(type: WatercraftType): boolean {
  return type !== 'kayak' && type !== 'canoe' && type !== 'paddleboard';
}

export function radiosFor(type: WatercraftType): Radio[] {
  return canHaveEngine(type)
    ? (Object.keys(RADIO_NAMES) as Radio[])
    : ['handheld_vhf', 'satellite'];
}

export function gearFor(type: WatercraftType): Gear[] {
  return (Object.keys(GEAR_NAMES) as Gear[]).filter(gear => !GEAR_NOT_CARRIED[type].includes(gear));
}
