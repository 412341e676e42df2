import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { contactSchema, type Contact } from '../../../domain/contact';
import { formatPhone } from '../../../domain/phone';
import { useServices, useUser } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useForm } from '../../hooks/useForm';
import { useHomeRegion } from '../../hooks/usePreferences';
import type { ImportedContact } from '../../types/routes';
import { ConnectionBanner } from '../ConnectionBanner';
import { PhoneField } from '../form/PhoneField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';

interface Props {
  contact?: Contact;
  imported?: ImportedContact;
  onDone: () => void;
}

export function ContactForm({ contact, imported, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { account } = useUser();
  const confirm = useConfirm();
  const region = useHomeRegion();
  const [initialValues] = useState(() =>
    contact
      ? { ...contact, phone: formatPhone(contact.phone, region), region }
      : { id: device.newId(), name: '', phone: '', ...imported, region },
  );
  const form = useForm({ initialValues, schema: contactSchema, save: account.saveContact, onDone });

  async function remove({ id, name }: Contact): Promise<void> {
    if (!(await confirm(t('deleteNamed', { name }), t('contacts.deleteBody'), t('action.delete'))))
      return;
    await account.deleteContact(id);
    form.leave();
  }

  return (
    <FormikProvider value={form}>
      <Screen footer={<SubmitButton label={t('contacts.save')} />}>
        <ConnectionBanner />
        <Card>
          <TextField name="name" kind="name" autoComplete="off" label={t('contacts.name')} />
          <PhoneField
            autoComplete="off"
            label={t('contacts.phone')}
            hint={t('contacts.phoneHint')}
          />
          <TextField
            name="email"
            kind="email"
            autoComplete="off"
            label={t('contacts.email')}
            hint={t('contacts.emailHint')}
          />
        </Card>
        {contact ? (
          <Button
            kind="danger"
            icon="trash-outline"
            label={t('contacts.delete')}
            onPress={() => remove(contact)}
          />
        ) : (
          <AppText colour="muted">{t('contacts.askFirst')}</AppText>
        )}
      </Screen>
    </FormikProvider>
  );
}
