import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAINTS } from '../../../domain/watercraft/paint';
import type { Colours } from '../../theme/colours';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Chip, ChipGroup } from '../ui/Chip';

const FOUR_COLUMN_WIDTH = 320;

export function ColourField({ name }: { name: 'hullColour' | 'trimColour' }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themedStyles);
  const { width, fontScale } = useWindowDimensions();
  const [{ value = '' }, , { setValue }] = useField<string | undefined>(name);
  const [ownWords, setOwnWords] = useState(Object.keys(PAINTS).includes(value) ? '' : value);

  function choose(colour: string, typed: string): void {
    setOwnWords(typed);
    void setValue(colour);
  }

  return (
    <Field name={name} label={t(`craft.${name}.label`)}>
      <ChipGroup>
        {Object.entries(PAINTS).map(([colour, backgroundColor]) => (
          <Chip
            key={colour}
            label={colour}
            spokenLabel={t(`craft.${name}.swatch`, { colour })}
            selected={value === colour}
            onPress={() => choose(value === colour ? '' : colour, '')}
            picture={<View style={[styles.swatch, { backgroundColor }]} />}
            columns={width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 2}
          />
        ))}
      </ChipGroup>
      <Input
        aria-label={t(`craft.${name}.own`)}
        placeholder={t('craft.ownColour')}
        autoCapitalize="none"
        value={ownWords}
        onChangeText={typed => choose(typed, typed)}
      />
    </Field>
  );
}

const themedStyles = (colours: Colours) =>
  StyleSheet.create({
    swatch: {
      alignSelf: 'stretch',
      height: 22,
      borderRadius: RADIUS - 4,
      borderWidth: 1,
      borderColor: colours.outline,
    },
  });
