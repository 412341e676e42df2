import { useField } from 'formik';
import type { ReactNode } from 'react';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Layout';
import { Status } from '../ui/Status';

export interface FieldProps {
  /** The formik value whose error is shown. */
  name: string;
  label?: string;
  hint?: string;
}

export function useFieldError(name: string): string | undefined {
  const [, { touched, error }] = useField(name);
  return touched ? error : undefined;
}

export function Field({
  name,
  label,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const error = useFieldError(name);
  return (
    <Stack gap={6}>
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {!!error && <Status icon="alert-circle" colour="danger" label={error} />}
      {!error && !!hint && (
        <AppText variant="caption" colour="muted">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}
