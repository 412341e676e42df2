import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../domain/limits';
import { REFUSAL_MESSAGES } from '../../../domain/refusal';
import { useServices } from '../../context/ServicesContext';
import type { Navigation } from '../../types/routes';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';

export function AddContactButtons({
  saved,
  kind,
}: {
  saved: number;
  kind: 'primary' | 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation<Navigation>();
  const isFull = saved >= LIMITS.contacts;

  const startImport = (): unknown =>
    isFull
      ? dialogs.tell(REFUSAL_MESSAGES.contact_limit, t('contacts.full'))
      : navigation.navigate('ContactImport');

  return (
    <Stack gap={4}>
      <Button
        kind={kind}
        icon="add"
        label={t('contacts.add')}
        disabled={isFull}
        onPress={() => navigation.navigate('ContactEdit', {})}
      />
      <Button
        kind="quiet"
        icon="download-outline"
        label={t('contacts.import.title')}
        onPress={startImport}
      />
    </Stack>
  );
}
