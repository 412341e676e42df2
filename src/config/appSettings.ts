import * as yup from 'yup';

/** These ship inside the app, so none of them may be a secret. */
export interface AppSettings {
  firebaseProjectId: string;
  firebaseApiKey: string;
  functionsUrl: string;
  siteUrl: string;
  /** Without one, positions are shown without a map. */
  mapboxToken?: string;
}

/** Every value to fill in in app-settings.example.json holds this. */
const PLACEHOLDER = 'YOUR_';

function text(): yup.StringSchema<string | undefined> {
  return yup
    .string()
    .typeError('${path} must be text')
    .trim()
    .transform(value => value || undefined)
    .test('filled-in', "${path} is still the example's", value => !value?.includes(PLACEHOLDER));
}

function requiredText(): yup.StringSchema<string> {
  return text().required('${path} is missing');
}

function address(): yup.StringSchema<string> {
  return requiredText()
    .transform(value => (typeof value === 'string' ? value.replace(/\/+$/, '') : value))
    .matches(/^https:\/\/\S+$/, '${path} must start with https://');
}

const schema: yup.ObjectSchema<AppSettings> = yup.object({
  firebaseProjectId: requiredText(),
  firebaseApiKey: requiredText(),
  functionsUrl: address(),
  siteUrl: address(),
  mapboxToken: text().matches(/^pk\./, '${path} must be a public token, starting with pk.'),
});

/** Throws an error that names every setting that is missing or wrong. */
export function readAppSettings(file: unknown): AppSettings {
  try {
    return schema.validateSync(file, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    throw new Error(`Due Ashore cannot start. In app-settings.json: ${error.errors.join('; ')}`);
  }
}
