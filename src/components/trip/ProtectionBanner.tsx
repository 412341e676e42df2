import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeFrom } from '../../../domain/time';
import { armedAlertAt, hasUnconfirmedChange, type LocalTrip } from '../../../domain/trip/localTrip';
import { namesReached, protectionOf, type Protection } from '../../../domain/trip/protection';
import { useServices } from '../../context/ServicesContext';
import { useCondition, useIsOnline } from '../../hooks/useCondition';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme/colours';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import { OwnTextButton } from './OwnTextButton';

const LOOKS: Record<Protection, { tone: Tone; icon: IconName; offersOwnText?: boolean }> = {
  protected: { tone: 'success', icon: 'shield-checkmark' },
  timeToEnd: { tone: 'warning', icon: 'alarm' },
  notProtected: { tone: 'warning', icon: 'warning', offersOwnText: true },
  refused: { tone: 'warning', icon: 'close-circle', offersOwnText: true },
  textsFailing: { tone: 'warning', icon: 'chatbubble-ellipses', offersOwnText: true },
  extensionUnconfirmed: { tone: 'warning', icon: 'time', offersOwnText: true },
  endUnconfirmed: { tone: 'warning', icon: 'time', offersOwnText: true },
  endOfUnfiledPlan: { tone: 'warning', icon: 'time', offersOwnText: true },
  extensionOfUnfiledPlan: { tone: 'warning', icon: 'warning', offersOwnText: true },
  changeTooLate: { tone: 'danger', icon: 'alert-circle', offersOwnText: true },
  alertDue: { tone: 'danger', icon: 'alert-circle' },
  alertUnsent: { tone: 'danger', icon: 'alert-circle' },
  alerted: { tone: 'danger', icon: 'alert-circle' },
};

export function ProtectionBanner({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation();
  const { zone } = useServices().device;
  const now = useNow();
  const isOnline = useIsOnline();
  const isSending = useCondition('sendingChange');

  // An amber flash on every ordinary submit would teach boaters to ignore amber.
  if (isSending && isOnline && hasUnconfirmedChange(trip)) {
    return (
      <Banner
        tone="primary"
        icon="cloud-upload-outline"
        {...t('protection.sending', { returnObjects: true })}
      />
    );
  }

  const protection = protectionOf(trip, now);
  const { tone, icon, offersOwnText } = LOOKS[protection];
  const alertedAt = trip.server?.alertedAt;

  const body = t(`protection.${protection}.body`, {
    time: formatTimeFrom(now, alertedAt ? Date.parse(alertedAt) : armedAlertAt(trip), zone),
    names: namesReached(trip).join(', '),
    reason: trip.refusal,
  });

  return (
    <Banner tone={tone} icon={icon} title={t(`protection.${protection}.title`)} body={body}>
      {offersOwnText && <OwnTextButton trip={trip} />}
    </Banner>
  );
}
