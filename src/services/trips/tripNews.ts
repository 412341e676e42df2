import { formatTimeFrom, MINUTE, type Zone } from '../../../domain/time';
import {
  armedAlertAt,
  armedReturnAt,
  isUnderway,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { i18n } from '../../i18n';
import type { Notice } from '../../types/notifier';

/** One id a trip, so that newer news replaces older. */
export const newsId = (trip: LocalTrip): string => `${trip.plan.id}-news`;

/** What the boater must hear when a trip changes, since the phone may be in a pocket. */
export function newsOf(
  before: LocalTrip,
  after: LocalTrip,
  now: number,
  zone: Zone,
): Notice | undefined {
  if (!isUnderway(after)) return undefined;

  const notice = (kind: 'refused' | 'alerted' | 'filedLate' | 'filed' | 'lowBattery'): Notice => ({
    id: newsId(after),
    title: i18n.t(`notices.${kind}.title`),
    body: i18n.t(`notices.${kind}.body`, {
      reason: after.refusal,
      time: formatTimeFrom(now, armedAlertAt(after), zone),
    }),
  });

  if (after.refusal && !before.refusal) return notice('refused');
  if (after.server?.alertedAt && !before.server?.alertedAt) return notice('alerted');
  if (after.server && !before.server) {
    if (now >= armedReturnAt(after)) return { ...notice('filedLate'), withTripActions: true };
    if (now >= Date.parse(after.plan.submittedAt) + MINUTE) return notice('filed');
  }
  if (after.warnedOfBattery && !before.warnedOfBattery) {
    const warning = notice('lowBattery');
    return after.server ? warning : { ...warning, body: i18n.t('notices.lowBattery.unfiledBody') };
  }
  return undefined;
}
