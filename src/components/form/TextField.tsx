import { useField } from 'formik';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Inline, Stack } from '../ui/Layout';
import { Field, useFieldError, type FieldProps } from './Field';
import { Input } from './Input';

const KEYBOARDS = {
  sentence: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  digits: { keyboardType: 'number-pad' },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps, TextInputProps {
  label: string;
  kind?: keyof typeof KEYBOARDS;
  /** Shown to the right of the input. */
  beside?: ReactNode;
}

export function TextField({
  name,
  label,
  hint,
  kind = 'sentence',
  beside,
  ...input
}: Props): ReactNode {
  const [{ value }, , { setValue, setTouched }] = useField<string | undefined>(name);
  return (
    <Field name={name} label={label} hint={hint}>
      <Inline gap={8}>
        <Stack fill>
          <Input
            aria-label={label}
            value={value ?? ''}
            onChangeText={text => setValue(text)}
            onBlur={() => setTouched(true)}
            invalid={useFieldError(name) !== undefined}
            {...KEYBOARDS[kind]}
            {...input}
          />
        </Stack>
        {beside}
      </Inline>
    </Field>
  );
}
