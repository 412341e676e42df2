import * as yup from 'yup';
import { emailField, lineField, paragraphsField } from './fields';
import { LIMITS } from './limits';
import { mobileField, regionField } from './phone';
import { UNITS, type Units } from './units';

export interface Profile {
  fullName: string;
  address: string;
  /** E.164. */
  phone: string;
  email: string;
  units: Units;
}

export type ProfileInput = Profile & { region?: string };

const UNITS_FORM = 'Choose metric or imperial units.';

export const profileSchema: yup.ObjectSchema<ProfileInput> = yup.object({
  fullName: lineField('Your name', LIMITS.nameLength).required('Enter your full name.'),
  address: paragraphsField('The address', LIMITS.addressLength).required('Enter your address.'),
  phone: mobileField(),
  email: emailField().required('Enter your e-mail address.'),
  units: yup.string().typeError(UNITS_FORM).oneOf(UNITS, UNITS_FORM).required(UNITS_FORM),
  region: regionField(),
});
