import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanLine } from '../../../domain/typedText';
import { LENGTH_UNITS, parseLength, type LengthUnit } from '../../../domain/watercraft/length';
import { TextField } from '../form/TextField';
import { Chip, ChipGroup } from '../ui/Chip';
import type { CraftValues } from './craftValues';

export function LengthField(): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<CraftValues>();
  const typed = parseLength(cleanLine(values.lengthValue), values.lengthUnit);

  // A unit in the text would win over the one tapped, so only the number is kept.
  const choose = (lengthUnit: LengthUnit): unknown =>
    setValues({
      ...values,
      lengthUnit,
      lengthValue: String(typed?.lengthValue ?? values.lengthValue),
    });

  return (
    <TextField
      name="lengthValue"
      label={t('craft.length')}
      placeholder={t(`craft.lengthExample.${values.lengthUnit}`)}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      beside={
        <ChipGroup>
          {LENGTH_UNITS.map(unit => (
            <Chip
              key={unit}
              label={unit}
              spokenLabel={t(`craft.unitNames.${unit}`)}
              selected={unit === (typed ?? values).lengthUnit}
              onPress={() => choose(unit)}
            />
          ))}
        </ChipGroup>
      }
    />
  );
}
