import * as yup from 'yup';
import { cleanedText, emailField } from './fields';
import { withoutSpacesOrDashes } from './typedText';

const CODE_FORM = 'Enter the 6-digit code from the e-mail.';

export const codeRequestSchema = yup.object({
  email: emailField().required('Enter your e-mail address.'),
});

export const codeAnswerSchema = codeRequestSchema.shape({
  code: cleanedText('The code', withoutSpacesOrDashes)
    .matches(/^\d{6}$/, CODE_FORM)
    .required(CODE_FORM),
});
