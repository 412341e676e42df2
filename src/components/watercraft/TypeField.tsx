import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WATERCRAFT_TYPES } from '../../../domain/watercraft/watercraft';
import { Field } from '../form/Field';
import { ChipGroup } from '../ui/Chip';
import { CraftTile } from './CraftTile';
import type { CraftValues } from './craftValues';

export function TypeField(): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<CraftValues>();
  return (
    <Field name="type" label={t('craft.type')}>
      <ChipGroup>
        {WATERCRAFT_TYPES.map(type => (
          <CraftTile
            key={type}
            look={{ ...values, type }}
            label={t(`craft.types.${type}`)}
            selected={values.type === type}
            onPress={() => setFieldValue('type', type)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
