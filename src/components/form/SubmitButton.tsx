import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../ui/Button';
import { Status } from '../ui/Status';

/** Says why the form did not go through, since the field at fault may be off screen. */
export function SubmitButton({ label }: { label: string }): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting, status, submitCount, submitForm } = useFormikContext();
  const faults = submitCount > 0 ? Object.keys(errors).length : 0;
  const problem = faults > 0 ? t('form.faults', { count: faults }) : status;
  useAnnouncement(problem);

  return (
    <>
      {!!problem && <Status icon="alert-circle" colour="danger" label={problem} />}
      <Button label={label} disabled={isSubmitting} onPress={submitForm} />
    </>
  );
}
