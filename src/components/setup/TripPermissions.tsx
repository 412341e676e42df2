import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/queries/usePermission';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Inline } from '../ui/Layout';
import { Status } from '../ui/Status';
import { PermissionButton } from './PermissionButton';

const ICONS = { location: 'location-outline', notifications: 'notifications-outline' } as const;
const KINDS = ['location', 'notifications'] as const;

interface Props {
  kind: (typeof KINDS)[number];
}

/** What a trip goes without, when this permission is missing or limited. */
export function PermissionWarning({ kind }: Props): ReactNode {
  const { t } = useTranslation();
  const { state } = usePermission(kind);
  if (!state || state === 'granted') return null;
  const lack = state === 'limited' ? 'limited' : 'denied';
  return (
    <Banner
      tone="warning"
      icon={ICONS[kind]}
      {...t(`permissions.${kind}.${lack}`, { returnObjects: true })}
    >
      <PermissionButton kind={kind} />
    </Banner>
  );
}

function PermissionCard({ kind }: Props): ReactNode {
  const { t } = useTranslation();
  const { state } = usePermission(kind);
  return (
    <Card>
      <Inline gap={8}>
        <Icon name={ICONS[kind]} />
        <AppText role="heading" variant="heading">
          {t(`permissions.${kind}.title`)}
        </AppText>
      </Inline>
      <AppText>{t(`permissions.${kind}.why`)}</AppText>
      {state === 'granted' && (
        <Status icon="checkmark-circle" colour="success" label={t('permissions.allowed')} />
      )}
      {state === 'askable' ? <PermissionButton kind={kind} /> : <PermissionWarning kind={kind} />}
    </Card>
  );
}

export function TripPermissions(): ReactNode {
  return KINDS.map(kind => <PermissionCard key={kind} kind={kind} />);
}
