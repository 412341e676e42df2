import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/queries/usePermission';
import type { PermissionKind } from '../../types/permissions';
import { Button } from '../ui/Button';

/** Asks while the system still will, and opens Settings after that. */
export function PermissionButton({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useTranslation();
  const { state, request, openSettings } = usePermission(kind);
  if (!state || state === 'granted') return null;
  return state === 'askable' ? (
    <Button kind="secondary" label={t(`permissions.allow.${kind}`)} onPress={request} />
  ) : (
    <Button kind="secondary" label={t('permissions.openSettings')} onPress={openSettings} />
  );
}
