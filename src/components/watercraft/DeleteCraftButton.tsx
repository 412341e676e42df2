import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { REFUSAL_MESSAGES } from '../../../domain/refusal';
import { mayAlert } from '../../../domain/trip/localTrip';
import type { Watercraft } from '../../../domain/watercraft/watercraft';
import { useUser } from '../../context/ServicesContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useLocalTrips } from '../../hooks/useLocalTrips';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';

export function DeleteCraftButton({
  craft,
  onDeleted,
}: {
  craft: Watercraft;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { account } = useUser();
  const confirm = useConfirm();
  const inUse = useLocalTrips().some(trip => mayAlert(trip) && trip.plan.watercraftId === craft.id);

  async function remove(): Promise<void> {
    if (
      !(await confirm(
        t('deleteNamed', { name: craft.name }),
        t('craft.deleteBody'),
        t('action.delete'),
      ))
    )
      return;
    await account.deleteWatercraft(craft.id);
    onDeleted();
  }

  return (
    <Stack gap={8}>
      <Button
        kind="danger"
        icon="trash-outline"
        label={t('craft.delete')}
        disabled={inUse}
        onPress={remove}
      />
      {inUse && (
        <AppText variant="caption" colour="muted" centred>
          {REFUSAL_MESSAGES.watercraft_in_use}
        </AppText>
      )}
    </Stack>
  );
}
