import { formatTimeFrom, MINUTE, type Zone } from '../../../domain/time';
import {
  armedAlertAt,
  armedReturnAt,
  isUnderway,
  wasEndedElsewhere,
  type LocalTrip,
} from '../../../domain/trip/localTrip';
import { protectionOf } from '../../../domain/trip/protection';
import { i18n } from '../../i18n';
import type { Notice } from '../../types/notifier';

type News =
  | 'endedElsewhere'
  | 'refused'
  | 'alerted'
  | 'textsFailing'
  | 'filedLate'
  | 'filed'
  | 'lowBattery'
  | 'lowBatteryUnfiled';

/** News of a trip's state shares one id, so that the newer replaces the older and leaves with the trip. */
export const stateNewsId = (trip: LocalTrip): string => `${trip.plan.id}-state`;

const STANDS_ALONE: News[] = ['endedElsewhere', 'lowBattery', 'lowBatteryUnfiled'];

function whatHappened(before: LocalTrip, after: LocalTrip, now: number): News | undefined {
  const began = (holds: (trip: LocalTrip) => unknown): boolean => !holds(before) && !!holds(after);

  if (began(wasEndedElsewhere)) return 'endedElsewhere';
  if (!isUnderway(after)) return undefined;
  if (began(trip => trip.refusal)) return 'refused';
  if (began(trip => trip.server?.alertedAt)) return 'alerted';
  if (began(trip => protectionOf(trip, now) === 'textsFailing')) return 'textsFailing';
  if (began(trip => trip.warnedOfBattery)) return after.server ? 'lowBattery' : 'lowBatteryUnfiled';
  if (!began(trip => trip.server)) return undefined;
  if (now >= armedReturnAt(after)) return 'filedLate';
  return now >= Date.parse(after.plan.submittedAt) + MINUTE ? 'filed' : undefined;
}

/** What the boater must hear when a trip changes, since the phone may be in a pocket. */
export function newsOf(
  before: LocalTrip,
  after: LocalTrip,
  now: number,
  zone: Zone,
): Notice | undefined {
  const news = whatHappened(before, after, now);
  if (!news) return undefined;
  const time = formatTimeFrom(now, armedAlertAt(after), zone);
  return {
    id: STANDS_ALONE.includes(news) ? news : stateNewsId(after),
    title: i18n.t(`notices.${news}.title`),
    body: i18n.t(`notices.${news}.body`, { reason: after.refusal, time }),
    withTripActions: news === 'filedLate',
  };
}
