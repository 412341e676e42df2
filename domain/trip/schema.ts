import * as yup from 'yup';
import { flagField, idField, instantField, lineField, paragraphsField } from '../fields';
import { LIMITS } from '../limits';
import type { Clock } from '../time';
import { returnTimeRefusal } from './timeline';
import type { Place, PlanChoices, TripEnd, TripPlan } from './trip';

const PEOPLE_RANGE = `People aboard must be a whole number from 1 to ${LIMITS.peopleAboard}.`;

function angleField(name: string, bound: number): yup.NumberSchema<number> {
  const message = `${name} must be a number from -${bound} to ${bound}.`;
  return yup.number().typeError(message).min(-bound, message).max(bound, message).required(message);
}

const placeNameField = lineField('The place name', LIMITS.nameLength);

export const pinNameSchema = yup.object({ label: placeNameField });

const placeSchema: yup.ObjectSchema<Place> = yup.object({
  label: placeNameField.required('Give this place a name.'),
  lat: angleField('Latitude', 90),
  lon: angleField('Longitude', 180),
});

function placeField(message: string): yup.ISchema<Place> {
  return placeSchema.typeError(message).default(undefined).required(message);
}

export const planChoicesSchema: yup.ObjectSchema<PlanChoices> = yup.object({
  watercraftId: idField('watercraftId'),
  start: placeField('Choose where you start.'),
  destination: placeField('Choose where you are going.'),
  expectedReturnAt: instantField('expectedReturnAt').required('Choose when you will be back.'),
  peopleAboard: yup
    .number()
    .typeError(PEOPLE_RANGE)
    .integer(PEOPLE_RANGE)
    .min(1, PEOPLE_RANGE)
    .max(LIMITS.peopleAboard, PEOPLE_RANGE)
    .required(PEOPLE_RANGE),
  notes: paragraphsField('Notes', LIMITS.notesLength),
});

/** The choices on New Plan, where the return time must also be in range right now. */
export function newPlanSchema(clock: Clock): yup.ObjectSchema<PlanChoices> {
  return planChoicesSchema.test('returnTime', ({ expectedReturnAt }, { createError }) => {
    const refusal = returnTimeRefusal(Date.parse(expectedReturnAt), clock.now(), clock.now());
    return !refusal || createError({ path: 'expectedReturnAt', message: refusal.message });
  });
}

export const tripPlanSchema: yup.ObjectSchema<TripPlan> = planChoicesSchema.shape({
  id: idField('id'),
  submittedAt: instantField('submittedAt').required('submittedAt is missing.'),
  timeZone: lineField('timeZone', LIMITS.nameLength).required('timeZone is missing.'),
});

export const tripEndSchema: yup.ObjectSchema<TripEnd> = yup.object({
  tripId: idField('tripId'),
  endedAt: instantField('endedAt').required('endedAt is missing.'),
  cancelled: flagField('cancelled'),
  expectedReturnAt: instantField('expectedReturnAt'),
});
