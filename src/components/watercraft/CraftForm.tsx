import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { watercraftSchema } from '../../../domain/watercraft/schema';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useServices, useUser } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { useUnits } from '../../hooks/usePreferences';
import { ConnectionBanner } from '../ConnectionBanner';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ColourField } from './ColourField';
import { CraftPreview } from './CraftPreview';
import { blankCraft, valuesOf } from './craftValues';
import { DeleteCraftButton } from './DeleteCraftButton';
import { HullIdField } from './HullIdField';
import { LengthField } from './LengthField';
import { PhotoField } from './PhotoField';
import { SearcherDetails } from './SearcherDetails';
import { TypeField } from './TypeField';

export function CraftForm({
  craft,
  onDone,
}: {
  craft?: Watercraft;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { account } = useUser();
  const units = useUnits();
  const [initialValues] = useState(() =>
    craft ? valuesOf(craft) : blankCraft(device.newId(), units),
  );
  const form = useForm({
    initialValues,
    schema: watercraftSchema,
    save: account.saveWatercraft,
    onDone,
  });

  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={t('craft.save')} />}>
        <ConnectionBanner />
        <Card>
          <TypeField />
          <TextField name="name" kind="name" label={t('craft.name')} hint={t('craft.nameHint')} />
          <LengthField />
        </Card>
        <Card>
          <ColourField name="hullColour" />
          <ColourField name="trimColour" />
        </Card>
        <CraftPreview />
        <Card>
          <HullIdField />
          <TextField name="registration" kind="code" label={t('craft.registration')} />
        </Card>
        <PhotoField saved={craft} />
        <SearcherDetails />
        {craft && <DeleteCraftButton craft={craft} onDeleted={form.leave} />}
      </Screen>
    </FormikProvider>
  );
}
