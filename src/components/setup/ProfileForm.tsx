import { FormikProvider } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { profileSchema, type Profile } from '../../../domain/profile';
import { useUser } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { useHomeRegion, useUnits } from '../../hooks/usePreferences';
import { inBackground } from '../../services/inBackground';
import { ConnectionBanner } from '../ConnectionBanner';
import { PhoneField } from '../form/PhoneField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';

export function ProfileForm({
  profile,
  onDone,
}: {
  profile: Profile | null;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const region = useHomeRegion();
  const { account, email, preferences } = useUser();
  const units = useUnits();
  const isDraft = profile === null;
  const [initialValues] = useState(() =>
    profile
      ? { ...profile, phone: formatPhone(profile.phone, region), region }
      : {
          fullName: '',
          address: '',
          phone: '',
          email,
          ...preferences.getState().profileDraft,
          units,
          region,
        },
  );
  const form = useForm({
    initialValues,
    schema: profileSchema,
    save: account.saveProfile,
    onDone,
    askBeforeLeaving: !isDraft,
  });

  const profileDraft = isDraft ? form.values : undefined;
  useEffect(() => {
    void inBackground(preferences.set({ profileDraft }));
  }, [preferences, profileDraft]);

  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={t('profile.save')} />}>
        <ConnectionBanner />
        <Card>
          <TextField
            name="fullName"
            kind="name"
            autoComplete="name"
            label={t('profile.fullName')}
          />
          <PhoneField autoComplete="tel" label={t('profile.phone')} hint={t('profile.phoneHint')} />
          <TextField name="email" kind="email" autoComplete="email" label={t('profile.email')} />
          <TextField
            name="address"
            kind="name"
            multiline
            autoComplete="street-address"
            label={t('profile.address')}
            hint={t('profile.addressHint')}
          />
        </Card>
      </Screen>
    </FormikProvider>
  );
}
