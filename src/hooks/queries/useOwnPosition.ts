import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Position } from '../../../domain/position';
import { isUsableFix } from '../../../domain/trip/cadence';
import { useServices } from '../../context/ServicesContext';
import { QUERY_KEYS } from '../../services/queryCache';
import { isAllowed } from '../../types/permissions';
import { usePermission } from './usePermission';

interface OwnPosition {
  /** Known only if the phone gave it without a prompt. */
  position: Position | undefined;
  /** Takes a new fix, asking for permission if need be. If there is none, it has said why. */
  locate(): Promise<Position | null>;
}

export function useOwnPosition(): OwnPosition {
  const { t } = useTranslation();
  const { clock, dialogs, locator } = useServices();
  const { state, request, openSettings } = usePermission('location');

  async function takeFix(): Promise<Position | null> {
    const fix = await locator.currentFix();
    return fix && isUsableFix(fix, clock.now()) ? fix : null;
  }

  async function offerSettings(): Promise<void> {
    const question = t('place.locationOff', { returnObjects: true });
    const labels = { confirmLabel: t('permissions.openSettings'), cancelLabel: t('action.cancel') };
    if (await dialogs.confirm({ ...question, ...labels })) await openSettings();
  }

  const { data } = useQuery({ queryKey: QUERY_KEYS.ownPosition, queryFn: takeFix });

  return {
    position: data ?? undefined,
    async locate() {
      if (!(state && isAllowed(state)) && !isAllowed(await request())) {
        await offerSettings();
        return null;
      }
      const position = await takeFix();
      if (!position) await dialogs.tell(t('tracking.noFix.title'), t('place.noFix'));
      return position;
    },
  };
}
