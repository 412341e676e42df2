import { lengthUnitFor, type LengthUnit } from '../../../domain/watercraft/length';
import type { Units } from '../../../domain/units';
import type { Watercraft, WatercraftInput } from '../../../domain/watercraft/watercraft';

/** The form as typed: the length is still text, and anything may be missing. */
export interface CraftValues extends Partial<Omit<WatercraftInput, 'lengthValue'>> {
  lengthValue: string;
  lengthUnit: LengthUnit;
}

export function blankCraft(id: string, units: Units): CraftValues {
  // Formik shows errors only for keys that exist, so each required one is listed.
  return {
    id,
    type: undefined,
    name: '',
    hullColour: '',
    lengthValue: '',
    lengthUnit: lengthUnitFor(units),
  };
}

export function valuesOf(craft: Watercraft): CraftValues {
  return { ...craft, lengthValue: String(craft.lengthValue) };
}
