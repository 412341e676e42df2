import { formatLength } from './length';
import type { WatercraftFacts, WatercraftType } from './watercraft';

const TYPE_WORDS: Record<WatercraftType, string> = {
  powerboat: 'powerboat',
  sailboat: 'sailboat',
  kayak: 'kayak',
  canoe: 'canoe',
  paddleboard: 'paddleboard',
  personal_watercraft: 'personal watercraft',
  other: 'watercraft',
};

/** What a searcher sees from a distance: `17 ft yellow kayak with black trim, "Otter"`. */
export function describeLook(craft: WatercraftFacts): string {
  const { hullColour, trimColour, make, model, type, name } = craft;
  const outline = [formatLength(craft), hullColour, make, model, TYPE_WORDS[type]].filter(Boolean);
  const trim = trimColour && trimColour !== hullColour ? ` with ${trimColour} trim` : '';
  return `${outline.join(' ')}${trim}, "${name}"`;
}

function describeNumbers({ hullId, registration }: WatercraftFacts): string[] {
  if (hullId && registration) return [`Hull ID ${hullId}, reg ${registration}`];
  if (hullId) return [`Hull ID ${hullId}`];
  return registration ? [`Reg ${registration}`] : [];
}

/** The craft as contacts read it everywhere: its look, then its numbers if it has any. */
export function describeWatercraft(craft: WatercraftFacts): string[] {
  return [describeLook(craft), ...describeNumbers(craft)];
}
