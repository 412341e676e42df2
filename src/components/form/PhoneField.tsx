import { useFormikContext } from 'formik';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone, mobileNumber } from '../../../domain/phone';
import { TextField } from './TextField';

/** Shows which country the number was read in, since the same digits can be a mobile in two. */
export function PhoneField({
  hint,
  ...field
}: Omit<ComponentProps<typeof TextField>, 'name'>): ReactNode {
  const { t } = useTranslation();
  const { phone, region } = useFormikContext<{ phone: string; region: string }>().values;
  const e164 = mobileNumber(phone, region);
  const reading = e164 && t('form.readAs', { number: formatPhone(e164, undefined) });
  return <TextField name="phone" kind="phone" hint={reading ?? hint} {...field} />;
}
