import * as yup from 'yup';
import { cleanedText, idField, lineField } from '../fields';
import { LIMITS } from '../limits';
import { cleanLine, withoutSpacesOrDashes } from '../typedText';
import { cleanHullId } from './hullId';
import { LENGTH_UNITS, parseLength } from './length';
import { gearFor, radiosFor, WATERCRAFT_TYPES, type WatercraftInput } from './watercraft';

/** The fields that join the texts are kept short enough for a text to fit six parts. */
export const CRAFT_FIELD_LENGTHS = {
  colour: 20,
  hullId: 20,
  registration: 20,
  make: 24,
  model: 24,
  callSign: 12,
  plate: 20,
  description: 120,
} as const;

const LONGEST = { m: 100, ft: 330 } as const;
const LENGTH_FORM = `Enter a length like 5.2 m or 17' 6".`;

const inCapitals = (typed: string): string => cleanLine(typed).toUpperCase();
const inLowerCase = (typed: string): string => cleanLine(typed).toLowerCase();
const asCode = (typed: string): string => withoutSpacesOrDashes(typed).toUpperCase();

function choice<Value extends string>(
  values: readonly Value[],
  message: string,
): yup.StringSchema<Value> {
  return yup.string<Value>().typeError(message).oneOf(values, message).required(message);
}

function checklist<Value extends string>(
  name: string,
  values: Value[],
): yup.Schema<Value[] | undefined> {
  const message = `${name} must be a list from: ${values.join(', ')}.`;
  return yup
    .array(choice(values, message))
    .typeError(message)
    .transform(list => (Array.isArray(list) ? [...new Set(list)] : (list ?? undefined)));
}

export const watercraftSchema: yup.ObjectSchema<WatercraftInput> = yup
  .object({
    id: idField('id'),
    type: choice(WATERCRAFT_TYPES, 'Choose the type of watercraft.'),
    name: lineField('The name', LIMITS.nameLength).required('Give it a name. Any will do.'),
    lengthValue: yup
      .number()
      .typeError(LENGTH_FORM)
      // Text that parseLength could not read must not be guessed at: yup reads "17 6" as 176.
      .transform((_, typed) => (typeof typed === 'number' ? typed : NaN))
      .required(LENGTH_FORM)
      .positive(LENGTH_FORM)
      .when('lengthUnit', ([unit], field) =>
        field.max(
          unit === 'm' ? LONGEST.m : LONGEST.ft,
          `The length can be at most ${LONGEST.m} m or ${LONGEST.ft} ft.`,
        ),
      ),
    lengthUnit: choice(LENGTH_UNITS, 'Choose metres or feet.'),
    hullColour: lineField('The hull colour', CRAFT_FIELD_LENGTHS.colour, inLowerCase).required(
      'Choose the hull colour.',
    ),
    trimColour: lineField('The trim colour', CRAFT_FIELD_LENGTHS.colour, inLowerCase),
    hullId: lineField('The hull ID', CRAFT_FIELD_LENGTHS.hullId, cleanHullId),
    registration: lineField('The registration', CRAFT_FIELD_LENGTHS.registration, inCapitals),
    make: lineField('The make', CRAFT_FIELD_LENGTHS.make),
    model: lineField('The model', CRAFT_FIELD_LENGTHS.model),
    features: lineField('The features', CRAFT_FIELD_LENGTHS.description),
    engine: lineField('The engine', CRAFT_FIELD_LENGTHS.description),
    radios: checklist('radios', radiosFor('other')),
    callSign: lineField('The call sign', CRAFT_FIELD_LENGTHS.callSign, asCode),
    mmsi: cleanedText('The MMSI', asCode).matches(/^\d{9}$/, 'An MMSI has 9 digits.'),
    beaconId: cleanedText('The beacon ID', asCode).matches(
      /^([0-9A-F]{15}|[0-9A-F]{23})$/,
      'A beacon ID has 15 or 23 characters, using 0 to 9 and A to F.',
    ),
    safetyGear: checklist('safetyGear', gearFor('other')),
    vehicle: lineField('The vehicle', CRAFT_FIELD_LENGTHS.description),
    vehiclePlate: lineField('The plate', CRAFT_FIELD_LENGTHS.plate, inCapitals),
    photo: yup.string().typeError('photo must be base64 text.').nullable(),
  })
  .transform(craft => ({
    ...craft,
    ...parseLength(cleanLine(`${craft?.lengthValue}`), craft?.lengthUnit),
  }));
