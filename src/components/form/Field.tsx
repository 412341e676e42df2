import { useField } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRevealFault } from '../../hooks/useRevealFault';
import { AppText } from '../ui/AppText';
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
    <View ref={useRevealFault(!!error)} collapsable={false} style={styles.field}>
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {!!error && <Status icon="alert-circle" colour="danger" label={error} />}
      {!error && !!hint && (
        <AppText variant="caption" colour="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
