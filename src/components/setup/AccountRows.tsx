import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPointsToUpload, hasUnconfirmedChange, mayAlert } from '../../../domain/trip/localTrip';
import { useServices, useUser } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { RowCard } from '../ui/Card';
import { Row } from '../ui/Row';

export function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { email, trips } = useUser();
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const onPhone = trips.store.getState();
    const consequences = [
      onPhone.some(mayAlert) && t('settings.signOutArmed'),
      onPhone.some(trip => hasUnconfirmedChange(trip) || hasPointsToUpload(trip)) &&
        t('settings.signOutUnsent'),
      t('settings.signOutBody'),
    ];
    const message = consequences.filter(Boolean).join('\n\n');
    if (await confirm(t('settings.signOutTitle'), message, t('settings.signOut')))
      await session.signOut();
  }

  async function deleteAccount(): Promise<void> {
    if (await confirm(t('settings.deleteTitle'), t('settings.deleteBody'), t('action.delete')))
      await session.deleteAccount();
  }

  return (
    <RowCard>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut')}
        detail={email}
        immediate
        onPress={signOut}
      />
      <Row
        icon="trash-outline"
        iconColour="danger"
        title={t('settings.delete')}
        immediate
        onPress={deleteAccount}
      />
    </RowCard>
  );
}
