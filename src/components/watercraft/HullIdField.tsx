import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanHullId, isKnownHullIdForm } from '../../../domain/watercraft/hullId';
import { TextField } from '../form/TextField';

export function HullIdField(): ReactNode {
  const { t } = useTranslation();
  const [{ value = '' }, { touched }] = useField<string | undefined>('hullId');
  const hullId = cleanHullId(value);
  const looksOdd = touched && hullId !== '' && !isKnownHullIdForm(hullId);
  return (
    <TextField
      name="hullId"
      kind="code"
      label={t('craft.hullId')}
      hint={t(looksOdd ? 'craft.hullIdOdd' : 'craft.hullIdHelp')}
    />
  );
}
